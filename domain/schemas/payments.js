import { LIMITS } from '../limits.js';
import { choice, currency, date, flag, id, instant, list, object, positiveAmount, rule, text } from './fields.js';

export const HAND_METHODS = ['bank', 'cash', 'cheque', 'card', 'bankDebit', 'other'];
export const CONNECTABLE_PROVIDERS = ['stripe', 'paypal'];
export const PROVIDERS = [...CONNECTABLE_PROVIDERS, 'local'];
export const PAYMENT_METHODS = [...HAND_METHODS, ...CONNECTABLE_PROVIDERS];
export const PAYMENT_STATUSES = ['pending', 'succeeded', 'failed'];
export const SIDES = ['sales', 'purchases'];

// `date` is for people, who know the day; `at` is for programs, which know the moment.
// `amount` is in the invoice's currency, and `baseAmount` is what moved in the bank.
export const paymentSchema = object({
  amount: positiveAmount().required(),
  baseAmount: positiveAmount().nullable(),
  method: choice(PAYMENT_METHODS).required(),
  bankAccountId: id(),
  date: date(),
  at: instant(),
  reference: text(140),
  note: text(500),
});

export const paymentAccountSchema = object({ bankAccountId: id().defined() });

// With no `documentIds`, every unpaid invoice of the party takes part.
// `keepRest` keeps what they have no room for as the party's credit, and `inAdvance` keeps all of it.
export const receiptSchema = paymentSchema.shape({
  partyId: id().required(),
  side: choice(SIDES),
  currency: currency(),
  documentIds: list(id(), LIMITS.receiptInvoices),
  keepRest: flag(),
  inAdvance: flag(),
});

// With no amount: all that is left. With no method: the way that the money came.
export const refundSchema = object({
  amount: positiveAmount(),
  baseAmount: positiveAmount().nullable(),
  method: choice(HAND_METHODS),
  bankAccountId: id(),
  date: date(),
  note: text(500),
});

// Either back through the provider of `paymentId`, or by hand with a `method`.
export const creditRefundSchema = refundSchema.shape({
  side: choice(SIDES),
  currency: currency(),
  paymentId: id(),
});

export const applyCreditSchema = object({ amount: positiveAmount() });

const key = () => rule(text(500), 'keyCharacters', (value) => /^[!-~]*$/.test(value));
const isSecretKey = (value) => !/^(pk|whsec)_/.test(value);

export const CONNECTION_SCHEMAS = {
  stripe: object({ secretKey: rule(key(), 'notSecretKey', isSecretKey).required(), webhookSecret: key() }),
  paypal: object({ clientId: key().required(), clientSecret: key().required(), webhookId: key(), testMode: flag() }),
};
