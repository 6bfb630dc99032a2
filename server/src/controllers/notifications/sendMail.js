import { APP_NAME } from '#domain/brand.js';
import { LIMITS } from '#domain/limits.js';
import { oneLine } from '#domain/templates.js';
import { invalid } from '#server/errors.js';
import { canSendMail, demandMailServer } from './mailbox/sender.js';
import { bookAllowance, isOnProbation } from './queue/allowance.js';
import { enqueue } from './queue/enqueue.js';
import { compose } from './templates/wording.js';

export const distinctAddresses = (addresses) => [
  ...new Map(addresses.filter(Boolean).map((address) => [address.toLowerCase(), address])).values(),
];

function recipientsOf(to, optional) {
  const recipients = distinctAddresses([to].flat());
  if (optional) return recipients.slice(0, LIMITS.mailRecipients);
  if (recipients.length === 0) throw invalid({ to: 'mail:noAddress' });
  if (recipients.length <= LIMITS.mailRecipients) return recipients;
  throw invalid({ to: { key: 'tooMany', params: { max: LIMITS.mailRecipients } } });
}

// Queues a mail in the caller's transaction, and answers its outbox row.
//   to           an address, or a list of them
//   event        one of domain/templateEvents.js, whose template `values` fills: { client: { name } }, all as text
//   wording      { subject, body } as a user typed them, in place of the template
//   attachments  [{ kind, ...its input }]: jobs/outbox.js lists the kinds, and makes each file at sending
//   card         what the HTML part shows above the text, in words: { amount: { label, value }; dueDate: the same,
//                action: { label, url }, linkLabel: the name of any link that has a line to itself,
//                payCode: { epc, label, hint } }
//   recordId     the record whose screen shows the delivery state; `link` and `area` let a failure be announced
//   about        anything that the event's hooks in jobs/outbox.js need
//   optional     for a side effect that must never fail its call: with no mail server or address, answers null
export async function sendMail(ctx, mail) {
  const {
    event,
    values,
    attachments = [],
    recordId = null,
    replyTo,
    link,
    area = ctx.area,
    about,
    optional = false,
  } = mail;
  if (!optional) demandMailServer(ctx);
  const recipients = recipientsOf(mail.to, optional);
  if (!canSendMail(ctx) || recipients.length === 0) return null;

  const { workspace } = ctx;
  const language = mail.language ?? workspace?.defaultLanguage ?? ctx.language;
  const { subject, body } = mail.wording ?? (await compose(ctx, { event, language, values }));
  const details = {
    senderName: oneLine(workspace?.name ?? APP_NAME),
    replyTo: replyTo ?? workspace?.email,
    onProbation: Boolean(workspace) && isOnProbation(ctx),
    language,
    card: mail.card,
    attachments,
    link,
    area,
    about,
  };
  const booking = workspace && (await bookAllowance(ctx, recipients.length, { mayWait: optional || !ctx.user }));
  const content = { recipients, subject: oneLine(subject), body, details };
  return enqueue(ctx, { channel: 'mail', event, recordId, ...content, ...booking });
}
