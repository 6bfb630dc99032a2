import { id } from '#domain/schemas/fields.js';
import { documentEmailSchema } from '#domain/schemas/mail.js';
import { periodSchema } from '#domain/schemas/reports.js';
import { draftStatementEmail, emailStatement } from '#server/controllers/reports/index.js';
import { staff } from '#server/pipeline/access.js';
import { create, get } from '#server/pipeline/declare.js';
import { EMAIL, EMAIL_DRAFT } from '../notifications/shapes.js';

const maySend = staff('invoices', 'edit');
const partyId = id().required();

export default [
  get('/reports/statement/email-draft', maySend, draftStatementEmail, {
    input: periodSchema.shape({ partyId }),
    output: EMAIL_DRAFT,
  }),
  create('/reports/statement/email', maySend, emailStatement, {
    input: documentEmailSchema.shape({ partyId, period: periodSchema.default(undefined) }),
    output: EMAIL,
  }),
];
