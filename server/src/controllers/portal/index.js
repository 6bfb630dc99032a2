export { listPortalAccess, withdrawPortalAccess } from './access.js';
export {
  RECEIPT_TABLE,
  listOwnReceipts,
  showOwnAccount,
  showOwnReceiptPdf,
  showOwnStatement,
  showOwnStatementPdf,
} from './account.js';
export { CLIENT_PAYMENT, CLIENT_VIEW } from './clientView.js';
export {
  acceptOwnProposal,
  declineOwnProposal,
  listOwnInvoices,
  listOwnProposals,
  payOwnInvoice,
  showOwnDocument,
  showOwnEInvoice,
  showOwnFile,
  showOwnPdf,
} from './documents.js';
export { returnFromCheckout, SHARED_INTENTS, submitSharedForm } from './sharedForms.js';
export { showSharedEInvoice, showSharedFile, showSharedLogo, showSharedPage, showSharedPdf } from './sharedPage.js';
