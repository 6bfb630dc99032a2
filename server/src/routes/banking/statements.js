import { LIMITS } from '#domain/limits.js';
import { explanationSchema } from '#domain/schemas/bankLines.js';
import { byId, choice, date, flag, listOf, text } from '#domain/schemas/fields.js';
import * as banking from '#server/controllers/banking/index.js';
import { staff } from '#server/pipeline/access.js';
import { get, post } from '#server/pipeline/declare.js';
import { fields, pageOf, pick } from '#server/pipeline/shapes.js';
import { FILE_UPLOAD, SHEET_LAYOUT, SHEET_OPTIONS } from '../imports/shapes.js';

const CLOSING = { date: 'date', ...fields('integer', 'bank ours difference waiting setAside bookedLater') };
const FACTS = { date: 'date', amount: 'integer', ...fields('string', 'counterparty counterpartyAccount text') };

const OUTCOME = {
  ...SHEET_LAYOUT,
  ...fields('integer', 'created skipped failed moneyIn moneyOut'),
  ...fields('string', 'id account signs'),
  accounts: [{ ...fields('string', 'number currency'), count: 'integer' }],
  preview: [FACTS],
  closing: CLOSING,
};

const STATEMENT = {
  ...fields('string', 'id bankAccountId fileName'),
  ...fields('date', 'firstDate lastDate closingDate'),
  ...fields('integer', 'count closingBalance'),
  createdAt: 'instant',
};

const EXPLANATION = {
  ...fields(
    'string',
    'kind partyId partyName accountId accountName categoryId categoryName otherKind provider recordedAs',
  ),
  documentIds: ['string'],
  documents: [{ ...fields('string', 'id number currency'), ...fields('integer', 'balance baseBalance') }],
  recordedOn: 'date',
  fee: 'integer',
};

const LINE = {
  ...fields('string', 'id bankAccountId'),
  ...FACTS,
  ...fields('boolean', 'explained setAside'),
  bookedOn: 'date',
  explanation: EXPLANATION,
  suggestions: [
    {
      ...EXPLANATION,
      ...fields('boolean', 'sure allowed'),
      ...{ reasons: ['string'], movementIds: ['string'], taxIds: ['string'], taxRate: 'number', rest: 'integer' },
    },
  ],
};

const may = (action) => staff('banking', action);

export default [
  post('/bank-accounts/:id/statements', may('create'), banking.importStatement, {
    input: byId.shape({
      ...SHEET_OPTIONS,
      dateOrder: choice(['dayFirst', 'monthFirst']),
      signs: choice(['asWritten', 'reversed']),
      account: text(LIMITS.name),
    }),
    output: OUTCOME,
    ...FILE_UPLOAD,
  }),
  get('/bank-accounts/:id/statements', may('view'), banking.listStatements, {
    input: byId.concat(listOf()),
    output: pageOf(STATEMENT),
  }),
  post('/bank-statements/:id/undo', may('delete'), banking.undoStatement, {
    input: byId,
    output: STATEMENT,
    whenFull: true,
    transaction: false,
  }),
  get('/bank-accounts/:id/standing', may('view'), banking.showStanding, {
    input: byId,
    output: { hasStatements: 'boolean', ...fields('integer', 'unexplained sure'), closing: CLOSING },
  }),

  get('/bank-accounts/:id/lines', may('view'), banking.listLines, {
    input: byId.concat(listOf({ explained: flag(), from: date(), to: date() })),
    output: pageOf(LINE),
    table: banking.LINE_TABLE,
    csv: { shape: pick(LINE, 'id date amount counterparty counterpartyAccount text explained setAside') },
  }),
  post('/bank-accounts/:id/confirm-sure', may('edit'), banking.confirmSureLines, {
    input: byId,
    output: { ...fields('integer', 'confirmed failed'), errors: [fields('string', 'lineId message')] },
    transaction: false,
  }),
  get('/bank-lines/:id', may('view'), banking.showLine, { input: byId, output: LINE }),
  get('/bank-lines/:id/recorded', may('view'), banking.listRecordedNear, {
    input: byId,
    output: {
      movements: [
        {
          id: 'string',
          isForeign: 'boolean',
          ...pick(FACTS, 'date amount'),
          ...pick(EXPLANATION, 'recordedAs provider partyName accountName documents'),
        },
      ],
    },
  }),
  post('/bank-lines/:id/confirm', may('edit'), banking.confirmLine, {
    input: byId.concat(explanationSchema),
    output: LINE,
  }),
  post('/bank-lines/:id/undo', may('edit'), banking.undoLine, { input: byId, output: LINE }),
];
