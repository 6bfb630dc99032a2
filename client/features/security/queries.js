import { del, post, put, useRecord, useWrite } from '@/api';

export { refreshAll } from '@/api';

const UNSAVED = { save: false };

export const useTwoStep = () => useRecord('/me/two-step', {}, UNSAVED);
export const useSetUpTwoStep = () => useWrite((body) => post('/me/two-step/setup', body), { refresh: false });
export const useTurnOnTwoStep = () => useWrite((body) => post('/me/two-step', body), { refresh: false });
export const useTurnOffTwoStep = () => useWrite((body) => del('/me/two-step', body));
export const useRenewRecoveryCodes = () => useWrite((body) => post('/me/recovery-codes', body));
export const useRequireTwoStep = () => useWrite((required) => put('/workspace/two-step', { required }));

export const useDevices = () => useRecord('/me/devices', {}, UNSAVED);
export const useSignOutDevice = () => useWrite((id) => del(`/me/devices/${id}`));
