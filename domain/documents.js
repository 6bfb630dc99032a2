import { daysBetween } from './dates.js';

// `sign` is how an issued document counts toward its side's figure, `stock` the way that it moves products.
export const DOCUMENT_TYPES = {
  salesInvoice: { prefix: 'INV-', area: 'invoices', side: 'sales', sign: 1, stock: -1, returnType: 'salesReturn' },
  proposal: { prefix: 'PRO-', area: 'proposals', side: 'sales', sign: 0, stock: 0 },
  purchaseInvoice: {
    prefix: 'BILL-',
    area: 'purchases',
    side: 'purchases',
    sign: 1,
    stock: 1,
    returnType: 'purchaseReturn',
  },
  salesReturn: { prefix: 'CN-', area: 'invoices', side: 'sales', sign: -1, stock: 1 },
  purchaseReturn: { prefix: 'DN-', area: 'purchases', side: 'purchases', sign: -1, stock: -1 },
};

export const TYPE_NAMES = Object.keys(DOCUMENT_TYPES);
export const DOCUMENT_AREAS = ['invoices', 'proposals', 'purchases'];
export const STATUSES = ['draft', 'sent', 'accepted', 'declined', 'partiallyPaid', 'paid', 'void'];
export const ISSUED_STATUSES = STATUSES.filter((status) => status !== 'draft' && status !== 'void');
export const INVOICE_TYPE_OF_SIDE = { sales: 'salesInvoice', purchases: 'purchaseInvoice' };
export const AREA_OF_SIDE = { sales: 'invoices', purchases: 'purchases' };

// A side's invoice and its return.
export const typesBookedOn = (side) => [
  INVOICE_TYPE_OF_SIDE[side],
  DOCUMENT_TYPES[INVOICE_TYPE_OF_SIDE[side]].returnType,
];

export const areaOf = ({ type }) => DOCUMENT_TYPES[type].area;
export const sideOf = ({ type }) => DOCUMENT_TYPES[type].side;
export const isInvoice = ({ type }) => DOCUMENT_TYPES[type].sign === 1;
export const isReturn = ({ type }) => DOCUMENT_TYPES[type].sign === -1;
// A credit note or purchase return may also be written with no invoice, and then has lines of its own.
export const returnsInvoice = (document) => isReturn(document) && Boolean(document.sourceDocId);
export const isIssued = ({ status }) => ISSUED_STATUSES.includes(status);
export const isUnpaid = (document) => isInvoice(document) && isIssued(document) && document.balance > 0;

export const balanceOf = ({ status, total, paidAmount, creditedAmount }) =>
  status === 'void' ? 0 : total - paidAmount - creditedAmount;

// What has come off an invoice, by its true name. `creditedAmount` holds the write-off too.
export const settlementOf = ({ paidAmount, creditedAmount, writtenOff = 0 }) => ({
  paidAmount,
  creditedAmount: creditedAmount - writtenOff,
  writtenOff,
});

// An issued invoice's status follows from its amounts. Every other status is set by an action.
export function statusOf(document) {
  if (!isInvoice(document) || !isIssued(document)) return document.status;
  if (balanceOf(document) === 0) return 'paid';
  return document.paidAmount > 0 ? 'partiallyPaid' : 'sent';
}

// The status that people are told. To programs, every invoice with no balance is `paid`.
export function toldStatusOf({ type, status, paidAmount, creditedAmount, writtenOff }) {
  if (status === 'sent' && type === 'purchaseInvoice') return 'received';
  if (status !== 'paid') return status;
  if (writtenOff > 0) return 'writtenOff';
  return paidAmount === 0 && creditedAmount > 0 ? 'credited' : 'paid';
}

export const daysOverdue = (document, today) =>
  isUnpaid(document) ? Math.max(0, daysBetween(document.dueDate, today)) : 0;

export const isExpired = (document, today) =>
  document.type === 'proposal' && document.status === 'sent' && document.dueDate < today;

export const canVoid = (document) =>
  document.status !== 'void' && (isReturn(document) || (document.paidAmount === 0 && document.creditedAmount === 0));

export const formatNumber = (prefix, serial) => `${prefix}${String(serial).padStart(4, '0')}`;

// The key of what a document calls itself, on screen and in print.
export const titleKeyOf = ({ type, isDeposit }) => `terms:type.${isDeposit ? 'depositInvoice' : type}`;

const PROPOSAL_VALID_DAYS = 30;

// Days from issue to the due date, unless another is chosen. A proposal's is its expiry, and no matter of payment terms.
export function usualTermsOf(type, party, workspace) {
  if (isReturn({ type })) return 0;
  return type === 'proposal' ? PROPOSAL_VALID_DAYS : (party?.paymentTerms ?? workspace.paymentTerms);
}

// The workspace's standing note is for what it offers or asks to be paid.
export const usualNotesOf = (document, workspace) =>
  sideOf(document) === 'sales' && !isReturn(document) ? workspace.defaultNotes : '';

// When and where the work was done or the goods arrived. It passes from a document to those made from it.
export const supplyOf = ({ serviceFrom = null, serviceTo = null, deliveryAddress = '' }) => ({
  serviceFrom,
  serviceTo,
  deliveryAddress,
});
