import { LONG_WORK, post, usePagedList, useRecord, useWrite } from '@/api';

export const statementsUrl = (accountId) => `/bank-accounts/${accountId}/statements`;
export const useStatements = (accountId) => usePagedList(statementsUrl(accountId));
export const useUndoStatement = () => useWrite((id) => post(`/bank-statements/${id}/undo`, undefined, LONG_WORK));

export const useLines = (accountId, filters) => usePagedList(`/bank-accounts/${accountId}/lines`, filters);
export const useRecordedNear = (id) => useRecord(`/bank-lines/${id}/recorded`, undefined, { save: false });
export const useConfirmLine = () => useWrite((id, explanation) => post(`/bank-lines/${id}/confirm`, explanation));
export const useUndoLine = () => useWrite((id) => post(`/bank-lines/${id}/undo`));
export const useConfirmSure = () =>
  useWrite((accountId) => post(`/bank-accounts/${accountId}/confirm-sure`, undefined, LONG_WORK));
