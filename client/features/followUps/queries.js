import { patch, usePagedList, useWrite } from '@/api';

export const useFollowUps = (filters, options) => usePagedList('/follow-ups', filters, options);
export const useChangeFollowUp = () => useWrite((id, changes) => patch(`/follow-ups/${id}`, changes));
