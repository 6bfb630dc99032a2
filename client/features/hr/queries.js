import { del, save, usePagedList, useRecord, useWrite } from '@/api';

export const useEmployees = (filters) => usePagedList('/employees', filters);
export const useEmployee = (id) => useRecord(id && `/employees/${id}`);
export const useSaveEmployee = () => useWrite((employee) => save('/employees', employee));
export const useDeleteEmployee = () => useWrite((id) => del(`/employees/${id}`));

export const useShifts = (filters) => usePagedList('/shifts', filters);
export const useSaveShift = () => useWrite((shift) => save('/shifts', shift));
export const useDeleteShift = () => useWrite((id) => del(`/shifts/${id}`));
