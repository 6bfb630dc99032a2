import { storage } from '@/platform/storage';
import { isWithdrawn, queryClient } from './queryClient';

// In characters. Android allows 6 MB in all and cannot read back a row over 2 MB; a browser allows about 5 MB.
export const SAVED_LIMITS = { total: 1_500_000, entry: 300_000, pages: 4 };

// Raise this when screens come to need a field that saved answers lack. Those are then read from the server again.
const FORMAT = 2;

function savedForm({ queryKey, state: { data, dataUpdatedAt } }) {
  const firstPages = (list) => list.slice(0, SAVED_LIMITS.pages);
  const kept = data?.pageParams ? { pages: firstPages(data.pages), pageParams: firstPages(data.pageParams) } : data;
  return { format: FORMAT, queryKey, data: kept, updatedAt: dataUpdatedAt };
}

// Restores the answers that were saved, one row each, and saves new ones until `stop` is called.
export async function keepQueriesOnDevice(accountPrefix) {
  const prefix = `${accountPrefix}query:`;
  const sizes = new Map(); // Oldest first.

  const rows = await storage.readAll(prefix);
  for (const { name, value, size } of rows.sort((a, b) => a.value.updatedAt - b.value.updatedAt)) {
    // The session is what lets the app open without a connection.
    const isUsable = value.format === FORMAT || value.queryKey[0] === 'session';
    if (isUsable) queryClient.setQueryData(value.queryKey, value.data, { updatedAt: value.updatedAt });
    sizes.set(name, size + name.length);
  }

  const forget = (name) => sizes.delete(name) && storage.remove(prefix + name);

  function save(query) {
    const entry = savedForm(query);
    const size = JSON.stringify(entry).length + query.queryHash.length;
    if (size > SAVED_LIMITS.entry) return forget(query.queryHash);
    sizes.delete(query.queryHash);
    let total = [...sizes.values()].reduce((sum, other) => sum + other, size);
    for (const [name, freed] of sizes) {
      if (total <= SAVED_LIMITS.total) break;
      total -= freed;
      forget(name);
    }
    sizes.set(query.queryHash, size);
    storage.write(prefix + query.queryHash, entry);
  }

  const stop = queryClient.getQueryCache().subscribe(({ query, action }) => {
    if (action?.type === 'success' && query.meta?.save) save(query);
    if (action?.type === 'error' && isWithdrawn(action.error)) forget(query.queryHash);
  });

  const dropSaved = () => [...sizes.keys()].forEach(forget);

  // What is on screen is read again, and saved again if it is still allowed.
  function forgetAll() {
    dropSaved();
    queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
    queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'session' });
  }
  return { stop, dropSaved, forgetAll };
}
