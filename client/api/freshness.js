import { hashKey } from '@tanstack/react-query';
import { queryClient, refreshAll } from './queryClient';

// The server marks each read with what it depends on, and each write with what it touched. A query without an entry
// here, such as one restored from the device, may depend on anything.
const dependencies = new WeakMap();

export const marksIn = (header) => header?.split(' ');

// A later page adds to what the earlier ones depend on.
export function noteDependencies(queryKey, marks, { isLaterPage }) {
  const query = queryClient.getQueryCache().get(hashKey(queryKey));
  if (!query) return;
  const earlier = isLaterPage ? dependencies.get(query) : [];
  if (marks && earlier) dependencies.set(query, [...new Set([...earlier, ...marks])]);
  else dependencies.delete(query);
}

// Reads again whatever these marks may have changed. With none, that is everything.
export function refreshTouched(touched) {
  if (!touched) return refreshAll();
  const mayHaveChanged = (query) => {
    const marks = dependencies.get(query);
    // An answer that is on its way may be older than the write, and may depend on more than the last one did.
    const isSettled = query.state.status === 'success' && query.state.fetchStatus === 'idle';
    return !marks || !isSettled || marks.some((mark) => touched.includes(mark));
  };
  return queryClient.invalidateQueries({ predicate: mayHaveChanged });
}
