// A feature says in its own files what it adds elsewhere: `entries` to Home, More and the background, and `slots` to
// a client's or a document's screens. They are found by the bundler, so the screens import none of those features.
export const entryFiles = require.context('..', true, /^\.\/[^/]+\/entries\.jsx?$/);
