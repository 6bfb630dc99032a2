import { del, post, save, usePagedList, useRecord, useWrite } from '@/api';
import { useMe } from '@/store';

export { openFile } from '@/api';

// Staff and portal users reach the same tickets by different paths.
const usePath = () => (useMe().kind === 'client' ? '/portal/tickets' : '/tickets');

export const useTickets = (filters) => usePagedList(usePath(), filters);
export const useTicket = (id) => useRecord(`${usePath()}/${id}`);
export const useReplies = (id) => usePagedList(`${usePath()}/${id}/replies`, { newestFirst: true });

export function useSaveTicket() {
  const path = usePath();
  return useWrite((ticket) => save(path, ticket));
}

export function useReply(id) {
  const path = usePath();
  return useWrite((reply) => post(`${path}/${id}/replies`, reply));
}

export const useDeleteTicket = () => useWrite((id) => del(`/tickets/${id}`));

export const useCategories = (filters) => usePagedList('/ticket-categories', filters);
export const useSaveCategory = () => useWrite((category) => save('/ticket-categories', category));
export const useDeleteCategory = () => useWrite((id) => del(`/ticket-categories/${id}`));
