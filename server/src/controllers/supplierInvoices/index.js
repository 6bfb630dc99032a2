export { importEInvoice, importUploadedEInvoice } from './import.js';
export { showReceivedPdf } from './readable.js';
export { bookPrepaid, carryOverReceived, showReceived } from './received.js';
