import { useRef, useState } from 'react';
import { randomId } from '@/platform/ids';
import { useConnection } from '@/store/connection';
import { showError, toast } from '@/store/toasts';
import { ApiError } from './errors';
import { marksIn, refreshTouched } from './freshness';
import { respond } from './http';
import { refreshAll } from './queryClient';
import { currentSubmission } from './submission';
import { waitAtMost } from './waitAtMost';

const DOUBLE_TAP = 600;
const WAIT_FOR_FRESH_DATA = 500;

// For a write that may handle 100,000 rows, which takes a small server many minutes.
export const LONG_WORK = { timeout: 60 * 60_000 };

const call = (method) => (url, data, config) => ({ method, url, data, ...config });
export const [post, patch, put, del] = ['post', 'patch', 'put', 'delete'].map(call);

// A PATCH of the record that has an `id`, and a POST of one that has none.
export const save = (url, { id, ...data }) => (id ? patch(`${url}/${id}`, data) : post(url, data));

export const mayHaveRun = ({ status, code }) =>
  (!status || status >= 500) && code !== 'offline' && code !== 'maintenance';

async function perform(config, key, { refresh = true, warn = true, onSuccess }) {
  if (!useConnection.getState().online) throw new ApiError({ code: 'offline' });
  const { data: answer, headers } = await respond({
    ...config,
    headers: { 'Idempotency-Key': key, ...config.headers },
  });
  if (warn) answer?.warnings?.forEach(({ message }) => toast(message, 'waiting'));
  await onSuccess?.(answer);
  const refreshed = refresh && refreshTouched(marksIn(headers.touched));
  // A deleted record's screen should close before it is read again.
  if (config.method !== 'delete') await waitAtMost(WAIT_FOR_FRESH_DATA, refreshed);
  return answer;
}

// `describe` turns the arguments of `run` into post(…), patch(…), put(…) or del(…).
export function useWrite(describe, options = {}) {
  const [running, setRunning] = useState(0);
  const latest = useRef(new Map());

  function run(...input) {
    const config = describe(...input);
    const payload = JSON.stringify(config);
    const target = `${config.method} ${config.url}`;
    // A run over many rows keeps each row's own attempt, as it goes on past one whose answer was lost.
    const slot = options.ofMany ? target : '';
    const last = latest.current.get(slot);
    const repeated = last?.payload === payload ? last : null;
    if (repeated && Date.now() < repeated.sharedUntil) return repeated.result;

    // After a lost answer the same key goes out again, so the server does the work once.
    const form = options.quiet ? null : currentSubmission();
    const earlierKey = form?.keyOf(target) ?? (repeated?.isInDoubt ? repeated.key : undefined);
    const attempt = { payload, key: earlierKey ?? randomId(), sharedUntil: Infinity };
    form?.sending(target, attempt.key);
    const succeed = () => (attempt.sharedUntil = Date.now() + DOUBLE_TAP);
    const fail = (error) => {
      const isInDoubt = error.code !== 'idempotencyKeyReused' && (Boolean(earlierKey) || mayHaveRun(error));
      Object.assign(attempt, { sharedUntil: 0, isInDoubt });
      if (!isInDoubt) form?.refused(target);
      if (isInDoubt || error.status === 409 || error.status === 403) refreshAll();
      // A form gets the first chance to show it, beside its fields.
      if (!options.quiet) setTimeout(() => showError(error));
    };
    latest.current.set(slot, attempt);
    setRunning((count) => count + 1);
    attempt.result = perform(config, attempt.key, options);
    attempt.result.then(succeed, fail).finally(() => setRunning((count) => count - 1));
    return attempt.result;
  }

  return { run, busy: running > 0 };
}
