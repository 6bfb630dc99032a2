import { fields } from '#server/pipeline/shapes.js';
import { PAYMENT } from './shapes.js';

export const REFUND = {
  ...fields('string', 'id kind side partyId paymentId method status providerRef bankAccountId note'),
  amount: 'integer',
  date: 'date',
};

export const PAYMENT_IN_FULL = {
  ...PAYMENT,
  ...fields('string', 'number partyName partyEmail receiptId'),
  ...fields('integer', 'refunded refundable'),
  testMode: 'boolean',
  refunds: [REFUND],
};

export const PROBLEM = {
  ...fields('string', 'id kind documentId number partyId partyName paymentId method refundKind note'),
  ...fields('integer', 'amount balance'),
  unpaid: 'boolean',
  createdAt: 'instant',
};

export const PAYMENT_OPTIONS = {
  bankAccounts: [fields('string', 'id name')],
  usualAccounts: fields('string', 'bank cash bankDebit'),
  providers: ['string'],
  canEmail: 'boolean',
};
