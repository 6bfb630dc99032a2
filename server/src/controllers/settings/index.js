export { listAuditEntries } from './auditLog.js';
export { deleteAccount, previewDeletion } from './deleteAccount.js';
export { listTimeZones } from './timeZones.js';
