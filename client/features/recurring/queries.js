import { del, save, usePagedList, useRecord, useWrite } from '@/api';

const PATH = '/recurring-invoices';

export const useSchedules = (filters) => usePagedList(PATH, filters);
export const useSchedule = (id) => useRecord(`${PATH}/${id}`);
export const useSaveSchedule = () => useWrite((schedule) => save(PATH, schedule));
export const useDeleteSchedule = () => useWrite((id) => del(`${PATH}/${id}`));
