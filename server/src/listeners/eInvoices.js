import { demandValidEInvoice, freezeEInvoice, statePrepaid } from '../controllers/eInvoices/index.js';

export default {
  'document.issueWanted': demandValidEInvoice,
  'document.issued': freezeEInvoice,
  'document.issuedWithCredit': statePrepaid,
};
