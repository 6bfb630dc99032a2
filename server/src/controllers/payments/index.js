export { countProblems, dismissProblem, listProblems } from './attention/list.js';
export { trimCreditProblems } from './attention/problems.js';
export { changePaymentAccount } from './byHand/changeAccount.js';
export { applyAnyCredit, applyCredit, showCredit, withdrawCredit } from './byHand/credit.js';
export { showPaymentOptions, showSettlement } from './byHand/options.js';
export { listReceiptInvoices, recordReceipt } from './byHand/receipt.js';
export { recordPayment } from './byHand/record.js';
export { refundCredit, refundPayment } from './byHand/refund.js';
export { reversePayment, reverseRefund } from './byHand/reverse.js';
export { followInvoice } from './checkouts/outdate.js';
export {
  checkoutResultOf,
  finishLocalCheckout,
  locateCheckout,
  showCheckoutResult,
  showLocalCheckout,
} from './checkouts/pages.js';
export { dueCheckouts, resumeChecks } from './checkouts/schedule.js';
export { createPaymentLink, startCheckout } from './checkouts/start.js';
export { checkDueCheckout, checkPayment, settleOpenCheckouts } from './checkouts/sync.js';
export { onlineAmountsOf, withPendingAmounts } from './checkouts/underWay.js';
export { locateWebhook, receiveWebhook } from './checkouts/webhooks.js';
export {
  listConnections,
  registerWebhook,
  removeConnection,
  saveConnection,
  testConnection,
  updateConnection,
} from './connections/manage.js';
export { providerName, providersOnOffer } from './gateways/gateway.js';
export { testUntestedKeys, untestedConnections } from './gateways/keyState.js';
export { emailReceipt, receiptMailHooks } from './records/announce.js';
export { entryCsvRow, paymentCsvRow, problemCsvRow } from './records/csvRows.js';
export { listByReference, listDocumentPayments, listPayments, PAYMENT_TABLE, sumPayments } from './records/list.js';
export { EXCESS, showPayment, withRefunds } from './records/read.js';
export { attachReceipt, hasReceipt, receiptPdf, showReceiptPdf } from './records/receiptPdf.js';
export { usualDaysToPay } from './records/timeToPay.js';
