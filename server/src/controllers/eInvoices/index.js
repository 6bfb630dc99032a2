export { attachEInvoice, clientsEInvoice, demandValidEInvoice, freezeEInvoice, showEInvoice } from './outgoing.js';
