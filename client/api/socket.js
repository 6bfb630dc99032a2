import { useEffect, useEffectEvent } from 'react';
import { io } from 'socket.io-client';
import { i18n } from '@/config/i18n';
import { installedVersion } from '@/platform/device';
import { serverUrl } from '@/platform/serverAddress';
import { useOnline } from '@/store/connection';
import { ApiError } from './errors';
import { refreshTouched } from './freshness';
import { noticeSettings, reactions, shownWorkspaceId } from './http';
import { queryClient } from './queryClient';
import { tokens } from './tokens';

const GATHER_CHANGES_FOR = 300;
const LONGEST_BACKOFF = 30_000;

const OPTIONS = {
  path: '/api/socket',
  transports: ['websocket'],
  autoConnect: false,
  reconnectionDelayMax: LONGEST_BACKOFF,
  auth: (answer) =>
    answer({
      token: tokens.get()?.accessToken,
      workspaceId: shownWorkspaceId(),
      language: i18n.language,
      appVersion: installedVersion(),
    }),
};

export let socket = io(serverUrl(), OPTIONS);

// For another server. Nobody is signed in then, so nothing listens to the old one.
export function moveSocket() {
  socket.disconnect();
  socket = io(serverUrl(), OPTIONS);
}

export function useSocketEvent(event, handler) {
  const onEvent = useEffectEvent(handler);
  useEffect(() => {
    const listener = (...payload) => onEvent(...payload);
    socket.on(event, listener);
    return () => void socket.off(event, listener);
  }, [event]);
}

// Answers the server's acknowledgement. One of the form { error } is thrown.
export async function emitWithAck(event, payload) {
  const sent = socket.timeout(10_000).emitWithAck(event, payload);
  const answer = await sent.catch(() => ({ error: { code: 'noAnswer' } }));
  if (!answer?.error) return answer;
  noticeSettings(answer.error);
  throw new ApiError({ ...answer.error, status: answer.status });
}

function stayConnected() {
  let refusals = 0;
  let hasMissedChanges = false;
  let isStopped = false;
  let gathering, retrying;
  const gathered = [];

  // News that does not say what was touched stands for everything.
  const refreshSoon = (news) => {
    gathered.push(news?.touched);
    gathering ??= setTimeout(() => {
      gathering = null;
      const lists = gathered.splice(0);
      refreshTouched(lists.every(Boolean) ? lists.flat() : undefined);
    }, GATHER_CHANGES_FOR);
  };
  // Reading the user renews an expired token, and ends the session of someone who was removed.
  const reconnect = async () => {
    await queryClient.invalidateQueries({ queryKey: ['session'] });
    if (!isStopped && tokens.get()) socket.connect();
  };
  // socket.io retries a lost connection by itself, but not one that the server refused or closed.
  const recover = () => {
    hasMissedChanges = true;
    if (socket.active) return reactions.noAnswer();
    retrying = setTimeout(reconnect, Math.min(250 * 2 ** refusals++, LONGEST_BACKOFF));
  };
  const catchUp = () => {
    refusals = 0;
    if (hasMissedChanges) refreshSoon();
  };

  const listeners = Object.entries({
    changed: refreshSoon,
    connect: catchUp,
    connect_error: recover,
    disconnect: recover,
  });
  listeners.forEach(([event, listener]) => socket.on(event, listener));
  socket.connect();
  return () => {
    isStopped = true;
    listeners.forEach(([event, listener]) => socket.off(event, listener));
    [gathering, retrying].forEach(clearTimeout);
    socket.disconnect();
  };
}

export function useLiveUpdates() {
  const online = useOnline();
  useEffect(() => (online ? stayConnected() : undefined), [online]);
}
