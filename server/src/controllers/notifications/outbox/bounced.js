import { announceFailure } from './mail.js';

// `failures` are [{ address, reason }], of which only the mail's own recipients count.
export async function markBounced(ctx, mail, failures) {
  const failureOf = (recipient) => failures.find(({ address }) => address === recipient.toLowerCase());
  const earlier = mail.problem === 'someRefused' ? mail.problemDetail.split(', ') : [];
  const fresh = mail.recipients.filter((it) => failureOf(it) && !earlier.includes(it));
  if (fresh.length === 0 || !['sent', 'unconfirmed'].includes(mail.status)) return;
  const missed = [...earlier, ...fresh];
  const changes =
    missed.length < mail.recipients.length
      ? { status: 'sent', problem: 'someRefused', problemDetail: missed.join(', ') }
      : { status: 'failed', problem: 'bounced', problemDetail: failureOf(fresh[0]).reason || fresh.join(', ') };
  const bounced = await ctx.db.update('outbox', mail, changes);
  if (bounced.status === 'failed') await ctx.publish('mail.bounced', bounced);
  await announceFailure(ctx, { ...bounced, subject: bounced.subject || '…' });
}
