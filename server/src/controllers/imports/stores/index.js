import { clientStore } from './clients.js';
import { invoiceStore } from './invoices.js';
import { itemStore } from './items.js';

// A store is the database's half of an import, which fills its `tables`. `open` answers:
//   sift(records)     those that are not in the workspace yet; it reports the others
//   describe(values)  a line of the preview
//   save(values)      the records that it made, by type
// `undo` and `undoIfUnused` remove records by type, and answer those that are in use.
export const STORES = { clients: clientStore, items: itemStore, invoices: invoiceStore };
