import { del, endSession, patch, post, save, usePagedList, useRecord, useWrite } from '@/api';

export { useUpload } from '@/api';

export const useSaveProfile = () => useWrite((changes) => patch('/me', changes));
export const useChangePassword = () => useWrite((passwords) => post('/me/password', passwords), { refresh: false });
export const useDeletionOutcome = (enabled = true) => useRecord('/me/deletion', {}, { save: false, enabled });
export const useDeleteAccount = () => useWrite((body) => del('/me', body), { refresh: false, onSuccess: endSession });
export const useDeleteDisabledAccount = () =>
  useWrite((credentials) => post('/auth/delete-account', credentials, { anonymous: true }), { refresh: false });

export const useSaveWorkspace = () => useWrite((changes) => patch('/workspace', changes));
export const useStorage = () => useRecord('/workspace/storage', {}, { save: false });
export const useTimeZones = (filters) => usePagedList('/time-zones', filters, { save: false });

export const usePeople = (filters) => usePagedList('/users', filters);
export const usePerson = (id) => useRecord(id && `/users/${id}`);
export const useSavePerson = () => useWrite((person) => save('/users', person));
export const useRemovePerson = () => useWrite((id) => del(`/users/${id}`));

export const useInvites = (filters) => usePagedList('/invites', filters);
export const useInvite = () => useWrite((invite) => post('/invites', invite));
export const useWithdrawInvite = () => useWrite((id) => del(`/invites/${id}`));

export const useRoles = (filters) => usePagedList('/roles', filters);
export const useRole = (id) => useRecord(`/roles/${id}`);
export const useSaveRole = () => useWrite((role) => save('/roles', role));
export const useDeleteRole = () => useWrite((id) => del(`/roles/${id}`));

export const useAuditEntries = (filters) => usePagedList('/audit-entries', filters);
