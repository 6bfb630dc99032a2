import { usePagedList } from '@/api';

export const useResults = (q, group) => usePagedList(q ? '/search' : null, { q, group });
