import { del, post, request, save, usePagedList, useRecord, useWrite } from '@/api';

export { exportFile, openFile, refreshAll, useUpload } from '@/api';

export const useClients = (filters) => usePagedList('/clients', filters);
export const useClient = (id) => useRecord(id && `/clients/${id}`);
export const useSaveClient = (options) => useWrite((client) => save('/clients', client), options);
export const readClient = (id) => request({ url: `/clients/${id}` });
export const useDeleteClient = () => useWrite((id) => del(`/clients/${id}`));

export const useTags = () => usePagedList('/client-tags');
export const useColleagues = (filters) => usePagedList('/colleagues', filters);
export const useLookalikes = (details, enabled) => useRecord('/client-lookalikes', details, { enabled, save: false });

export const useMergePreview = (id, duplicateId) =>
  useRecord(duplicateId && `/clients/${id}/merge`, { duplicateId }, { save: false });
export const useMerge = () => useWrite((id, duplicateId) => post(`/clients/${id}/merge`, { duplicateId }));

export const useClientFiles = (id) => usePagedList(`/clients/${id}/files`);
export const useAttachFile = () => useWrite((id, url) => post(`/clients/${id}/files`, { url }));
export const useRemoveFile = () => useWrite((id) => del(`/client-files/${id}`));

export const useClientDocuments = (partyId, type) => usePagedList('/documents', { partyId, type });

export const useTimeline = (id, filters) => usePagedList(`/clients/${id}/timeline`, filters);
export const useSaveInteraction = () =>
  useWrite((clientId, entry) => save(entry.id ? '/interactions' : `/clients/${clientId}/interactions`, entry));
export const useDeleteInteraction = () => useWrite((id) => del(`/interactions/${id}`));

export const usePortalAccess = (clientId) => usePagedList(clientId && `/clients/${clientId}/portal-access`);

export const useClientFields = () => useRecord('/client-fields');
export const useSaveClientField = () => useWrite((field) => save('/client-fields', field));
export const useDeleteClientField = () => useWrite((key) => del(`/client-fields/${key}`));

export const useSavedFilters = () => useRecord('/client-filters');
export const useSaveFilter = () => useWrite((filter) => post('/client-filters', filter));
export const useDeleteFilter = () => useWrite((id) => del(`/client-filters/${id}`));
