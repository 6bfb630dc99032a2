import { TEMPLATE_EVENTS } from '#domain/templateEvents.js';
import { conflict, notFound } from '#server/errors.js';
import { demandMailServer } from '../mailbox/sender.js';
import { bookAllowance } from '../queue/allowance.js';

const MOST_SHOWN = 50;

// The text of a mail that bounced went when it was sent.
const canRetry = (mail) =>
  ['failed', 'unconfirmed'].includes(mail.status) && mail.problem !== 'bounced' && !TEMPLATE_EVENTS[mail.event].secret;

export const presentMail = (mail) => ({
  ...mail,
  to: mail.recipients,
  nextAttemptAt: mail.dueAt,
  canRetry: canRetry(mail),
});

// The latest mails about this record, of those that the caller may see.
export async function mailsAbout(ctx, recordId) {
  const mails = await ctx.db
    .selectFrom('outbox')
    .selectAll()
    .where('recordId', '=', recordId)
    .orderBy('id', 'desc')
    .limit(MOST_SHOWN)
    .execute();
  return mails.filter((mail) => ctx.can(mail.details.area)).map(presentMail);
}

export async function retryMail(ctx, { id }) {
  const mail = await ctx.db.find('outbox', id);
  if (mail.channel !== 'mail') throw notFound();
  ctx.demand(mail.details.area, 'edit');
  if (!canRetry(mail)) throw conflict('mail:notRetryable');
  demandMailServer(ctx);
  // A mail that failed today has already been counted.
  const isBooked = mail.day === ctx.now.slice(0, 10);
  const room = await bookAllowance(ctx, isBooked ? 0 : mail.recipients.length, { mayWait: false });
  const booking = isBooked ? { dueAt: ctx.now } : room;
  const again = { status: 'queued', attempts: 0, problem: null, problemDetail: '', userId: ctx.user.id };
  const queued = await ctx.db.update('outbox', mail, { ...again, ...booking });
  ctx.audit('retry', 'email', queued);
  ctx.wake('outbox');
  return presentMail(queued);
}
