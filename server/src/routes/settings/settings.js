import { AREAS, MODULES } from '#domain/permissions.js';
import { byId, changesTo, choice, date, id, listOf } from '#domain/schemas/fields.js';
import { memberSchema } from '#domain/schemas/workspace.js';
import * as accounts from '#server/controllers/accounts/index.js';
import * as settings from '#server/controllers/settings/index.js';
import { anyStaff, inPerson, staff } from '#server/pipeline/access.js';
import { get, patch, remove } from '#server/pipeline/declare.js';
import { fields, pageOf } from '#server/pipeline/shapes.js';
import { USER } from '../workspace/shapes.js';

const PERSON = { ...USER, ...fields('string', 'roleName clientName'), version: 'integer' };
const AUDIT_ENTRY = {
  at: 'instant',
  ...fields('string', 'id workspaceId userId userName module action recordType recordId summary label'),
  details: [fields('string', 'field before after')],
  changes: 'json',
  withheld: 'boolean',
};

const may = (action) => staff('settings', action);

export default [
  get('/users', may('view'), accounts.listUsers, {
    input: listOf({ kind: choice(['staff', 'client']), status: memberSchema.fields.status, roleId: id() }),
    output: pageOf(PERSON),
    table: accounts.PEOPLE_TABLE,
  }),
  get('/users/:id', may('view'), accounts.showUser, { input: byId, output: PERSON }),
  patch('/users/:id', inPerson(may('edit')), accounts.updateUser, {
    unscoped: true,
    input: changesTo(memberSchema),
    output: PERSON,
  }),
  remove('/users/:id', inPerson(may('delete')), settings.removePerson, { input: byId }),

  get('/time-zones', anyStaff, settings.listTimeZones, {
    input: listOf(),
    output: pageOf(fields('string', 'id name')),
  }),

  get('/audit-entries', may('view'), settings.listAuditEntries, {
    input: listOf({ userId: id(), module: choice([...new Set([...AREAS, ...MODULES])]), from: date(), to: date() }),
    output: pageOf(AUDIT_ENTRY),
    table: settings.AUDIT_TABLE,
    // A search for a rare name reads the whole log.
    longRead: true,
  }),
];
