export { API_KEY_TABLE, createApiKey, listApiKeys, revokeApiKey, revokeApiKeysOf } from './apiKeys.js';
export { findActive, removeOrArchive, removeUnused } from './archiving.js';
export { INVITE_TABLE, createInvite, findInvite, inviteMailHooks, listInvites, redeemInvite } from './invites.js';
export {
  deleteInvite,
  withdrawInvite,
  withdrawInvitesBy,
  withdrawInvitesFor,
  withdrawInvitesTo,
} from './withdrawInvites.js';
export {
  foundWorkspace,
  closeWorkspace,
  workspaceById,
  saveWorkspace,
  showWorkspace,
  updateWorkspace,
} from './profile.js';
export { demandFreeName, isNameInUse } from './names.js';
export { ROLE_TABLE, createRole, deleteRole, demandHoldsAllOf, listRoles, showRole, updateRole } from './roles.js';
export { checkHealth, showAppSettings } from './service.js';
export { showStorage, sweepUpload, unusedUploads } from './storage.js';
export { checkTaxIds, savedTaxes } from './taxes.js';
export {
  attachUpload,
  downloadUpload,
  moveUploads,
  removeUploads,
  storeFile,
  storeUpload,
  uploadIdOf,
  uploadResponse,
  urlOf as uploadUrlOf,
} from './uploads.js';
export { tellOwners } from './tellOwners.js';
export { showPairing } from './pairing.js';
