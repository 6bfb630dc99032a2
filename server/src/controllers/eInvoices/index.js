export { attachEInvoice, clientsEInvoice, freezeEInvoice, isReadyToIssue, showEInvoice } from './outgoing.js';
