import { ISSUED_STATUSES } from '#domain/documents.js';
import {
  byId,
  choice,
  currency,
  date,
  flag,
  id,
  listOf,
  object,
  positiveAmount,
  text,
} from '#domain/schemas/fields.js';
import { acceptanceSchema, declineSchema } from '#domain/schemas/proposals.js';
import { periodSchema } from '#domain/schemas/reports.js';
import { CLIENT_SUMMARY, DOCUMENT_TABLE } from '#server/controllers/invoicing/index.js';
import * as portal from '#server/controllers/portal/index.js';
import { either, inPerson, portal as portalUser } from '#server/pipeline/access.js';
import { get, post, remove } from '#server/pipeline/declare.js';
import { fields, pageOf, RAW } from '#server/pipeline/shapes.js';
import { OWED } from '../crm/shapes.js';

const VIEW = { ...portal.CLIENT_VIEW, followers: [CLIENT_SUMMARY] };
const ACCOUNT = { ...fields('string', 'name company'), ...OWED, balances: [OWED] };
const ENTRY = { date: 'date', ...fields('string', 'kind documentId number'), ...fields('integer', 'amount balance') };
const STATEMENT = {
  ...pageOf(ENTRY),
  ...fields('integer', 'opening closing'),
  currency: 'string',
  currencies: ['string'],
};
const ACCESS = { ...fields('string', 'id email displayName status'), expiresAt: 'instant' };

const client = { ...portalUser('accounting'), area: 'invoices' };
const documents = {
  input: listOf({ status: choice(ISSUED_STATUSES), unpaid: flag(), writtenOff: flag() }),
  output: pageOf({ ...CLIENT_SUMMARY, payable: 'integer' }),
  table: DOCUMENT_TABLE,
};
const CHECKOUTS = { name: 'portalCheckouts', points: 30, seconds: 600, by: ({ user }) => user.id };
const paying = object({ provider: text(20).required(), amount: positiveAmount() });

export default [
  get('/portal/invoices', client, portal.listOwnInvoices, {
    ...documents,
    input: documents.input.shape({ withCreditNotes: flag() }),
  }),
  get('/portal/proposals', client, portal.listOwnProposals, documents),
  get('/portal/documents/:id', client, portal.showOwnDocument, { input: byId, output: VIEW }),
  get('/portal/documents/:id/pdf', client, portal.showOwnPdf, { input: byId, output: RAW }),
  get('/portal/documents/:id/e-invoice', client, portal.showOwnEInvoice, { input: byId, output: RAW }),
  get('/portal/documents/:id/files/:fileId', client, portal.showOwnFile, {
    input: byId.shape({ fileId: id().required() }),
    output: RAW,
  }),
  post('/portal/documents/:id/accept', client, portal.acceptOwnProposal, {
    input: byId.concat(acceptanceSchema),
    output: VIEW,
  }),
  post('/portal/documents/:id/decline', client, portal.declineOwnProposal, {
    input: byId.concat(declineSchema),
    output: VIEW,
  }),
  post('/portal/documents/:id/payment-link', client, portal.payOwnInvoice, {
    input: byId.concat(paying),
    output: { url: 'string' },
    transaction: false,
    limits: [CHECKOUTS],
    whenFull: true,
  }),

  get('/portal/account', client, portal.showOwnAccount, { output: ACCOUNT }),
  get('/portal/receipts', client, portal.listOwnReceipts, {
    input: listOf(),
    output: pageOf(portal.CLIENT_PAYMENT),
    table: portal.RECEIPT_TABLE,
  }),
  get('/portal/receipts/:id/pdf', client, portal.showOwnReceiptPdf, { input: byId, output: RAW }),
  get('/portal/statement', client, portal.showOwnStatement, {
    input: listOf({ from: date(), to: date(), currency: currency() }),
    output: STATEMENT,
  }),
  get('/portal/statement.pdf', client, portal.showOwnStatementPdf, { input: periodSchema, output: RAW }),

  get('/clients/:id/portal-access', either(['crm', 'view'], ['settings', 'view']), portal.listPortalAccess, {
    input: byId,
    output: pageOf(ACCESS),
  }),
  remove(
    '/clients/:id/portal-access/:accessId',
    inPerson(either(['settings', 'delete'], ['crm', 'edit'])),
    portal.withdrawPortalAccess,
    {
      input: byId.shape({ accessId: id().required() }),
    },
  ),
];
