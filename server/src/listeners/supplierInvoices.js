import { bookPrepaid } from '../controllers/supplierInvoices/index.js';

export default { 'document.issued': bookPrepaid };
