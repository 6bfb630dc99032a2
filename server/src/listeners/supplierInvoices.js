import { carryOverReceived, settleAsStated } from '../controllers/supplierInvoices/index.js';

export default { 'document.issued': settleAsStated, 'document.corrected': carryOverReceived };
