import { STAGES } from '#domain/proposals.js';
import { byId, choice, date, listOf, object } from '#domain/schemas/fields.js';
import { acceptanceSchema, declineSchema, depositSchema, savedProposalSchema } from '#domain/schemas/proposals.js';
import * as accounting from '#server/controllers/accounting/index.js';
import { staff } from '#server/pipeline/access.js';
import { create, get, post, remove } from '#server/pipeline/declare.js';
import { fields, pageOf, pick } from '#server/pipeline/shapes.js';
import { DOCUMENT, DOCUMENT_SUMMARY, LINE } from './shapes.js';

const JOB = { converted: 'boolean', unbilled: 'integer', ...fields('string', 'invoiceId draftRevisionId') };
const PIPELINE = { stages: [{ stage: 'string', ...fields('integer', 'count value') }], winRate: 'number' };
const SAVED_SUMMARY = { ...fields('string', 'id name'), total: 'integer' };
const SAVED = {
  ...SAVED_SUMMARY,
  ...pick(DOCUMENT, 'introduction terms notes depositPercent'),
  validDays: 'integer',
  lines: [pick(LINE, 'itemId description unit qty unitPrice taxRate discount optional')],
};

const period = { from: date(), to: date() };
const may = (action) => staff('proposals', action);
// These two make an invoice from a proposal, so their controllers also ask that the proposal may be viewed.
const mayBill = staff('invoices', 'create');
const mayShare = staff(['invoices', 'proposals'], 'edit');
const one = (body) => ({ input: body ? byId.concat(body) : byId, output: DOCUMENT });

export default [
  post('/documents/:id/accept', may('edit'), accounting.acceptProposal, one(acceptanceSchema)),
  post('/documents/:id/decline', may('edit'), accounting.declineProposal, one(declineSchema)),
  create('/documents/:id/revise', may('edit'), accounting.reviseProposal, one()),
  create('/documents/:id/convert', mayBill, accounting.convertProposal, one()),
  create('/documents/:id/deposit', mayBill, accounting.createDeposit, one(depositSchema)),
  get('/documents/:id/job', may('view'), accounting.showJob, { input: byId, output: JOB }),

  post('/documents/:id/share-link', mayShare, accounting.shareDocument, { input: byId, output: { url: 'string' } }),
  remove('/documents/:id/share-link', mayShare, accounting.revokeShareLink, { input: byId }),

  get('/pipeline', may('view'), accounting.showPipeline, { input: object(period), output: PIPELINE, longRead: true }),
  get('/pipeline/proposals', may('view'), accounting.listProposalsAtStage, {
    input: listOf({ ...period, stage: choice(STAGES) }),
    output: pageOf(DOCUMENT_SUMMARY),
  }),

  get('/saved-proposals', may('view'), accounting.listSavedProposals, {
    input: listOf(),
    output: pageOf(SAVED_SUMMARY),
  }),
  create('/saved-proposals', may('create'), accounting.saveProposalForReuse, {
    input: savedProposalSchema,
    output: SAVED,
  }),
  get('/saved-proposals/:id', may('view'), accounting.showSavedProposal, { input: byId, output: SAVED }),
  remove('/saved-proposals/:id', may('delete'), accounting.deleteSavedProposal, { input: byId }),
];
