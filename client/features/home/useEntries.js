import { useCan, useMe } from '@/store';
import { entryFiles } from './entryFiles';

const DEFAULT_ORDER = 50;
const found = new Map();

export function entriesOf(kind) {
  if (!found.has(kind)) {
    const inFile = (file) =>
      (entryFiles(file)[kind] ?? []).map((entry, index) => ({ order: DEFAULT_ORDER, key: file + index, ...entry }));
    found.set(
      kind,
      entryFiles
        .keys()
        .flatMap(inFile)
        .sort((a, b) => a.order - b.order),
    );
  }
  return found.get(kind);
}

// The entries of one kind that this user may see.
export function useEntries(kind) {
  const [can, me] = [useCan(), useMe()];
  return entriesOf(kind).filter(({ area, action, show }) => (!area || can(area, action)) && (!show || show(can, me)));
}
