import { del, post, save, usePagedList, useRecord, useWrite } from '@/api';

const PATH = '/recurring-invoices';

export const useSchedules = (filters, options) => usePagedList(PATH, filters, options);
export const useSchedule = (id) => useRecord(`${PATH}/${id}`);
export const useSaveSchedule = () => useWrite((schedule) => save(PATH, schedule));
export const useCatchUp = () => useWrite(({ id, ...answer }) => post(`${PATH}/${id}/catch-up`, answer));
export const useDeleteSchedule = () => useWrite((id) => del(`${PATH}/${id}`));
