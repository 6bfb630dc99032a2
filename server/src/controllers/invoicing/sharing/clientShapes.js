import { ADDRESS_PARTS } from '#domain/countries/address.js';
import { isInvoice, sideOf } from '#domain/documents.js';
import { FIRM_FIELDS, NUMBER_FIELDS } from '#domain/letterhead.js';
import { lineFieldsAs } from '#domain/pricing/index.js';
import { fields } from '#server/pipeline/shapes.js';

// A voided draft was never issued, so status alone does not tell. Imported invoices were issued elsewhere.
export const isShownToClient = (document) =>
  sideOf(document) === 'sales' &&
  document.status !== 'draft' &&
  Boolean(document.sentAt || (document.imported && isInvoice(document)));

// All that a portal user or the holder of a link ever sees of a document.
export const CLIENT_SUMMARY = {
  ...fields('string', 'id type number status partyId supersededById currency'),
  ...fields('date', 'issueDate dueDate'),
  ...fields('integer', 'subtotal taxTotal total paidAmount creditedAmount writtenOff balance daysOverdue revision'),
  ...fields('boolean', 'expired isDeposit hasInstalments'),
  duePart: { dueDate: 'date', amount: 'integer' },
};

// How a document or a schedule was priced, and what its lines come to.
export const PRICING = {
  pricesIncludeTax: 'boolean',
  taxRounding: 'string',
  discountPercent: 'number',
  ...fields('integer', 'discountAmount discountTotal'),
  taxes: [{ ...fields('string', 'id name category reason'), rate: 'number', ...fields('integer', 'base amount') }],
};

export const INSTALMENTS = [{ dueDate: 'date', ...fields('integer', 'amount open') }];

export const PROPOSAL_PARTS = {
  files: [{ ...fields('string', 'id name'), size: 'integer', isPhoto: 'boolean' }],
  signature: [['integer']],
};

export const CLIENT_DOCUMENT = {
  ...CLIENT_SUMMARY,
  ...PROPOSAL_PARTS,
  ...fields('string', 'orderReference notes introduction terms answeredBy deliveryAddress'),
  ...fields('date', 'serviceFrom serviceTo'),
  depositPercent: 'number',
  instalments: INSTALMENTS,
  answeredAt: 'instant',
  parties: {
    ...fields('string', 'language eInvoiceFormat'),
    firm: fields('string', FIRM_FIELDS.join(' ')),
    party: fields('string', ['name', 'company', ...ADDRESS_PARTS, ...NUMBER_FIELDS, 'buyerReference'].join(' ')),
  },
  ...PRICING,
  lines: [lineFieldsAs('shape', (field) => !field.internal)],
};
