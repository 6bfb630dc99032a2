import { parseAmount } from '#domain/money.js';
import { withChoice } from '#domain/proposals.js';
import { acceptanceSchema, declineSchema } from '#domain/schemas/proposals.js';
import { checkInput } from '#domain/validation.js';
import { conflict, describeRefusal, invalid, Refusal } from '#server/errors.js';
import { linesOf } from '../books/index.js';
import * as payments from '../payments/index.js';
import * as proposals from '../proposals/index.js';
import { payOnline } from './pay.js';
import { renderSharedPage, sharedDocumentOf, sharedPathOf } from './sharedPage.js';

// Without it, a browser keeps the form's own fragment across the redirect and scrolls past the heading.
const TOP = '#top';

// A visitor has no account to be known by, so an answer needs a name.
function answerIn(schema, form) {
  const { value, problems } = checkInput(schema, form);
  if (problems || !value.name) throw invalid(problems ?? { name: 'required' });
  return value;
}

// The pad writes its strokes as JSON. Answers them checked, or null for anything else.
function strokesIn({ signature }) {
  try {
    return checkInput(acceptanceSchema, { signature: JSON.parse(signature || '[]') }).value?.signature ?? null;
  } catch {
    return null;
  }
}

const answering = (ctx, action, { id }, answer) =>
  ctx.transact(async (tx) => action(tx, await tx.db.find('documents', id), answer));

async function accept(ctx, document, form) {
  proposals.demandOpen(ctx, document);
  if (!form.strokes) throw conflict('sharing:unreadableSignature');
  const answer = { lineIds: [], ...answerIn(acceptanceSchema, { ...form, signature: form.strokes }) };
  const { total } = withChoice({ ...document, lines: await linesOf(ctx, document.id) }, answer.lineIds);
  if (total !== form.shownTotal) return renderSharedPage(ctx, document, { form: { ...form, isConfirming: true } });
  const { deposit } = await answering(ctx, proposals.accept, document, answer);
  return { redirect: `${sharedPathOf(ctx, deposit ?? document)}${deposit ? '?accepted=true' : ''}${TOP}` };
}

async function decline(ctx, document, form) {
  await answering(ctx, proposals.decline, document, answerIn(declineSchema, form));
  return { redirect: `${sharedPathOf(ctx, document)}${TOP}` };
}

async function pay(ctx, document, { provider, amount = '' }) {
  const { value, error } = parseAmount(amount, document.currency, ctx.language);
  if (error || value <= 0) throw invalid({ amount: error ?? 'positive' });
  return { redirect: (await payOnline(ctx, document, { provider, amount: value })).url };
}

const INTENTS = { accept, decline, pay };
export const SHARED_INTENTS = Object.keys(INTENTS);

// The page has its own notice for an invoice that is paid, void or being paid.
const SAID_BY_THE_PAGE = ['notPayable', 'alreadyUnderWay'];

// A refusal comes back on the document's own page, with what was typed.
export async function submitSharedForm(ctx, posted) {
  const form = { ...posted, strokes: strokesIn(posted) };
  try {
    return await INTENTS[form.intent](ctx, await sharedDocumentOf(ctx), form);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const { message, fields: errors } = describeRefusal(error, ctx.t).error;
    const isSaid = SAID_BY_THE_PAGE.includes(error.code) || ['amount', 'name', 'reason'].some((name) => errors?.[name]);
    const shown = { ...form, errors, problem: !isSaid && message };
    return renderSharedPage(ctx, await sharedDocumentOf(ctx), { form: shown, status: error.status });
  }
}

// Where a provider sends the payer back. Asking it now spares them a page that still says "due".
export async function returnFromCheckout(ctx, { checkout }) {
  const document = await sharedDocumentOf(ctx);
  await payments.settleOpenCheckouts(ctx, document);
  return { redirect: `${sharedPathOf(ctx, document)}${checkout ? `?${new URLSearchParams({ checkout })}` : ''}` };
}
