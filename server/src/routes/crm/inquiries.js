import { byId, changesTo, choice, flag, id, listOf, object, secret } from '#domain/schemas/fields.js';
import * as schemas from '#domain/schemas/inquiries.js';
import * as crm from '#server/controllers/crm/index.js';
import { errorPage } from '#server/pages/frame.js';
import { either, portal, staff, visitor } from '#server/pipeline/access.js';
import { create, get, patch, post, put, remove } from '#server/pipeline/declare.js';
import { fields, pageOf, pick, RAW } from '#server/pipeline/shapes.js';
import { INQUIRY, INQUIRY_SUMMARY, REPLY } from './shapes.js';

const OWN_INQUIRY = {
  ...pick(INQUIRY, 'id subject body status createdAt'),
  replies: [pick(REPLY, 'id body createdAt')],
};
const FORM = { enabled: 'boolean', ...fields('string', 'introduction url') };

const PER_PORTAL_USER = { name: 'portalInquiries', points: 20, seconds: 3600, by: ({ user }) => user.id };

const may = (action) => staff('crm', action);
const one = { input: byId, output: INQUIRY };
const filters = listOf({
  status: choice(schemas.INQUIRY_STATUSES),
  outcome: choice(schemas.INQUIRY_OUTCOMES),
  source: choice(schemas.INQUIRY_SOURCES),
  clientId: id(),
  assigneeId: id(),
});

const formVisitor = visitor('crm', crm.locateInquiryForm);
const formPage = { page: { onError: errorPage }, output: RAW, transaction: false };
const byToken = object({ token: id().required() });
// Anything typed gets as far as the controller, which shows it again beside its errors.
const typedFields = [...Object.keys(schemas.publicInquirySchema.fields), 'trap'].map((name) => [name, secret(2 ** 18)]);

export default [
  get('/inquiries', may('view'), crm.listInquiries, {
    input: filters,
    output: pageOf(INQUIRY_SUMMARY),
    table: crm.INQUIRY_TABLE,
  }),
  create('/inquiries', may('create'), crm.createInquiry, { ...one, input: schemas.inquirySchema }),
  get('/inquiries/summary', may('view'), crm.summarizeInquiries, {
    output: fields('integer', 'newCount usualSecondsToFirstReply'),
  }),
  get('/inquiries/:id', may('view'), crm.showInquiry, one),
  patch('/inquiries/:id', may('edit'), crm.updateInquiry, {
    ...one,
    input: changesTo(schemas.inquirySchema.concat(schemas.inquiryStateSchema)),
  }),
  remove('/inquiries/:id', may('delete'), crm.deleteInquiry, { input: byId }),
  create('/inquiries/:id/replies', may('edit'), crm.replyToInquiry, {
    ...one,
    input: byId.concat(schemas.inquiryReplySchema),
  }),
  post('/inquiries/:id/client', may('edit'), crm.makeClientFromInquiry, one),

  get('/portal/inquiries', portal('crm'), crm.listOwnInquiries, { input: listOf(), output: pageOf(OWN_INQUIRY) }),
  create('/portal/inquiries', portal('crm'), crm.sendOwnInquiry, {
    input: schemas.portalInquirySchema,
    limits: [PER_PORTAL_USER],
    output: OWN_INQUIRY,
  }),

  get('/inquiry-form', either(['crm', 'view'], ['settings', 'view']), crm.showInquiryForm, { output: FORM }),
  put('/inquiry-form', staff('settings', 'edit'), crm.setUpInquiryForm, {
    input: schemas.inquiryFormSchema,
    output: FORM,
  }),
  get('/p/ask/:token', formVisitor, crm.showPublicForm, { ...formPage, input: byToken.shape({ sent: flag() }) }),
  post('/p/ask/:token', formVisitor, crm.submitPublicForm, {
    ...formPage,
    input: byToken.shape(Object.fromEntries(typedFields)),
  }),
];
