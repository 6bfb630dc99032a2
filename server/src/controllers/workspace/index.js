export { findActive, removeOrArchive } from './archiving.js';
export { createInvite, isInvited, redeemInvite, withdrawInvite } from './invites.js';
export { fixCurrency, foundWorkspace, showWorkspace, updateWorkspace } from './profile.js';
export { createRole, deleteRole, listRoles, showRole, updateRole } from './roles.js';
export { checkHealth, showAppSettings } from './service.js';
export { attachUpload, downloadUpload, moveUploads, removeUploads, storeUpload, uploadIdOf } from './uploads.js';
