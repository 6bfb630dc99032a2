export { listClients, searchClients, showClient } from './clients/read.js';
export { addToClientTotals, createClient, deleteClient, updateClient } from './clients/save.js';

export { hasOpenPromise } from './log/promises.js';

export { markInquiryWon } from './inquiries/won.js';
