export {
  ACCOUNT_TABLE,
  createBankAccount,
  deleteBankAccount,
  listBankAccounts,
  showBankAccount,
  updateBankAccount,
} from './accounts.js';
export { MOVEMENT_TABLE, listMovements } from './movements.js';
export {
  OTHER_MONEY_TABLE,
  createOtherMoney,
  deleteOtherMoney,
  listOtherMoney,
  otherMoneyCsvRow,
} from './otherMoney.js';
export {
  TRANSFER_TABLE,
  createBankTransfer,
  deleteBankTransfer,
  listBankTransfers,
  showBankTransfer,
} from './transfers.js';
export { confirmLine, confirmSureLines, undoLine } from './lines/confirm.js';
export { LINE_TABLE, bankLinesBetween, listLines, showLine } from './lines/list.js';
export { releaseLinesOf } from './lines/release.js';
export { noteSureMatches } from './lines/suggestions.js';
export { listStatements, undoStatement } from './statements/history.js';
export { importStatement } from './statements/import.js';
export { showStanding } from './statements/standing.js';
export { listRecordedNear } from './lines/nearby.js';
export { waitingLines } from './lines/books.js';
