import { useRecord } from '@/api';

export { refreshAll } from '@/api';

export const useDashboard = () => useRecord('/dashboard');
