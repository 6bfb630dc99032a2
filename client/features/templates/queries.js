import { del, patch, usePagedList, useRecord, useWrite } from '@/api';

export const useTemplates = (filters) => usePagedList('/templates', filters);
export const useTemplate = (id) => useRecord(id && `/templates/${id}`);
export const useSaveTemplate = () => useWrite((id, wording) => patch(`/templates/${id}`, wording));
export const useResetTemplate = () => useWrite((id) => del(`/templates/${id}`));
