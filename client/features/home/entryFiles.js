// Each feature says in its own entries file what it adds to Home, More and the background.
export const entryFiles = require.context('..', true, /^\.\/[^/]+\/entries\.jsx?$/);
