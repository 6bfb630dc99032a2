import { del, post, save, usePagedList, useRecord, useWrite } from '@/api';

export const useApiKeys = (filters) => usePagedList('/api-keys', filters);
export const useCreateApiKey = () => useWrite((key) => post('/api-keys', key));
export const useRevokeApiKey = () => useWrite((id) => del(`/api-keys/${id}`));

// An address may hold its receiver's secret, so these stay off the device.
const UNSAVED = { save: false };

export const useWebhooks = (order) => usePagedList('/webhook-endpoints', order, UNSAVED);
export const useWebhook = (id) => useRecord(`/webhook-endpoints/${id}`, {}, UNSAVED);
export const useSaveWebhook = () => useWrite((webhook) => save('/webhook-endpoints', webhook));
export const useDeleteWebhook = () => useWrite((id) => del(`/webhook-endpoints/${id}`));
export const useSendTest = () => useWrite((id) => post(`/webhook-endpoints/${id}/test`));
export const useDeliveries = (id) => usePagedList(`/webhook-endpoints/${id}/deliveries`, {}, UNSAVED);
export const useResend = () => useWrite((id) => post(`/webhook-deliveries/${id}/resend`));
