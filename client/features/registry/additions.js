import { memoize } from '#domain/memoize.js';
import { entryFiles } from './entryFiles';

const DEFAULT_ORDER = 50;

// Call these while drawing, not at import: the files that they load import the features that call them.
export const additionsIn = (files) =>
  memoize((kind) =>
    files
      .keys()
      .flatMap((file) =>
        (files(file)[kind] ?? []).map((it, index) => ({ order: DEFAULT_ORDER, key: file + index, ...it })),
      )
      .sort((a, b) => a.order - b.order),
  );

export const entriesOf = additionsIn(entryFiles);
