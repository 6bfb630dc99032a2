// The same as { ...first, ...rest }, for the hot calls. On Node 20 a literal that starts with a spread and then adds a
// field makes V8 build a new hidden class each time, at several times the cost. Not for objects with unchecked keys.
export const merged = (...parts) => Object.assign({}, ...parts);
