import { isModuleOn, moduleOf, roleAllows } from '#domain/permissions.js';
import { forbidden } from '../errors.js';

// Who may run a declaration. `area` is the module that its audit entries are filed under.
export const anyone = { audience: 'public' };
export const signedInOrKey = { audience: 'user', area: 'settings' };

// Closed to API keys: whatever manages people, keys and connections, or is one person's own.
export const inPerson = (access) => ({ ...access, refusesKeys: true });

export const signedIn = inPerson(signedInOrKey);
export const member = { audience: 'member', area: 'settings' };
export const anyStaff = { audience: 'staff', area: 'settings' };

// staff('crm', 'view'), or staff(['invoices', 'purchases'], 'edit') for any one of them.
// With several areas, the controller narrows to the record's own by calling ctx.demand(area).
export const staff = (areas, action) => either(...[areas].flat().map((area) => [area, action]));

// either(['crm', 'create'], ['invoices', 'edit'])
export const either = (...grants) => ({ audience: 'staff', grants, area: grants[0][0], action: grants[0][1] });

export const portal = (module) => ({
  audience: 'portal',
  modules: ['portal', module].filter(Boolean),
  area: module ?? 'portal',
});

// Someone with a link, or a provider. `locate(db, input, config)` is the one unscoped read: it answers
// { workspaceId, ... }, which the controller gets as ctx.visit.
export const visitor = (area, locate, { whileSwitchedOff = false } = {}) => ({
  audience: 'visitor',
  area,
  locate,
  modules: whileSwitchedOff ? [] : [moduleOf(area)],
});

export function demand(caller, grants) {
  if (grants.some(([area, action]) => caller.actor.may(area, action, caller.workspace))) return;
  const held = grants.some(([area, action]) => roleAllows(caller.role, area, action));
  throw forbidden(held ? 'errors:moduleOff' : undefined);
}

const KIND_OF_AUDIENCE = { staff: 'staff', portal: 'client' };

export function admit({ audience, modules = [], grants, refusesKeys }, caller) {
  if (refusesKeys && caller.actor.apiKey) throw forbidden('errors:notWithApiKey');
  if (audience === 'public' || audience === 'user') return;
  if (!caller.workspace) throw forbidden('errors:noWorkspace');
  if (caller.needsTwoStep) throw forbidden('errors:twoStepRequired');
  if (audience in KIND_OF_AUDIENCE && caller.user.kind !== KIND_OF_AUDIENCE[audience]) throw forbidden();
  if (!modules.every((module) => isModuleOn(caller.workspace, module))) throw forbidden('errors:moduleOff');
  if (grants) demand(caller, grants);
}
