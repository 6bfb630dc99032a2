import { failuresIn, idsOfReturned } from '#server/formats/mail/bounce.js';
import { markBounced } from '../notifications/index.js';
import { countOnce } from './counting.js';
import { sentMailAmong } from './placing.js';

const MOST_BYTES = 64_000;

export const isBounce = ({ status, failedRecipients }) => Boolean(status || failedRecipients);

export async function takeBounce(ctx, message) {
  const { status, returned, failedRecipients, references, read } = message;
  const textOf = async (part) => String(await read(part, MOST_BYTES));
  const failures = status
    ? failuresIn(await textOf(status))
    : failedRecipients.split(',').map((address) => ({ address: address.trim().toLowerCase(), reason: '' }));
  const messageIds = [...(returned ? idsOfReturned(await textOf(returned)) : []), ...references.slice(0, 1)];
  if (failures.length === 0 || !(await sentMailAmong(ctx, messageIds))) return;
  await countOnce(ctx, message, async (tx) => markBounced(tx, await sentMailAmong(tx, messageIds), failures));
}
