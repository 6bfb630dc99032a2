import { choice, date, id, instant, object, positiveAmount, text } from './fields.js';

export const PAYMENT_METHODS = ['bank', 'cash', 'bankDebit', 'stripe', 'paypal'];

// `date` is for people, who know the day; `at` is for programs, which know the moment.
export const paymentSchema = object({
  amount: positiveAmount().required(),
  method: choice(PAYMENT_METHODS).required(),
  bankAccountId: id(),
  date: date(),
  at: instant(),
  note: text(500),
});
