export const MODULES = [
  'accounting',
  'crm',
  'inventory',
  'hr',
  'helpdesk',
  'chat',
  'assistant',
  'templates',
  'insights',
  'portal',
];

export const ACTIONS = ['view', 'create', 'edit', 'delete'];

export const ACCOUNTING_AREAS = ['invoices', 'proposals', 'purchases', 'banking'];

// The rows of the permission grid.
export const AREAS = [
  ...ACCOUNTING_AREAS,
  ...MODULES.filter((module) => module !== 'accounting' && module !== 'portal'),
  'settings',
];

export const moduleOf = (area) => (ACCOUNTING_AREAS.includes(area) ? 'accounting' : area);

export const isModuleOn = (workspace, module) =>
  Boolean(workspace) && (module === 'settings' || workspace.enabledModules.includes(module));

export const roleAllows = (role, area, action) => Boolean(role?.isOwner || role?.permissions[area]?.[action]);

export const can = (me, area, action) => isModuleOn(me?.workspace, moduleOf(area)) && roleAllows(me.role, area, action);

export const permissionGrid = (isGranted) =>
  Object.fromEntries(
    AREAS.map((area) => [
      area,
      Object.fromEntries(ACTIONS.map((action) => [action, Boolean(isGranted(area, action))])),
    ]),
  );

// Nobody hands out, or takes over, more than they hold themselves.
export const holdsAllOf = (holder, role) =>
  holder.isOwner ||
  (!role.isOwner &&
    AREAS.every((area) =>
      ACTIONS.every((action) => !roleAllows(role, area, action) || roleAllows(holder, area, action)),
    ));

// An invitation opens the client's invoices and proposals, so its maker must be able to see both.
export const mayInviteToPortal = (role) =>
  (roleAllows(role, 'crm', 'edit') || roleAllows(role, 'settings', 'create')) &&
  ['invoices', 'proposals'].every((area) => roleAllows(role, area, 'view'));

export const mayHavePortal = (client) => !client.archived && client.kind !== 'supplier';
