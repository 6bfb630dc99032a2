import { ACTIONS, permissionGrid, roleAllows } from './permissions.js';

const [READ, WORK, ALL] = [['view'], ['view', 'create', 'edit'], ACTIONS];
const EVERYONE = { chat: WORK, assistant: WORK };

const PRESETS = {
  sales: { crm: WORK, proposals: ALL, invoices: READ, inventory: READ },
  bookkeeper: {
    invoices: ALL,
    purchases: ALL,
    banking: ALL,
    proposals: READ,
    crm: READ,
    inventory: READ,
    insights: READ,
  },
  warehouse: { inventory: ALL, purchases: READ },
  support: { helpdesk: ALL, crm: READ },
  hr: { hr: ALL },
};

export const PRESET_NAMES = Object.keys(PRESETS);

// Less whatever `holder` may not grant.
export const presetGrid = (name, holder) =>
  permissionGrid(
    (area, action) => ({ ...EVERYONE, ...PRESETS[name] })[area]?.includes(action) && roleAllows(holder, area, action),
  );
