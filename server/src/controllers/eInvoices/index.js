export {
  attachEInvoice,
  clientsEInvoice,
  demandValidEInvoice,
  freezeEInvoice,
  showEInvoice,
  statePrepaid,
} from './outgoing.js';
