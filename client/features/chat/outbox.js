import { useSyncExternalStore } from 'react';
import { i18n } from '@/config/i18n';
import { randomId } from '@/platform/ids';
import { accountStorage, showError } from '@/store';
import { addToHistory, isConnected, tellAtSessionEnd, transmit } from './queries';

const STORED_AS = 'chatOutbox';
const RETRY_AFTER = 3000;
const NOTHING = [];
// The server has read the message and will not take it. Anything else may pass.
const REFUSALS = [400, 403, 404, 409];

const listeners = new Set();
let isSending = false;
let retrying;

// Every message waits here, on the device, until the server has acknowledged it.
const waiting = () => accountStorage.get(STORED_AS) ?? NOTHING;

function change(next) {
  accountStorage.set(STORED_AS, next(waiting()));
  listeners.forEach((listener) => listener());
}

function subscribe(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const unsentCount = () => waiting().length;

tellAtSessionEnd(() => unsentCount() && i18n.t('chat:lostWithSession', { count: unsentCount() }));

export const useOutbox = () => useSyncExternalStore(subscribe, waiting);

export const discard = ({ sendId }) => change((all) => all.filter((it) => it.sendId !== sendId));

const setProblem = ({ sendId }, problem) =>
  change((all) => all.map((it) => (it.sendId === sendId ? { ...it, problem } : it)));

// Answers whether the next one may follow.
async function deliver(message) {
  try {
    addToHistory({ ...message, isWaiting: false, ...(await transmit(message)) });
    discard(message);
  } catch (error) {
    if (!REFUSALS.includes(error.status)) return false;
    setProblem(message, error.message);
    showError(error);
  }
  return true;
}

// One at a time, which keeps the order. The server knows a repeat by its `sendId`.
export async function sendWaiting() {
  if (isSending) return;
  isSending = true;
  clearTimeout(retrying);
  const next = () => isConnected() && waiting().find(({ problem }) => !problem);
  while (next()) if (!(await deliver(next()))) break;
  isSending = false;
  if (next()) retrying = setTimeout(sendWaiting, RETRY_AFTER);
}

export function enqueue(message) {
  change((all) => [...all, { ...message, sendId: randomId(), at: new Date().toISOString(), isWaiting: true }]);
  sendWaiting();
}

export function retry(message) {
  setProblem(message, undefined);
  sendWaiting();
}
