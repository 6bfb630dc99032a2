import { clientSchema } from '#domain/schemas/clients.js';
import { byId, changesTo, choice, id, listOf, text } from '#domain/schemas/fields.js';
import * as clientMerge from '#server/controllers/clientMerge/index.js';
import * as overview from '#server/controllers/overview/index.js';
import { anyStaff, staff } from '#server/pipeline/access.js';
import { create, get, patch, post } from '#server/pipeline/declare.js';
import { fields, pageOf, pick } from '#server/pipeline/shapes.js';
import { DOCUMENT_SUMMARY } from '../invoicing/shapes.js';
import { CLIENT, INQUIRY, INTERACTION, OWED } from '../crm/shapes.js';

const CARD = {
  ...CLIENT,
  ...fields('integer', 'overdue usualDaysToPay'),
  balances: [OWED],
  ownerName: 'string',
  promise: pick(INTERACTION, 'id promisedDate promisedAmount'),
};
const ENTRY = {
  ...INTERACTION,
  ...fields('string', 'kind recordId event title documentId documentType currency'),
  amount: 'integer',
  issueDate: 'date',
};
const MERGE = {
  client: CLIENT,
  duplicate: pick(CLIENT, 'id name'),
  records: [{ name: 'string', count: 'integer' }],
};
const RESULT = {
  ...fields('string', 'group id title subtitle employeeId currency'),
  ...fields('instant', 'start end'),
  amount: 'integer',
  document: DOCUMENT_SUMMARY,
  hasMore: 'boolean',
};

const twoClients = byId.shape({ duplicateId: id().required() });

export default [
  get('/clients/:id', staff('crm', 'view'), overview.showClientCard, { input: byId, output: CARD }),
  patch('/clients/:id', staff('crm', 'edit'), clientMerge.editClient, {
    input: changesTo(clientSchema),
    output: CLIENT,
  }),
  get('/clients/:id/timeline', staff('crm', 'view'), overview.showTimeline, {
    input: listOf({ group: choice(overview.TIMELINE_GROUPS) }).concat(byId),
    output: pageOf(ENTRY),
  }),
  get('/clients/:id/merge', staff('crm', 'delete'), clientMerge.previewMerge, { input: twoClients, output: MERGE }),
  post('/clients/:id/merge', staff('crm', 'delete'), clientMerge.mergeClients, { input: twoClients, output: CARD }),

  create('/inquiries/:id/proposal', staff('proposals', 'create'), overview.makeProposalFromInquiry, {
    input: byId,
    output: INQUIRY,
  }),

  get('/search', anyStaff, overview.search, {
    input: listOf({ q: text().required(), group: choice(overview.SEARCH_GROUPS) }),
    output: pageOf(RESULT),
  }),
];
