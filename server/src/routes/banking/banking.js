import { bankAccountSchema, bankTransferSchema } from '#domain/schemas/banking.js';
import { byId, changesTo, date, flag, id, listOf } from '#domain/schemas/fields.js';
import * as banking from '#server/controllers/banking/index.js';
import * as payments from '#server/controllers/payments/index.js';
import { staff } from '#server/pipeline/access.js';
import { create, get, patch, remove } from '#server/pipeline/declare.js';
import { fields, pageOf } from '#server/pipeline/shapes.js';

const ACCOUNT = {
  ...fields('string', 'id name'),
  ...fields('integer', 'version openingBalance balance'),
  archived: 'boolean',
};
const TRANSFER = {
  ...fields('string', 'id fromAccountId fromAccountName toAccountId toAccountName note'),
  amount: 'integer',
  date: 'date',
};
const MOVEMENT = {
  ...fields('string', 'id kind documentId paymentId number name reference'),
  amount: 'integer',
  date: 'date',
  isReversal: 'boolean',
};

const may = (action) => staff('banking', action);

export default [
  get('/bank-accounts', may('view'), banking.listBankAccounts, {
    input: listOf({ archived: flag() }),
    output: pageOf(ACCOUNT),
    table: banking.ACCOUNT_TABLE,
  }),
  create('/bank-accounts', may('create'), banking.createBankAccount, { input: bankAccountSchema, output: ACCOUNT }),
  get('/bank-accounts/:id', may('view'), banking.showBankAccount, { input: byId, output: ACCOUNT }),
  patch('/bank-accounts/:id', may('edit'), banking.updateBankAccount, {
    input: changesTo(bankAccountSchema),
    output: ACCOUNT,
  }),
  remove('/bank-accounts/:id', may('delete'), banking.deleteBankAccount, { input: byId }),
  get('/bank-accounts/:id/movements', may('view'), banking.listMovements, {
    input: byId.concat(listOf()),
    output: pageOf(MOVEMENT),
    table: banking.MOVEMENT_TABLE,
    csv: { rowOf: payments.entryCsvRow },
  }),

  get('/bank-transfers', may('view'), banking.listBankTransfers, {
    input: listOf({ fromAccountId: id(), toAccountId: id(), from: date(), to: date() }),
    output: pageOf(TRANSFER),
    table: banking.TRANSFER_TABLE,
  }),
  create('/bank-transfers', may('create'), banking.createBankTransfer, {
    input: bankTransferSchema,
    output: TRANSFER,
  }),
  get('/bank-transfers/:id', may('view'), banking.showBankTransfer, { input: byId, output: TRANSFER }),
  remove('/bank-transfers/:id', may('delete'), banking.deleteBankTransfer, { input: byId }),
];
