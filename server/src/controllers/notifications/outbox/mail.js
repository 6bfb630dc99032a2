import { addSeconds } from '#domain/dates.js';
import { TEMPLATE_EVENTS } from '#domain/templateEvents.js';
import { task } from '#server/pipeline/declare.js';
import { execute } from '#server/pipeline/execute.js';
import { answerIn, isAboutMessage } from '../mailbox/failures.js';
import { canSendMail, mailboxOf, ownersAddress } from '../mailbox/sender.js';
import { notify } from '../notify.js';
import { htmlPartOf } from './htmlPart.js';

// All new workspaces together send no more than this many of them could, however many someone signs up.
const NEW_WORKSPACES_AT_FULL_RATE = 20;

const trouble = (error, problem, more) => Object.assign(error, { problem, ...more });

// Maintenance that begins in the middle of a delivery must not lose its outcome.
const inWorkspace = (services, row, run, options) =>
  execute(services, task('deliver mail', row.details.area, run, { duringMaintenance: true, ...options }), {
    workspaceId: row.workspaceId,
  });

// The last-moment check and the files, both from modules above this one. Null if the mail is no longer wanted.
async function prepare(ctx, row, { attachments, events }) {
  const changes = await (events[row.event]?.check ?? (() => ({})))(ctx, row.details.about, row);
  if (!changes) return null;
  const mail = { subject: row.subject, body: row.body, ...row.details, ...changes };
  const files = [];
  for (const attachment of mail.attachments) {
    const { fileName, body } = await attachments[attachment.kind](ctx, attachment, row);
    files.push({ filename: fileName, content: body });
  }
  const { html, inlineFiles } = await htmlPartOf(ctx, mail);
  files.push(...inlineFiles);
  const mailbox = ctx.workspace && (await mailboxOf(ctx));
  // Without one, an answer would go to the operator.
  const replyTo = mail.replyTo || (ctx.workspace && !mailbox ? await ownersAddress(ctx) : null);
  return { ...mail, html, files, mailbox, replyTo, canLeave: canSendMail(ctx) };
}

async function secondsUntilRoom({ limiter, config }, row) {
  if (!row.details.onProbation || row.attempts > 1) return 0;
  const limit = { name: 'newMail', points: NEW_WORKSPACES_AT_FULL_RATE * config.mailPerDayWhenNew, seconds: 86_400 };
  return limiter.consume(limit, 'all', row.weight).then(
    () => 0,
    (refusal) => refusal.retryAfter ?? Promise.reject(refusal),
  );
}

function transmit({ providers }, row, { senderName, replyTo, subject, body, html, files, mailbox }) {
  const lockedOut = (error) => trouble(error, 'mailboxSignIn', { isFinal: !(error.responseCode < 500) });
  if (mailbox && !mailbox.password) throw lockedOut(new Error('The mailbox’s password cannot be read'));
  const unnamed = (address) => ({ name: '', address });
  const to = row.recipients.map(unnamed);
  const message = { id: row.id, senderName, to, subject, text: body, html, attachments: files };
  // Answers must reach the mailbox that is read.
  const answerTo = mailbox?.imapHost ? null : replyTo;
  return providers.mail
    .send({ ...message, replyTo: answerTo ? unnamed(answerTo) : undefined }, mailbox)
    .catch((error) => {
      // Trying again unasked could put a second copy in the inbox.
      if (error.unconfirmed) throw trouble(error, 'unconfirmed', { isFinal: true });
      // Nor is a wrong password tried again, which gets accounts locked.
      if (mailbox && error.code === 'EAUTH') throw lockedOut(error);
      // Only an answer about the message is final, and fit to show. Other errors describe the operator's network.
      if (!isAboutMessage(error)) throw trouble(error, 'unreachable');
      throw trouble(error, 'refused', { detail: answerIn(error), isFinal: !(error.responseCode < 500) });
    });
}

// Answers the changes to the row, or throws.
export async function attemptMail(services, row, hooks) {
  const wait = await secondsUntilRoom(services, row);
  if (wait) return { attempts: 0, problem: 'dailyLimit', dueAt: addSeconds(services.clock().toISOString(), wait) };

  const preparing = row.workspaceId
    ? inWorkspace(services, row, (ctx) => prepare(ctx, row, hooks), { transaction: false })
    : prepare({ config: services.config }, row, hooks);
  const mail = await preparing.catch((error) => Promise.reject(trouble(error, 'notPrepared')));
  if (!mail) return { status: 'skipped', dueAt: null, problem: null };
  if (!mail.canLeave) throw trouble(new Error('No mail server is set'), 'noMailServer', { isFinal: true });
  const rejected = await transmit(services, row, mail);
  return {
    status: 'sent',
    dueAt: null,
    sentAt: services.clock().toISOString(),
    subject: mail.subject,
    body: '',
    details: { ...row.details, card: undefined, about: mail.about },
    problem: rejected.length ? 'someRefused' : null,
    problemDetail: rejected.join(', '),
  };
}

export function announceFailure(ctx, { userId, details, recipients, subject, problem, problemDetail }) {
  const to = problem === 'someRefused' ? problemDetail : recipients.join(', ');
  const audience = { area: details.area, ...(userId && { userIds: [userId] }) };
  const event = problem === 'unconfirmed' ? 'mailUnconfirmed' : 'mailFailed';
  return notify(ctx, { event, values: { mail: { to, subject } }, link: details.link, ...audience });
}

export async function finishMail(services, row, outcome, { events }) {
  const isOver = outcome.dueAt === null;
  const changes = isOver && TEMPLATE_EVENTS[row.event].secret ? { ...outcome, subject: '', body: '' } : outcome;
  const save = (db) => db.updateTable('outbox').set(changes).where('id', '=', row.id).execute();
  // No screen shows a mail outside a workspace, and its address must not outlive the account.
  const forget = (db) => db.deleteFrom('outbox').where('id', '=', row.id).execute();
  if (!row.workspaceId) return services.database.transaction('outbox', isOver ? forget : save);

  const finished = { ...row, ...changes };
  await inWorkspace(services, row, async (ctx) => {
    await save(ctx.db);
    if (finished.status === 'sent') await events[row.event]?.sent?.(ctx, finished.details.about, finished);
    if (isOver && finished.problem) await announceFailure(ctx, { ...finished, subject: finished.subject || '…' });
  });
}
