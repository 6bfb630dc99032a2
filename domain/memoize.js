const MOST_REMEMBERED = 500;

// Intl formatters cost far more to build than to use.
export function memoize(build) {
  const built = new Map();
  return (...args) => {
    const key = args.join('|');
    if (!built.has(key)) {
      if (built.size >= MOST_REMEMBERED) built.clear();
      built.set(key, build(...args));
    }
    return built.get(key);
  };
}
