import { otherMoneySchema } from '#domain/schemas/banking.js';
import { byId, date, id, listOf } from '#domain/schemas/fields.js';
import * as banking from '#server/controllers/banking/index.js';
import { staff } from '#server/pipeline/access.js';
import { create, get, remove } from '#server/pipeline/declare.js';
import { fields, pageOf } from '#server/pipeline/shapes.js';

const OTHER_MONEY = {
  date: 'date',
  ...fields('string', 'id kind bankAccountId bankAccountName note'),
  amount: 'integer',
};

const may = (action) => staff('banking', action);

export default [
  get('/other-money', may('view'), banking.listOtherMoney, {
    input: listOf({ bankAccountId: id(), from: date(), to: date() }),
    output: pageOf(OTHER_MONEY),
    table: banking.OTHER_MONEY_TABLE,
    csv: { rowOf: banking.otherMoneyCsvRow },
  }),
  create('/other-money', may('create'), banking.createOtherMoney, { input: otherMoneySchema, output: OTHER_MONEY }),
  remove('/other-money/:id', may('delete'), banking.deleteOtherMoney, { input: byId }),
];
