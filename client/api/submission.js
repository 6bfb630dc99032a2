import { request } from './http';

// The form that is being submitted. It keeps the keys of its writes, as a draft outlasts the hook that sends them.
let current = null;

export const currentSubmission = () => current;

// `submission` has keyOf(target), sending(target, key) and refused(target). Answers the function that ends it.
export function beginSubmission(submission) {
  current = submission;
  return () => void (current === submission && (current = null));
}

// What became of writes, each { key, at }, whose answers did not arrive: saved, unsaved or unknown.
export async function outcomeOf(attempts) {
  async function ask({ key, at }) {
    const { state, knownSince } = await request({ url: `/idempotency-keys/${key}` });
    if (state === 'done') return 'saved';
    return state === 'unused' && at > knownSince ? 'unsaved' : 'unknown';
  }
  const outcomes = new Set(await Promise.all(attempts.map((attempt) => ask(attempt).catch(() => 'unknown'))));
  return outcomes.size === 1 ? [...outcomes][0] : 'unknown';
}
