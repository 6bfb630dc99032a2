export { AUDIT_TABLE, listAuditEntries } from './auditLog.js';
export { deleteAccount, deleteDisabledAccount, previewDeletion } from './deleteAccount.js';
export { removePerson } from './removePerson.js';
export { listTimeZones } from './timeZones.js';
export { leaveWorkspace } from './leaveWorkspace.js';
