import { STAGES } from '#domain/proposals.js';
import { byId, choice, date, listOf, object } from '#domain/schemas/fields.js';
import {
  declineSchema,
  depositSchema,
  recordedAcceptanceSchema,
  savedProposalSchema,
} from '#domain/schemas/proposals.js';
import * as invoicing from '#server/controllers/invoicing/index.js';
import * as proposals from '#server/controllers/proposals/index.js';
import { staff } from '#server/pipeline/access.js';
import { create, get, post, remove } from '#server/pipeline/declare.js';
import { fields, pageOf, pick } from '#server/pipeline/shapes.js';
import { DOCUMENT, DOCUMENT_SUMMARY, LINE } from '../invoicing/shapes.js';

const DEAL = { converted: 'boolean', unbilled: 'integer', ...fields('string', 'invoiceId draftRevisionId') };
const PIPELINE = { stages: [{ stage: 'string', ...fields('integer', 'count value') }], winRate: 'number' };
const SAVED_SUMMARY = { ...fields('string', 'id name currency'), total: 'integer' };
const SAVED = {
  ...SAVED_SUMMARY,
  ...pick(DOCUMENT, 'introduction terms notes depositPercent pricesIncludeTax discountPercent discountAmount'),
  validDays: 'integer',
  lines: [LINE],
};

const period = { from: date(), to: date() };
const may = (action) => staff('proposals', action);
// These two make an invoice from a proposal, so their controllers also ask that the proposal may be viewed.
const mayBill = staff('invoices', 'create');
const mayShare = staff(['invoices', 'proposals'], 'edit');
const one = (body) => ({ input: body ? byId.concat(body) : byId, output: DOCUMENT });

export default [
  post('/documents/:id/accept', may('edit'), proposals.acceptProposal, one(recordedAcceptanceSchema)),
  post('/documents/:id/decline', may('edit'), proposals.declineProposal, one(declineSchema)),
  create('/documents/:id/revise', may('edit'), proposals.reviseProposal, one()),
  create('/documents/:id/convert', mayBill, proposals.convertProposal, one()),
  create('/documents/:id/deposit', mayBill, proposals.createDeposit, one(depositSchema)),
  get('/documents/:id/job', may('view'), proposals.showDeal, { input: byId, output: DEAL }),

  post('/documents/:id/share-link', mayShare, invoicing.shareDocument, { input: byId, output: { url: 'string' } }),
  remove('/documents/:id/share-link', mayShare, invoicing.revokeShareLink, { input: byId }),

  get('/pipeline', may('view'), proposals.showPipeline, { input: object(period), output: PIPELINE, longRead: true }),
  get('/pipeline/proposals', may('view'), proposals.listProposalsAtStage, {
    input: listOf({ ...period, stage: choice(STAGES) }),
    output: pageOf(DOCUMENT_SUMMARY),
    table: proposals.PIPELINE_TABLE,
  }),

  get('/saved-proposals', may('view'), proposals.listSavedProposals, {
    input: listOf(),
    output: pageOf(SAVED_SUMMARY),
    table: proposals.SAVED_TABLE,
  }),
  create('/saved-proposals', may('create'), proposals.saveProposalForReuse, {
    input: savedProposalSchema,
    output: SAVED,
  }),
  get('/saved-proposals/:id', may('view'), proposals.showSavedProposal, { input: byId, output: SAVED }),
  remove('/saved-proposals/:id', may('delete'), proposals.deleteSavedProposal, { input: byId }),
];
