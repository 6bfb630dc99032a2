import { CLIENT_KINDS, clientSchema } from '#domain/schemas/clients.js';
import { byId, changesTo, choice, flag, listOf } from '#domain/schemas/fields.js';
import * as crm from '#server/controllers/crm/index.js';
import { staff } from '#server/pipeline/access.js';
import { create, get, patch, remove } from '#server/pipeline/declare.js';
import { pageOf } from '#server/pipeline/shapes.js';
import { CLIENT } from './shapes.js';

const may = (action) => staff('crm', action);
const filters = listOf({ kind: choice(CLIENT_KINDS), archived: flag() });

export default [
  get('/clients', may('view'), crm.listClients, { input: filters, output: pageOf(CLIENT) }),
  create('/clients', may('create'), crm.createClient, { input: clientSchema, output: CLIENT }),
  get('/clients/:id', may('view'), crm.showClient, { input: byId, output: CLIENT }),
  patch('/clients/:id', may('edit'), crm.updateClient, { input: changesTo(clientSchema), output: CLIENT }),
  remove('/clients/:id', may('delete'), crm.deleteClient, { input: byId }),
];
