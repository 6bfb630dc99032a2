import { del, queryClient, request, usePagedList, useRecord, useWrite } from '@/api';

const MESSAGES = '/assistant/messages';
// The server gives up on its model first, unless the operator has allowed it longer.
const LONGEST_WAIT = 180_000;

export const useMessages = () => usePagedList(MESSAGES);
export const useSuggestions = () => useRecord('/assistant/suggestions');
export const useClearMessages = () => useWrite(() => del(MESSAGES));

// A question changes no record, so only the history is brought up to date.
export async function ask(data, signal) {
  const message = await request({ method: 'post', url: '/assistant', data, signal, timeout: LONGEST_WAIT });
  const queryKey = [MESSAGES, {}, 'list'];
  await queryClient.cancelQueries({ queryKey });
  const { pages: [first, ...rest] = [], pageParams = [null] } = queryClient.getQueryData(queryKey) ?? {};
  const items = [message, ...(first?.items ?? []).filter(({ id }) => id !== message.id)];
  queryClient.setQueryData(queryKey, { pageParams, pages: [{ nextCursor: null, ...first, items }, ...rest] });
  if (!first) queryClient.invalidateQueries({ queryKey });
}
