import { isModuleOn } from '#domain/permissions.js';
import { publicInquirySchema } from '#domain/schemas/inquiries.js';
import { exists, isText } from '#server/db/queries.js';
import { newId } from '#server/db/scope.js';
import { Refusal } from '#server/errors.js';
import { announceBills, draftBills, mayBeEInvoice } from './bills.js';
import { isBounce, takeBounce } from './bounces.js';
import { filesOf, storeFiles, textOf } from './content.js';
import { countOnce, isCounted } from './counting.js';
import { keepMail } from './keep.js';
import { isFromApp, placeOf } from './placing.js';

const FROM_STRANGERS = { name: 'mailsFromStrangers', points: 300, seconds: 86_400 };

const moduleOf = (area) => (['crm', 'helpdesk'].includes(area) ? area : 'accounting');

const isColleague = (ctx, { address }) =>
  exists(ctx.db.selectFrom('users').where('kind', '=', 'staff').where(isText('email', address)));

const hasRoomForStranger = (ctx) =>
  ctx.limit(FROM_STRANGERS, ctx.workspace.id).then(
    () => true,
    (error) => (error instanceof Refusal ? false : Promise.reject(error)),
  );

async function destinationOf(ctx, mailbox, { from, isAutomatic }, { place, people, isOutgoing }) {
  // A client's newsletter is no part of their log, but their notice of absence explains a silence.
  if (place) return isAutomatic && !place.isAnswer ? null : place;
  const asks = mailbox.makesInquiries && !isOutgoing && !isAutomatic && people.length > 0;
  const canBeAnswered = asks && publicInquirySchema.fields.senderEmail.isValidSync(from.address);
  return canBeAnswered && !(await isColleague(ctx, from)) ? { area: 'crm', person: from, opensInquiry: true } : null;
}

// Decides by the headers, and fetches only what will be kept or may be an e-invoice.
export async function takeIn(ctx, { mailbox, folder, message }) {
  const isOwn = message.from.address === mailbox.address.toLowerCase();
  // Anyone can put the firm's address on a mail to its inbox.
  const isOutgoing = folder.isSent || (isOwn && folder.path !== 'INBOX');
  if (((isOwn || isOutgoing) && isFromApp(message)) || (await isCounted(ctx, message))) return;
  if (isBounce(message)) return takeBounce(ctx, message);
  if (message.isReport || (message.isForged && !folder.isSent)) return;

  const people = (isOutgoing ? message.to : [message.from]).filter(
    ({ address }) => address !== mailbox.address.toLowerCase(),
  );
  const known = await placeOf(ctx, message.references, people);
  if (known?.isSpam) return;
  // A stranger's mail leaves nothing, not even a draft bill, unless the owner has let strangers in.
  if (!known && !mailbox.makesInquiries && (isOwn || !(await isColleague(ctx, message.from)))) return;

  const found = await destinationOf(ctx, mailbox, message, { place: known, people, isOutgoing });
  const place = found && isModuleOn(ctx.workspace, moduleOf(found.area)) ? found : null;
  // An answer about an invoice may carry that invoice.
  const mayBill = !isOutgoing && found?.area !== 'invoices' && isModuleOn(ctx.workspace, 'accounting');
  const wanted = message.files.filter((part) => place || (mayBill && mayBeEInvoice(part)));
  if (!place && wanted.length === 0) return;
  if ((!place || place.opensInquiry) && !(await hasRoomForStranger(ctx))) return;

  const { files, leftOut } = await filesOf(message, wanted);
  const text = place && (await textOf(message));
  ctx.area = 'purchases';
  const bills = mayBill ? await draftBills(ctx, files) : [];
  const isKept = place && !(place.opensInquiry && bills.length > 0);
  if (!isKept && bills.length === 0) return;

  const mail = isKept && { id: newId(), area: place.area, isOutgoing, filesLeftOut: leftOut, ...text };
  if (mail) {
    ctx.area = mail.area;
    await storeFiles(ctx, files, mail);
  }
  await countOnce(ctx, message, async (tx) => {
    if (mail) await keepMail(tx, place, message, mail);
    await announceBills(tx, bills, message);
  });
}
