import { del, post, save, usePagedList, useRecord, useWrite } from '@/api';

export const useAccounts = (filters) => usePagedList('/bank-accounts', filters);
export const useAccount = (id) => useRecord(id && `/bank-accounts/${id}`);
export const useMovements = (id, order) => usePagedList(`/bank-accounts/${id}/movements`, order);
export const useStanding = (id) => useRecord(`/bank-accounts/${id}/standing`);
export const useSaveAccount = () => useWrite((account) => save('/bank-accounts', account));
export const useDeleteAccount = () => useWrite((id) => del(`/bank-accounts/${id}`));

export const useTransfers = (filters) => usePagedList('/bank-transfers', filters);
export const useAddTransfer = () => useWrite((transfer) => post('/bank-transfers', transfer));
export const useDeleteTransfer = () => useWrite((id) => del(`/bank-transfers/${id}`));
