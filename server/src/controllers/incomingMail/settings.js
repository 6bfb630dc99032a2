import { imapHostBeside } from '#domain/mailProviders.js';
import { conflict, invalid } from '#server/errors.js';
import { demandMailboxOwner, mailboxOf, NOT_READ, showMailbox } from '../notifications/index.js';
import { foldersOf } from './folders.js';

const FIELDS = { signIn: 'password', noFolder: 'folder', notEncrypted: 'imapPort', unreachable: 'imapPort' };

// The saved password goes to a server that it was not saved for only if the caller knows it.
function demandPassword(mailbox, { imapHost }, typed) {
  const isKnown = [mailbox.imapHost, mailbox.smtpHost, imapHostBeside(mailbox.smtpHost)].includes(imapHost);
  if (!mailbox.password) throw invalid({ password: 'incomingMail:otherPassword' });
  if (!typed && !isKnown) throw invalid({ password: 'mailbox:typePassword' });
  if (typed && typed !== mailbox.password) throw invalid({ password: 'incomingMail:otherPassword' });
}

async function presentPositions(ctx, mailbox) {
  async function look(session) {
    const positions = [];
    for (const { path } of await foldersOf(session, mailbox)) positions.push([path, await session.open(path)]);
    return Object.fromEntries(positions);
  }
  return ctx.providers.imap.visit(mailbox, look).catch((error) => {
    const { problem, folders } = error;
    if (!problem) throw error;
    const params = { host: mailbox.imapHost, port: mailbox.imapPort, folders };
    const strings = FIELDS[problem] ? 'incomingMail' : 'mailbox';
    throw invalid({ [FIELDS[problem] ?? 'imapHost']: { key: `${strings}:failure.${problem}`, params } });
  });
}

async function ownMailbox(ctx) {
  const mailbox = await mailboxOf(ctx);
  if (!mailbox) throw conflict('incomingMail:noMailbox');
  demandMailboxOwner(ctx);
  return mailbox;
}

// Saved only if the mailbox opens. What it holds already is never read.
export async function startReading(ctx, { password, ...input }) {
  const settings = { folder: '', makesInquiries: false, ...input };
  const tried = await ownMailbox(ctx);
  demandPassword(tried, settings, password);
  const positions = await presentPositions(ctx, { ...tried, ...settings });
  return ctx.conclude(async (tx) => {
    const before = await tx.db.find('mailboxes', tried.id);
    if (before.sealedSecrets !== tried.sealedSecrets) throw conflict('errors:staleVersion');
    const goesOn = before.imapHost && before.folder === settings.folder;
    const start = goesOn ? {} : { positions, readingSince: tx.now, readAt: tx.now };
    const mailbox = await tx.db.update('mailboxes', before, {
      ...settings,
      ...start,
      readDueAt: tx.now,
      readProblem: null,
    });
    tx.audit('edit', 'mailbox', mailbox, { label: mailbox.address });
    tx.wake('readMail');
    return showMailbox(tx);
  });
}

export async function stopReading(ctx) {
  const mailbox = await ownMailbox(ctx);
  ctx.audit('edit', 'mailbox', await ctx.db.update('mailboxes', mailbox, NOT_READ), { label: mailbox.address });
}
