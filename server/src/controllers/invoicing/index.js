export { editDocument } from './documents/amend.js';
export { carriedLine, clientWordsFor, deductionsOf, dealOf } from './documents/deal.js';
export { createDocument, deleteDocument, insertDraft } from './documents/drafts.js';
export { checkCategory } from './documents/category.js';
export { copyAsDraft, duplicateDocument } from './documents/duplicate.js';
export {
  findDocument,
  presentDocument,
  viewableTypes,
  withDerived,
  findIssuedInvoice,
  replacedDocumentOf,
} from './documents/find.js';
export { IMPORTED_TIME, recordEvent, showHistory } from './documents/history.js';
export { addToOwedTotals, createOpenInvoices, debtOf, removeUnusedInvoices } from './documents/imported.js';
export { followInstalments, instalmentsOf, openOfInstalment, withDueParts } from './documents/instalments.js';
export { carryOverTerms } from './documents/carryOver.js';
export { splitInvoice } from './documents/split.js';
export { itemsOn, prepareLines, replaceLines } from './documents/lines.js';
export { filesOf } from './documents/proposalParts.js';
export { partiesOf } from './documents/parties.js';
export {
  byWriteOff,
  DOCUMENT_TABLE,
  FIGURE_TABLE,
  listDocuments,
  listFigureDocuments,
  pageOfDocuments,
  searchDocuments,
  showDocument,
  sumDocuments,
  SUMMARY_COLUMNS,
} from './documents/read.js';
export { issueOrAnnounce } from './documents/readiness.js';
export { reindexDocumentsOf } from './documents/reindex.js';
export { createReturn, listReturnableLines } from './documents/returns.js';
export { checkSend, issueDraft } from './documents/send.js';
export { sendOrAsk, thenSend } from './sending/sendOrAsk.js';
export { overdueSales } from './documents/storedSums.js';
export { BOOK_TOTAL, COUNT, IS_UNPAID, lateBalance } from './documents/sums.js';
export { totalsOf } from './documents/totals.js';
export { correctDocument, voidDocument } from './documents/void.js';
export { warnOfDuplicates } from './documents/warnings.js';
export { undoWriteOff, writeOffBalance } from './documents/writeOff.js';
export {
  attachDocument,
  documentMailHooks,
  draftDocumentEmail,
  emailDocument,
  listDocumentEmails,
  mailDocument,
  recordDelivery,
} from './emailing/emailDocument.js';
export { billingAddressesOf } from './emailing/recipients.js';
export { formatsIn } from './formatsIn.js';
export { changeNumbering, listNumbering } from './numbering/settings.js';
export { pickItems, pickParties, pickRecent, showLineItem, showParty } from './pickers/pickers.js';
export { documentPdf, factsOf, showDocumentPdf } from './printing/documentPdf.js';
export { issuedRecordOf } from './printing/facturX.js';
export { payCodeOf } from './printing/payCode.js';
export { baseTaxRows, totalRows } from './printing/figures.js';
export { signingOf } from './printing/proposalParts.js';
export { showSamplePdf } from './printing/samplePdf.js';
export { billSchedule, schedulesDue } from './recurring/bill.js';
export { catchUpRecurring } from './recurring/catchUp.js';
export { RECURRING_TABLE, listRecurring, showRecurring } from './recurring/read.js';
export { createRecurring, deleteRecurring, updateRecurring } from './recurring/save.js';
export {
  carryReminderPause,
  pauseClientReminders,
  pauseInvoiceReminders,
  remindClientNow,
  remindOfInvoice,
  showClientReminders,
  showInvoiceReminders,
} from './reminders/byHand.js';
export { reminderMailHooks } from './reminders/reminderMail.js';
export { isMailingHour, sendDueReminders, workspacesToRemind } from './reminders/schedule.js';
export { showReminderSettings, updateReminderSettings, upsert } from './reminders/settings.js';
export {
  CLIENT_DOCUMENT,
  CLIENT_SUMMARY,
  INSTALMENTS,
  isShownToClient,
  PRICING,
  PROPOSAL_PARTS,
} from './sharing/clientShapes.js';
export { recordSharing, undoDelivery } from './sharing/delivered.js';
export { locateSharedDocument, revokeShareLink, shareDocument, shareUrlOf } from './sharing/links.js';
export { tellStaff, tellPortalUsers } from './sharing/news.js';
export { markViewed } from './sharing/viewed.js';
export { createTaxRate, deleteTaxRate, listTaxRates, setDefaultTaxes, updateTaxRate } from './taxRates/taxRates.js';
export { saveCountryTaxes } from './taxRates/countryTaxes.js';
export { fillInDetails } from './documents/missingDetails.js';
