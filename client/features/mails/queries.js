import { del, usePagedList, useRecord, useWrite } from '@/api';

export { openFile } from '@/api';

export const useMails = (records, id) => usePagedList(`/${records}/${id}/mails`);
export const useMail = (id) => useRecord(id && `/mails/${id}`);
export const useDeleteMail = () => useWrite((id) => del(`/mails/${id}`));
