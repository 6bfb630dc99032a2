export { findActive, removeOrArchive } from './archiving.js';
export {
  createInvite,
  deleteInvite,
  isInvited,
  listInvites,
  redeemInvite,
  withdrawInvite,
  withdrawInvitesBy,
} from './invites.js';
export { fixCurrency, foundWorkspace, closeWorkspace, showWorkspace, updateWorkspace } from './profile.js';
export { createRole, deleteRole, demandHoldsAllOf, listRoles, showRole, updateRole } from './roles.js';
export { checkHealth, showAppSettings } from './service.js';
export { attachUpload, downloadUpload, moveUploads, removeUploads, storeUpload, uploadIdOf } from './uploads.js';
export { removeUnused } from './archiving.js';
