import { del, useRecord, useWrite } from '@/api';

export { refreshAll } from '@/api';

export const useDashboard = () => useRecord('/dashboard');
export const useToday = () => useRecord('/today');
export const useFirstSteps = () => useRecord('/first-steps');
export const useHideFirstSteps = () => useWrite(() => del('/first-steps'));
