import { LIMITS } from '#domain/limits.js';
import { byId, changesTo, listOf } from '#domain/schemas/fields.js';
import { inviteSchema, roleSchema, workspaceSchema } from '#domain/schemas/workspace.js';
import * as workspace from '#server/controllers/workspace/index.js';
import { QR_CODE } from '#server/formats/qrCode.js';
import { anyone, anyStaff, either, inPerson, member, staff } from '#server/pipeline/access.js';
import { create, get, patch, remove } from '#server/pipeline/declare.js';
import { fields, pageOf, RAW } from '#server/pipeline/shapes.js';
import { ROLE, WORKSPACE } from './shapes.js';

const APP_SETTINGS = {
  ...fields('string', 'minVersion maintenanceMessage storeUrl'),
  ...fields('boolean', 'maintenance signUpOpen'),
};
const INVITE = {
  ...fields('string', 'id email roleId clientId code url'),
  expiresAt: 'instant',
  emailQueued: 'boolean',
};
const OPEN_INVITE = { ...fields('string', 'id email roleId roleName'), expiresAt: 'instant' };
const UPLOAD = { ...fields('string', 'id url name contentType'), size: 'integer' };

const UPLOADS_PER_USER = { name: 'uploads', points: 200, seconds: 3600, by: ({ user }) => user.id };
const always = { unscoped: true, duringMaintenance: true };
const may = (action) => staff('settings', action);

export default [
  get('/health', anyone, workspace.checkHealth, { ...always, output: { status: 'string' } }),
  get('/pairing', anyone, workspace.showPairing, { ...always, output: { url: 'string', qr: QR_CODE } }),
  get('/settings', anyone, workspace.showAppSettings, { ...always, output: APP_SETTINGS }),

  get('/workspace', anyStaff, workspace.showWorkspace, { output: WORKSPACE }),
  patch('/workspace', may('edit'), workspace.updateWorkspace, {
    transaction: false,
    input: changesTo(workspaceSchema),
    output: WORKSPACE,
  }),

  get('/roles', may('view'), workspace.listRoles, {
    input: listOf(),
    output: pageOf(ROLE),
    table: workspace.ROLE_TABLE,
  }),
  create('/roles', inPerson(may('create')), workspace.createRole, { input: roleSchema, output: ROLE }),
  get('/roles/:id', may('view'), workspace.showRole, { input: byId, output: { ...ROLE, inviteCount: 'integer' } }),
  patch('/roles/:id', inPerson(may('edit')), workspace.updateRole, { input: changesTo(roleSchema), output: ROLE }),
  remove('/roles/:id', inPerson(may('delete')), workspace.deleteRole, { input: byId }),

  create('/invites', inPerson(either(['settings', 'create'], ['crm', 'edit'])), workspace.createInvite, {
    input: inviteSchema,
    output: INVITE,
  }),
  get('/invites', may('view'), workspace.listInvites, {
    input: listOf(),
    output: pageOf(OPEN_INVITE),
    table: workspace.INVITE_TABLE,
  }),
  remove('/invites/:id', inPerson(may('delete')), workspace.deleteInvite, { input: byId }),

  create('/uploads', member, workspace.storeUpload, {
    upload: LIMITS.uploadBytes,
    transaction: false,
    limits: [UPLOADS_PER_USER],
    output: UPLOAD,
  }),
  get('/uploads/:id', member, workspace.downloadUpload, { input: byId, output: RAW }),
];
