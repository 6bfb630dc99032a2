import { HAND_METHODS } from '#domain/schemas/payments.js';
import { fields } from '#server/pipeline/shapes.js';
import { PAYMENT } from '../invoicing/shapes.js';

export const REFUND = {
  ...fields('string', 'id kind side partyId paymentId method status providerRef bankAccountId note currency'),
  ...fields('integer', 'amount baseAmount wholeAmount'),
  date: 'date',
};

export const PAYMENT_IN_FULL = {
  ...PAYMENT,
  ...fields('string', 'number partyName partyEmail bankAccountName receiptId'),
  ...fields('integer', 'refunded refundable'),
  testMode: 'boolean',
  refunds: [REFUND],
};

export const PAYMENT_CSV_COLUMNS = {
  date: 'date',
  ...fields('string', 'side partyName number method status currency'),
  ...fields('integer', 'amount refunded refundable netAmount baseAmount'),
  ...fields('string', 'bankAccountName providerRef reference note'),
  ...fields('instant', 'at reversedAt'),
  testMode: 'boolean',
  ...fields('string', 'id documentId partyId bankAccountId receiptId'),
};

export const PROBLEM = {
  ...fields('string', 'id kind documentId number partyId partyName paymentId method refundKind note currency'),
  ...fields('integer', 'amount balance'),
  unpaid: 'boolean',
  createdAt: 'instant',
};

export const PAYMENT_OPTIONS = {
  bankAccounts: [fields('string', 'id name')],
  usualAccounts: fields('string', HAND_METHODS.join(' ')),
  providers: ['string'],
  canEmail: 'boolean',
};
