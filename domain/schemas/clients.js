import { forEachCustomKey } from '../customFields.js';
import { E_INVOICE_FORMATS } from '../eInvoices.js';
import { LANGUAGES } from '../languages.js';
import { LIMITS } from '../limits.js';
import { taxIds } from '../pricing/line.js';
import {
  choice,
  currency,
  email,
  flag,
  id,
  integer,
  list,
  longText,
  object,
  optionalChoice,
  sorting,
  text,
} from './fields.js';
import { PARTY_DETAILS } from './parties.js';

export const CLIENT_KINDS = ['customer', 'supplier', 'both'];
export const CLIENT_ORDERS = ['name', 'balance', 'lastContact', 'email'];

const contactSchema = object({
  name: text().required(),
  jobTitle: text(),
  email: email(),
  phone: text(50),
  getsInvoices: flag(),
});

export const clientSchema = object({
  name: text().required(),
  kind: choice(CLIENT_KINDS),
  company: text(),
  email: email(),
  phone: text(50),
  ...PARTY_DETAILS,
  buyerReference: text(100),
  eInvoiceFormat: optionalChoice(E_INVOICE_FORMATS),
  taxIds: taxIds(),
  language: optionalChoice(LANGUAGES),
  currency: currency(),
  paymentTerms: integer(0, 365).nullable(),
  notes: longText(),
  tags: list(text(50).required(), LIMITS.tags),
  contacts: list(contactSchema, LIMITS.contacts),
  ...forEachCustomKey(text()),
  ownerId: id(),
  archived: flag(),
});

export const clientFieldSchema = object({ label: text(40).required(), isPrinted: flag() });

export const CLIENT_FILTERS = {
  kind: choice(CLIENT_KINDS),
  archived: flag(),
  tag: text(50),
  ownerId: id(),
  owing: flag(),
  quietDays: integer(1, 3650),
  ...sorting(CLIENT_ORDERS),
};

export const savedFilterSchema = object({
  name: text(40).required(),
  filters: object({ ...CLIENT_FILTERS, q: text() }).required(),
});
