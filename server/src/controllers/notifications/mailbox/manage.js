import { oneLine } from '#domain/templates.js';
import { seal } from '#server/config/sealing.js';
import { newId } from '#server/db/scope.js';
import { forbidden, invalid, notFound } from '#server/errors.js';
import { isOnProbation } from '../queue/allowance.js';
import { answerIn, diagnose } from './failures.js';
import { mailboxOf } from './sender.js';

const present = (ctx, mailbox) => ({
  ...mailbox,
  connected: Boolean(mailbox),
  needsPassword: Boolean(mailbox) && !mailbox.password,
  serverSends: Boolean(ctx.config.smtpUrl),
});

// Whoever chooses the mailbox can read all that the firm sends, invitation codes included.
export function demandMailboxOwner(ctx) {
  if (!ctx.role.isOwner) throw forbidden('mailbox:ownerOnly');
}

async function sendTestMail(ctx, mailbox) {
  if (!mailbox.password) throw invalid({ password: 'mailbox:typePassword' });
  const message = {
    id: newId(),
    senderName: oneLine(ctx.workspace.name),
    to: { name: '', address: mailbox.address },
    subject: ctx.t('mailbox:test.subject'),
    text: ctx.t('mailbox:test.body', { address: mailbox.address }),
  };
  await ctx.providers.mail.send(message, mailbox).catch((error) => {
    const { reason, field } = diagnose(error);
    const params = { host: mailbox.smtpHost, port: mailbox.smtpPort, answer: answerIn(error) };
    throw invalid({ [field]: { key: `mailbox:failure.${reason}`, params } });
  });
}

export const NOT_READ = { imapHost: null, positions: {}, readDueAt: null, readProblem: null };

// A new password takes the reading up again. Another account's must not go to the old one's server.
function readingAfter(before, { smtpHost, username }, now) {
  if (!before?.imapHost) return {};
  return before.smtpHost === smtpHost && before.username === username ? { readDueAt: now } : NOT_READ;
}

const markWorkspace = (ctx, hasMailbox) => ctx.db.updateTable('workspaces').set({ hasMailbox }).execute();

export const showMailbox = async (ctx) => present(ctx, await mailboxOf(ctx));

// Only a mailbox that has sent its test mail is saved.
export async function connectMailbox(ctx, { password: typed, ...input }) {
  demandMailboxOwner(ctx);
  const settings = { ...input, username: input.username || input.address };
  const earlier = await mailboxOf(ctx);
  // The saved password is never offered to another server or account.
  const isSameAccount = ['smtpHost', 'smtpPort', 'username'].every((name) => earlier?.[name] === settings[name]);
  const password = typed || (isSameAccount && earlier.password);
  await sendTestMail(ctx, { ...settings, password });

  return ctx.conclude(async (tx) => {
    const before = await tx.db.selectFrom('mailboxes').selectAll().executeTakeFirst();
    const values = {
      ...settings,
      ...readingAfter(before, settings, tx.now),
      sealedSecrets: seal(tx, { password }),
      testedAt: tx.now,
    };
    const mailbox = await (before ? tx.db.update('mailboxes', before, values) : tx.db.create('mailboxes', values));
    await markWorkspace(tx, true);
    tx.audit(before ? 'edit' : 'create', 'mailbox', mailbox, { label: mailbox.address });
    return present(tx, { ...mailbox, password });
  });
}

export async function disconnectMailbox(ctx) {
  const mailbox = await mailboxOf(ctx);
  if (!mailbox) throw notFound();
  demandMailboxOwner(ctx);
  await ctx.db.remove('mailboxes', mailbox.id);
  await markWorkspace(ctx, false);
  // What waits was counted against the larger allowance of an own mailbox, so it does not pass to the operator's server.
  if (isOnProbation({ ...ctx, workspace: { ...ctx.workspace, hasMailbox: false } })) {
    const waiting = ctx.db.updateTable('outbox').where('channel', '=', 'mail').where('dueAt', 'is not', null);
    await waiting.set({ status: 'failed', problem: 'noMailServer', dueAt: null }).execute();
  }
  ctx.audit('delete', 'mailbox', mailbox, { label: mailbox.address });
}
