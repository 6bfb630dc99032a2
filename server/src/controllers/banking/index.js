export {
  createBankAccount,
  deleteBankAccount,
  listBankAccounts,
  showBankAccount,
  updateBankAccount,
} from './accounts.js';
export { listMovements } from './movements.js';
export { createOtherMoney, deleteOtherMoney, listOtherMoney, otherMoneyCsvRow } from './otherMoney.js';
export { createBankTransfer, deleteBankTransfer, listBankTransfers, showBankTransfer } from './transfers.js';
