import { lineFieldsAs } from '#domain/pricing/index.js';
import { CLIENT_SUMMARY, INSTALMENTS, PRICING, PROPOSAL_PARTS } from '#server/controllers/invoicing/index.js';
import { fields } from '#server/pipeline/shapes.js';

export const LINE = lineFieldsAs('shape');

export const DOCUMENT_SUMMARY = {
  ...fields('string', 'id type number status partyId partyName sourceDocId warehouseId'),
  ...fields('date', 'issueDate dueDate'),
  ...fields('integer', 'version subtotal taxTotal total paidAmount creditedAmount writtenOff balance daysOverdue'),
  ...fields('string', 'proposalId supersededById currency'),
  ...fields('integer', 'baseTotal baseBalance'),
  ...fields('boolean', 'expired isDeposit'),
  revision: 'integer',
  duePart: CLIENT_SUMMARY.duePart,
  ...fields('instant', 'viewedAt deliveredAt'),
};

export const DOCUMENT = {
  ...DOCUMENT_SUMMARY,
  ...fields('string', 'workspaceId orderReference supplierNumber categoryId attachmentUrl notes privateNotes'),
  ...fields('instant', 'createdAt sentAt'),
  ...fields('string', 'introduction terms answeredBy answeredVia declineReason'),
  depositPercent: 'number',
  answeredAt: 'instant',
  ...fields('boolean', 'imported shareRevoked restock leavesStock isExpense'),
  ...PRICING,
  ...fields('integer', 'taxExpense baseSubtotal baseTaxTotal'),
  exchangeRate: 'number',
  ...fields('date', 'serviceFrom serviceTo'),
  deliveryAddress: 'string',
  instalments: INSTALMENTS,
  ...PROPOSAL_PARTS,
  files: [{ ...PROPOSAL_PARTS.files[0], url: 'string' }],
  parties: 'json',
  lines: [LINE],
};

export const PAYMENT = {
  ...fields('string', 'id documentId partyId side method providerRef status bankAccountId reference note currency'),
  ...fields('instant', 'at reversedAt'),
  ...fields('integer', 'amount baseAmount'),
  date: 'date',
};
