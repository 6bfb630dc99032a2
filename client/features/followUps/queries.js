import { patch, usePagedList, useWrite } from '@/api';

export const useFollowUps = (filters) => usePagedList('/follow-ups', filters);
export const useChangeFollowUp = () => useWrite((id, changes) => patch(`/follow-ups/${id}`, changes));
