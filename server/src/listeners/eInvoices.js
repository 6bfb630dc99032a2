import { freezeEInvoice } from '../controllers/eInvoices/index.js';

export default { 'document.issued': freezeEInvoice };
