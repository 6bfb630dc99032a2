import { exists } from '#server/db/queries.js';

export const isCounted = (ctx, { digest }) => exists(ctx.db.selectFrom('countedMails').where('digest', '=', digest));

// Runs `work(tx)` unless this message has had its effect, whichever server or folder brought it.
export const countOnce = (ctx, message, work) =>
  ctx.transact(async (tx) => {
    if (await isCounted(tx, message)) return;
    await tx.db.insert('countedMails', { digest: message.digest, at: tx.now });
    await work(tx);
  });
