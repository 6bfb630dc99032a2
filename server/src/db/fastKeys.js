const samples = new WeakMap();

// V8 turns an object into a slow dictionary when many fields are added to it one by one, unless a living object already
// has those fields in that order. This keeps such a sample for as long as `names` is in use.
export function fastKeys(names) {
  samples.set(names, Object.fromEntries(names.map((name) => [name, null])));
  return names;
}
