export { checkColleague, listColleagues, nameOfUser, stillWorksIn } from './colleagues.js';

export { createClients, removeUnusedClients } from './clients/bulk.js';
export { addClientField, changeClientField, deleteClientField, listClientFields } from './clients/customFields.js';
export { deleteSavedFilter, listSavedFilters, saveFilter } from './clients/savedFilters.js';
export { showVCard } from './clients/vCard.js';
export { addClientFile, listClientFiles, removeClientFile } from './clients/files.js';
export { listLookalikes } from './clients/lookalikes.js';
export { notYetDue, overdueOf } from './clients/overdue.js';
export { CLIENT_TABLE, listClients, listClientsInFull, searchClients, showClient } from './clients/read.js';
export {
  addToClientTotals,
  CLIENT_TOTALS,
  clientColumnsOf,
  createClient,
  deleteClient,
  updateClient,
} from './clients/save.js';
export { distinctTags, listTags } from './clients/tags.js';

export { finishFollowUpOf, noteToFollowUp } from './log/automaticNotes.js';
export { FOLLOW_UP_TABLE, announceFollowUp, closePromise, listFollowUps, updateFollowUp } from './log/followUps.js';
export { progressOf } from './log/promiseOutcome.js';
export { mailsOfClient, refreshLastContact, repliesToClient } from './log/lastContact.js';
export { hasOpenPromise, IS_OPEN_PROMISE, openPromiseOf } from './log/promises.js';
export { listInteractions, showInteraction } from './log/read.js';
export { deleteInteraction, logInteraction, updateInteraction } from './log/save.js';

export { locateInquiryForm, setUpInquiryForm, showInquiryForm } from './inquiries/formSettings.js';
export { clientWhoSent } from './inquiries/knownSender.js';
export { listOwnInquiries, sendOwnInquiry } from './inquiries/portal.js';
export { showPublicForm, submitPublicForm } from './inquiries/publicForm.js';
export {
  INQUIRY_TABLE,
  listInquiries,
  proposalOf,
  showInquiry,
  summarizeInquiries,
  withoutSpam,
} from './inquiries/read.js';
export { replyToInquiry } from './inquiries/reply.js';
export {
  changeInquiry,
  createInquiry,
  deleteInquiry,
  receiveInquiry,
  reindexInquiriesOf,
  updateInquiry,
} from './inquiries/save.js';
export { clientForInquiry, makeClientFromInquiry } from './inquiries/toClient.js';
export { followProposal } from './inquiries/outcome.js';
