import { del, post, usePagedList, useWrite } from '@/api';

export const useApiKeys = (filters) => usePagedList('/api-keys', filters);
export const useCreateApiKey = () => useWrite((key) => post('/api-keys', key));
export const useRevokeApiKey = () => useWrite((id) => del(`/api-keys/${id}`));
