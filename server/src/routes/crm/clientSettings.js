import { clientFieldSchema, savedFilterSchema } from '#domain/schemas/clients.js';
import { byId } from '#domain/schemas/fields.js';
import * as crm from '#server/controllers/crm/index.js';
import { anyStaff, inPerson, staff } from '#server/pipeline/access.js';
import { create, get, patch, remove } from '#server/pipeline/declare.js';
import { fields } from '#server/pipeline/shapes.js';

const FIELD = { ...fields('string', 'key label'), isPrinted: 'boolean' };
const SAVED_FILTER = { ...fields('string', 'id name'), filters: 'json' };

const [defines, looks] = [staff('settings', 'edit'), inPerson(staff('crm', 'view'))];

export default [
  get('/client-fields', anyStaff, crm.listClientFields, { output: { fields: [FIELD] } }),
  create('/client-fields', defines, crm.addClientField, { input: clientFieldSchema, output: FIELD }),
  patch('/client-fields/:id', defines, crm.changeClientField, {
    input: clientFieldSchema.partial().concat(byId),
    output: FIELD,
  }),
  // It empties that field of every client.
  remove('/client-fields/:id', defines, crm.deleteClientField, { input: byId }),

  get('/client-filters', looks, crm.listSavedFilters, { output: { saved: [SAVED_FILTER] } }),
  create('/client-filters', looks, crm.saveFilter, { input: savedFilterSchema, output: SAVED_FILTER, audit: false }),
  remove('/client-filters/:id', looks, crm.deleteSavedFilter, { input: byId, audit: false }),
];
