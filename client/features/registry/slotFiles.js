// Apart from the entries, which are in a browser's first download.
export const slotFiles = require.context('..', true, /^\.\/[^/]+\/slots\.jsx?$/);
