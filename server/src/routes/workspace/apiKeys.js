import { byId, listOf } from '#domain/schemas/fields.js';
import { apiKeySchema } from '#domain/schemas/integrations.js';
import * as workspace from '#server/controllers/workspace/index.js';
import { inPerson, staff } from '#server/pipeline/access.js';
import { create, get, remove } from '#server/pipeline/declare.js';
import { fields, pageOf } from '#server/pipeline/shapes.js';

const API_KEY = {
  ...fields('string', 'id name roleId roleName makerName'),
  ...fields('instant', 'createdAt lastUsedAt'),
};

const may = (action) => inPerson(staff('settings', action));

export default [
  get('/api-keys', may('view'), workspace.listApiKeys, {
    input: listOf(),
    output: pageOf(API_KEY),
    table: workspace.API_KEY_TABLE,
  }),
  create('/api-keys', may('create'), workspace.createApiKey, {
    input: apiKeySchema,
    output: { ...API_KEY, key: 'string' },
    shownOnce: 'key',
  }),
  remove('/api-keys/:id', may('delete'), workspace.revokeApiKey, { input: byId }),
];
