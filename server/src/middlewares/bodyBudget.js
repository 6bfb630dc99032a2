import { Refusal } from '../errors.js';

const BYTES_AT_ONCE = 64 * 2 ** 20;
const SMALL_BYTES = 64 * 1024;

// A chunked or compressed body may turn out to be as long as is allowed.
function expectedBytes(headers, limit) {
  if (headers['transfer-encoding'] || headers['content-encoding']) return limit;
  return Math.min(Number(headers['content-length'] ?? 0), limit);
}

// A body is held in memory from its first byte until its answer. This caps how much of that is one sender's.
export function createBodyBudget({ rateLimits }) {
  const held = new Map();
  return async function withinBudget({ sender, headers, limit }, work) {
    const bytes = expectedBytes(headers, limit);
    if (!rateLimits || bytes <= SMALL_BYTES) return work();
    const total = (held.get(sender) ?? 0) + bytes;
    if (total > BYTES_AT_ONCE) throw new Refusal(429, 'errors:tooFast', { retryAfter: 5 });
    held.set(sender, total);
    try {
      return await work();
    } finally {
      held.set(sender, held.get(sender) - bytes);
      if (held.get(sender) === 0) held.delete(sender);
    }
  };
}
