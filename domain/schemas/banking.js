import { OTHER_MONEY } from '../otherMoney.js';
import { choice, date, flag, id, object, positiveAmount, signedAmount, text } from './fields.js';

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

export const otherMoneySchema = object({
  kind: choice(Object.keys(OTHER_MONEY)).required(),
  amount: positiveAmount().required(),
  date: date().required(),
  bankAccountId: id().required(),
  note: text(500),
});
