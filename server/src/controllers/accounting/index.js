export { changeDocument } from './documents/change.js';
export { createDocument, deleteDocument, updateDocument } from './documents/drafts.js';
export { duplicateDocument } from './documents/duplicate.js';
export { linesOf, presentDocument, viewableTypes, withDerived } from './documents/find.js';
export { IMPORTED_TIME, showHistory } from './documents/history.js';
export { changeNumbering, listNumbering } from './documents/numbering.js';
export { partiesOf } from './documents/parties.js';
export {
  byWriteOff,
  IS_UNPAID,
  listDocuments,
  searchDocuments,
  showDocument,
  SUMMARY_COLUMNS,
} from './documents/read.js';
export { reindexDocumentsOf } from './documents/reindex.js';
export { createReturn, listReturnableLines } from './documents/returns.js';
export { checkSend, sendDocument } from './documents/send.js';
export { correctDocument, voidDocument } from './documents/void.js';
export { undoWriteOff, writeOffBalance } from './documents/writeOff.js';

export { dailyTotalsBetween, figuresBetween } from './figures.js';
export { listFigureDocuments } from './documents/read.js';
export { showReport } from './reports/catalogue.js';
export { downloadReportCsv, reportCsv } from './reports/csv.js';
export { cashMovements, listCollections } from './reports/cash.js';
export { IS_BOOKED, IS_REVENUE, linesWithDocuments, QTY_SCALE, signed } from './reports/lineTotals.js';
export { itemSalesByMonth, taxByDay } from './reports/lineTotals.js';
export { downloadReportPdf } from './reports/pdf.js';
export { issuedIn, registerOf } from './reports/registers.js';
export { figureByMonth } from './reports/monthly.js';
export { itemSalesBetween } from './reports/sales.js';
export { statementOf } from './reports/statement.js';
export { stockValueOf } from './reports/stockValue.js';
export { documentPdf, factsOf, showDocumentPdf } from './printing/documentPdf.js';
export { totalRows } from './printing/figures.js';
export { formatsIn } from './printing/formats.js';
export * from './emailing/emailDocument.js';
export * from './reminders/byHand.js';
export { reminderMailHooks } from './reminders/reminderMail.js';
export { sendDueReminders, workspacesToRemind } from './reminders/schedule.js';
export { showReminderSettings, updateReminderSettings } from './reminders/settings.js';

export { emailReceipt, receiptMailHooks } from './payments/announce.js';
export { attachReceipt, hasReceipt, receiptPdf, showReceiptPdf } from './payments/receiptPdf.js';
export { applyCredit, showCredit, withdrawCredit } from './payments/credit.js';
export { showPaymentOptions, showSettlement } from './payments/options.js';
export { changePaymentAccount } from './payments/changeAccount.js';
export { entryCsvRow, paymentCsvRow, problemCsvRow } from './payments/csvRows.js';
export { listDocumentPayments, listPayments } from './payments/list.js';
export { EXCESS, showPayment, withRefunds } from './payments/read.js';
export { listReceiptInvoices, recordReceipt } from './payments/receipt.js';
export { recordPayment } from './payments/record.js';
export { refundCredit, refundPayment } from './payments/refund.js';
export { reversePayment, reverseRefund } from './payments/reverse.js';
export { usualDaysToPay } from './payments/timeToPay.js';
export { countProblems, dismissProblem, listProblems } from './attention/list.js';

export { providersOnOffer } from './connections/gateway.js';
export { testUntestedKeys, untestedConnections } from './connections/keyState.js';
export {
  listConnections,
  registerWebhook,
  removeConnection,
  saveConnection,
  testConnection,
  updateConnection,
} from './connections/manage.js';
export {
  checkoutResultOf,
  finishLocalCheckout,
  locateCheckout,
  showCheckoutResult,
  showLocalCheckout,
} from './checkouts/pages.js';
export { dueCheckouts } from './checkouts/schedule.js';
export { createPaymentLink, startCheckout } from './checkouts/start.js';
export { onlineAmountsOf, withPendingAmounts } from './checkouts/underWay.js';
export { checkDueCheckout, checkPayment, settleOpenCheckouts } from './checkouts/sync.js';
export { locateWebhook, receiveWebhook } from './checkouts/webhooks.js';

export {
  createBankAccount,
  deleteBankAccount,
  listBankAccounts,
  showBankAccount,
  updateBankAccount,
} from './banking/accounts.js';
export { listMovements } from './banking/movements.js';
export { createBankTransfer, deleteBankTransfer, listBankTransfers, showBankTransfer } from './banking/transfers.js';

export { billSchedule, schedulesDue } from './recurring/bill.js';
export { catchUpRecurring } from './recurring/catchUp.js';
export { listRecurring, showRecurring } from './recurring/read.js';
export { createRecurring, deleteRecurring, updateRecurring } from './recurring/save.js';
export { createTaxRate, deleteTaxRate, listTaxRates, updateTaxRate } from './taxRates/taxRates.js';

export { pickItems, pickParties, pickRecent, showParty } from './pickers/pickers.js';

export { CLIENT_DOCUMENT, CLIENT_SUMMARY, isShownToClient } from './sharing/clientShapes.js';
export { locateSharedDocument, revokeShareLink, shareDocument, shareUrlOf } from './sharing/links.js';
export { markViewed } from './sharing/viewed.js';

export { accept, acceptProposal, decline, declineProposal } from './proposals/answer.js';
export { convertProposal, showJob } from './proposals/convert.js';
export { createDeposit } from './proposals/deposits.js';
export { demandOpen } from './proposals/find.js';
export { IS_INVOICED, listProposalsAtStage, showPipeline } from './proposals/pipeline.js';
export { reviseProposal } from './proposals/revise.js';
export { deleteSavedProposal, listSavedProposals, saveProposalForReuse, showSavedProposal } from './proposals/saved.js';

export { adjustmentsOf } from './reports/adjustments.js';
export { addToOwedTotals, createOpenInvoices, removeUnusedInvoices } from './documents/imported.js';
