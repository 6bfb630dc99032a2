import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { del, emitWithAck, post, queryClient, request, save, socket, usePagedList, useRecord, useWrite } from '@/api';
import { useCan } from '@/store';

export { tellAtSessionEnd, useSocketEvent } from '@/api';

const messagesPath = (channelId) => `/channels/${channelId}/messages`;

export const useChannels = (filters) => usePagedList('/channels', filters);
export const useChannel = (id) => useRecord(`/channels/${id}`);
export const useSaveChannel = () => useWrite((channel) => save('/channels', channel));
export const useDeleteChannel = () => useWrite((id) => del(`/channels/${id}`));
export const useLeaveChannel = () => useWrite((id) => post(`/channels/${id}/leave`));
export const useMessages = (channelId) => usePagedList(messagesPath(channelId));
export const useUnreadCount = () => useRecord(useCan()('chat') ? '/unread-messages' : null).data?.count;

export const useIsAppInFront = () => useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());

// Cancelled first, as an answer that is already on its way may be older than what has just happened.
async function readAgain(filters) {
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}

export const refreshChannels = () => ['/channels', '/unread-messages'].forEach((url) => readAgain({ queryKey: [url] }));

export const catchUp = () =>
  readAgain({ predicate: ({ queryKey: [url] }) => /^\/(channels|unread-messages)/.test(url) });

// A failure only leaves the count too high until the next message.
export const markRead = (channelId, seq) =>
  request({ method: 'post', url: `/channels/${channelId}/read`, data: { seq } }).then(refreshChannels, () => {});

export const keyOf = ({ authorId, sendId }) => `${authorId} ${sendId}`;

// Shows a message at once. If its number does not follow on, some were missed, and the history is read again.
export function addToHistory(message) {
  const queryKey = [messagesPath(message.channelId), {}, 'list'];
  const { data, fetchStatus } = queryClient.getQueryState(queryKey) ?? {};
  const [newest, ...older] = data?.pages ?? [];
  if (newest?.items.some((shown) => keyOf(shown) === keyOf(message))) return;
  if (newest) {
    queryClient.setQueryData(queryKey, {
      ...data,
      pages: [{ ...newest, items: [message, ...newest.items] }, ...older],
    });
  }
  const leavesGap = message.seq && message.seq !== (newest?.items[0]?.seq ?? 0) + 1;
  if (!newest || leavesGap || fetchStatus === 'fetching') readAgain({ queryKey });
}

export const isConnected = () => socket.connected;
export const transmit = ({ channelId, text, sendId }) => emitWithAck('message.send', { channelId, text, sendId });
export const tellTyping = (channelId) => socket.connected && socket.emit('typing', { channelId });
