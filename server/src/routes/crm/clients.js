import { AREAS } from '#domain/permissions.js';
import { CLIENT_FILTERS, clientSchema } from '#domain/schemas/clients.js';
import { byId, choice, id, listOf, object, text, uploadUrl } from '#domain/schemas/fields.js';
import * as crm from '#server/controllers/crm/index.js';
import { anyStaff, staff } from '#server/pipeline/access.js';
import { create, get, remove } from '#server/pipeline/declare.js';
import { fields, pageOf, pick, RAW } from '#server/pipeline/shapes.js';
import { CLIENT, LOOKALIKE } from './shapes.js';

const SUMMARY = pick(CLIENT, 'id workspaceId name kind company email phone tags archived balance lastContactAt');
const FILE = { ...fields('string', 'id url name contentType'), size: 'integer', createdAt: 'instant' };

const may = (action) => staff('crm', action);
const identity = { name: text(), company: text(), email: text(254) };
const filters = listOf({
  ...CLIENT_FILTERS,
  tags: text(50),
  ...identity,
});
const details = object({ id: id(), ...identity, phone: text(50) });

// One client's card, timeline, editing and merging span modules, and are in routes/overview.
export default [
  get('/clients', may('view'), crm.listClients, {
    input: filters,
    output: pageOf(SUMMARY),
    table: crm.CLIENT_TABLE,
    exportsAs: get('/clients', may('view'), crm.listClientsInFull, {
      input: filters,
      output: pageOf(CLIENT),
      table: crm.CLIENT_TABLE,
    }),
  }),
  create('/clients', may('create'), crm.createClient, { input: clientSchema, output: CLIENT }),
  remove('/clients/:id', may('delete'), crm.deleteClient, { input: byId }),

  get('/clients/:id/vcard', may('view'), crm.showVCard, { input: byId, output: RAW }),
  get('/client-tags', may('view'), crm.listTags, { output: pageOf({ name: 'string', count: 'integer' }) }),
  get('/client-lookalikes', may('view'), crm.listLookalikes, { input: details, output: pageOf(LOOKALIKE) }),

  get('/clients/:id/files', may('view'), crm.listClientFiles, { input: listOf().concat(byId), output: pageOf(FILE) }),
  create('/clients/:id/files', may('edit'), crm.addClientFile, {
    input: byId.shape({ url: uploadUrl().required() }),
    output: FILE,
  }),
  remove('/client-files/:id', may('delete'), crm.removeClientFile, { input: byId }),

  get('/colleagues', anyStaff, crm.listColleagues, {
    input: listOf({ area: choice(AREAS) }),
    output: pageOf(fields('string', 'id name')),
  }),
];
