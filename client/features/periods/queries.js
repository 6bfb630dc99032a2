import { patch, useWrite } from '@/api';

export const useSaveLockDate = () => useWrite((lockDate, version) => patch('/workspace', { lockDate, version }));
