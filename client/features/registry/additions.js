import { memoize } from '#domain/memoize.js';
import { featureFiles } from './featureFiles';

const DEFAULT_ORDER = 50;

// Call these while drawing, not at import: the files that they load import the features that call them.
const additionsIn = (fileName) =>
  memoize((kind) =>
    featureFiles
      .keys()
      .filter((file) => file.includes(`/${fileName}.`))
      .flatMap((file) =>
        (featureFiles(file)[kind] ?? []).map((it, index) => ({ order: DEFAULT_ORDER, key: file + index, ...it })),
      )
      .sort((a, b) => a.order - b.order),
  );

export const entriesOf = additionsIn('entries');
export const slotsOf = additionsIn('slots');
