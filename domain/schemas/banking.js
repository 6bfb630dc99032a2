import { date, flag, id, object, positiveAmount, signedAmount, text } from './fields.js';

export const bankAccountSchema = object({ name: text().required(), openingBalance: signedAmount(), archived: flag() });

export const bankTransferSchema = object({
  fromAccountId: id().required(),
  toAccountId: id()
    .required()
    .test('sameAccount', 'sameAccount', (value, { parent }) => !value || value !== parent.fromAccountId),
  amount: positiveAmount().required(),
  date: date().required(),
  note: text(500),
});
