import { byId, changesTo, choice, language, listOf } from '#domain/schemas/fields.js';
import { TEMPLATE_KINDS, templateSchema, wordingSchema } from '#domain/schemas/mail.js';
import { EDITABLE_EVENTS } from '#domain/templates.js';
import * as notifications from '#server/controllers/notifications/index.js';
import { staff } from '#server/pipeline/access.js';
import { create, get, patch, remove } from '#server/pipeline/declare.js';
import { fields, pageOf } from '#server/pipeline/shapes.js';

const TEMPLATE = {
  ...fields('string', 'id kind event language name subject body'),
  version: 'integer',
  isDefault: 'boolean',
  placeholders: ['string'],
};

const filters = listOf({ kind: choice(TEMPLATE_KINDS), event: choice(EDITABLE_EVENTS), language: language() });
const may = (action) => staff('templates', action);

export default [
  get('/templates', may('view'), notifications.listTemplates, { input: filters, output: pageOf(TEMPLATE) }),
  create('/templates', may('create'), notifications.createTemplate, { input: templateSchema, output: TEMPLATE }),
  get('/templates/:id', may('view'), notifications.showTemplate, { input: byId, output: TEMPLATE }),
  patch('/templates/:id', may('edit'), notifications.updateTemplate, {
    input: changesTo(wordingSchema),
    output: TEMPLATE,
  }),
  remove('/templates/:id', may('delete'), notifications.resetTemplate, { input: byId }),
];
