export { importEInvoice, importUploadedEInvoice } from './import.js';
export { showReceivedPdf } from './readable.js';
export { carryOverReceived, settleAsStated, showReceived } from './received.js';
