export { listAuditEntries } from './auditLog.js';
export { deleteAccount, previewDeletion } from './deleteAccount.js';
