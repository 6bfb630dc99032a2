import { demandValidEInvoice, freezeEInvoice } from '../controllers/eInvoices/index.js';

export default { 'document.issueWanted': demandValidEInvoice, 'document.issued': freezeEInvoice };
