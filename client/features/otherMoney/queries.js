import { del, post, usePagedList, useWrite } from '@/api';

export const useOtherMoney = (filters) => usePagedList('/other-money', filters);
export const useAddOtherMoney = () => useWrite((entry) => post('/other-money', entry));
export const useDeleteOtherMoney = () => useWrite((id) => del(`/other-money/${id}`));
