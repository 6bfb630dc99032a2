import { bookPrepaid, carryOverReceived } from '../controllers/supplierInvoices/index.js';

export default { 'document.issued': bookPrepaid, 'document.corrected': carryOverReceived };
