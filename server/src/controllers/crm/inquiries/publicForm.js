import { addSeconds } from '#domain/dates.js';
import { publicInquirySchema } from '#domain/schemas/inquiries.js';
import { checkInput } from '#domain/validation.js';
import { exists, filtered } from '#server/db/queries.js';
import { inquiryFormPage, thanksPage } from '#server/pages/inquiryForm.js';
import { describeRefusal, invalid, Refusal } from '#server/errors.js';
import { formOf } from './formSettings.js';
import { receiveInquiry } from './save.js';

const PER_ADDRESS = { name: 'inquiriesPerAddress', points: 5, seconds: 3600 };
const PER_FORM = { name: 'inquiriesPerForm', points: 300, seconds: 86_400 };
const REPEAT_SECONDS = 600;

export const showPublicForm = async (ctx, { sent }) =>
  sent ? thanksPage(ctx) : inquiryFormPage(ctx, await formOf(ctx));

// A second press of the button sends the same words again.
function isRepeat(ctx, { senderEmail, subject, body }) {
  const recent = ctx.db.selectFrom('inquiries').where('createdAt', '>=', addSeconds(ctx.now, -REPEAT_SECONDS));
  return exists(filtered(recent, { senderEmail, subject, body }));
}

async function takeIn(ctx, typed) {
  const { value, problems } = checkInput(publicInquirySchema, { ...typed, body: typed.body?.replaceAll('\r\n', '\n') });
  if (problems) throw invalid(problems);
  await ctx.limit(PER_ADDRESS, ctx.request.ip);
  await ctx.limit(PER_FORM, ctx.workspace.id);
  await ctx.transact(async (tx) => {
    if (!(await isRepeat(tx, value))) await receiveInquiry(tx, { ...value, source: 'form', language: ctx.language });
  });
}

// People never see the `trap` field, so whatever fills it in is thanked and ignored.
// Nothing is mailed to the typed address: the form could otherwise be used to pester a stranger.
export async function submitPublicForm(ctx, { token, trap, ...typed }) {
  try {
    if (!trap) await takeIn(ctx, typed);
    return { redirect: `/p/ask/${token}?sent=true` };
  } catch (refusal) {
    if (!(refusal instanceof Refusal)) throw refusal;
    const { error } = describeRefusal(refusal, ctx.t);
    return inquiryFormPage(ctx, await formOf(ctx), { typed, error, status: refusal.status });
  }
}
