import { createHash } from 'node:crypto';
import { oneLine } from '#domain/templates.js';
import { failsAuthentication } from './authentication.js';

const MOST_REFERENCES = 50;
const MOST_RECIPIENTS = 20;
const ROBOT = /^(mailer-daemon|postmaster|(do)?[-_.]?not?[-_.]?reply([-+_.].*)?)@/;
const ROBOT_HEADERS = ['list-id', 'list-unsubscribe', 'x-autoreply', 'x-autorespond'];

// Cut to `most`, and without what a database refuses.
export const storable = (text, most) => text.replaceAll('\0', '').slice(0, most).toWellFormed();

export const lineOf = (text, most = 200) => storable(oneLine(text ?? ''), most).trim();

export const messageIdsIn = (text) => text?.match(/(?<=<)[!-;=?-~]{1,250}(?=>)/g) ?? [];

const peopleIn = (list) =>
  list
    .flatMap((it) => it?.group ?? it ?? [])
    .filter(({ address }) => address)
    .map(({ name, address }) => ({ name: lineOf(name), address: lineOf(address, 254).toLowerCase() }));

// What a message's headers say. Null if they cannot be read, or name no sender.
export async function readHeading(bytes) {
  const { default: PostalMime } = await import('postal-mime');
  const mail = await PostalMime.parse(bytes).catch(() => null);
  const [from] = peopleIn([mail?.from]);
  if (!from) return null;
  const header = (name) => mail.headers.find(({ key }) => key === name)?.value;
  const [messageId = ''] = messageIdsIn(mail.messageId);
  // The sender is part of it, so that nobody can use up the id of another's mail.
  const identity = [from.address, messageId, mail.date, mail.subject, !messageId && header('received')];
  return {
    from,
    to: peopleIn([...(mail.to ?? []), ...(mail.cc ?? [])]).slice(0, MOST_RECIPIENTS),
    subject: lineOf(mail.subject),
    writtenAt: Date.parse(mail.date),
    messageId,
    // The nearest first.
    references: [...messageIdsIn(mail.inReplyTo), ...messageIdsIn(mail.references).reverse()].slice(0, MOST_REFERENCES),
    digest: createHash('sha256').update(JSON.stringify(identity)).digest('base64url'),
    failedRecipients: header('x-failed-recipients'),
    isForged: failsAuthentication(
      mail.headers.filter(({ key }) => key === 'authentication-results').map((it) => it.value),
    ),
    isAutomatic:
      !/^no\b/i.test(header('auto-submitted') ?? 'no') ||
      /^(bulk|list|junk|auto_reply)/i.test(header('precedence') ?? '') ||
      header('return-path') === '<>' ||
      ROBOT_HEADERS.some((name) => header(name) !== undefined) ||
      ROBOT.test(from.address),
  };
}
