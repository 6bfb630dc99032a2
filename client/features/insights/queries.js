import { usePagedList, useRecord } from '@/api';

export const useCharts = () => useRecord('/insights/charts');
export const useCalendarMonth = (month) => useRecord('/insights/calendar', { month });
export const useCalendarEntries = (date, kind) => usePagedList('/insights/calendar/entries', { date, kind, limit: 20 });
export { refreshAll } from '@/api';
