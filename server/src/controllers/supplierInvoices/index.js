export { importEInvoice, importUploadedEInvoice } from './import.js';
export { showReceivedPdf } from './readable.js';
export { bookPrepaid, showReceived } from './received.js';
