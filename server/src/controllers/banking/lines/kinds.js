import { AREA_OF_SIDE, INVOICE_TYPE_OF_SIDE } from '#domain/documents.js';
import { sumOf } from '#domain/money.js';
import { OTHER_MONEY } from '#domain/otherMoney.js';
import { conflict, invalid } from '#server/errors.js';
import { translator } from '#server/config/translate.js';
import { groupedBy } from '#server/matching/lists.js';
import { providerName, recordReceipt, refundPayment } from '../../payments/index.js';
import { createOtherMoney } from '../otherMoney.js';
import { createBankTransfer } from '../transfers.js';
import { addExchangeDifference, foreignPaymentsIn, receiptFor, withEarlierDifferences } from './otherCurrencies.js';

const firmsWord = ({ workspace }, key, replace = {}) =>
  translator(workspace.defaultLanguage)(`statements:${key}`, { replace });
const documentsOf = (movements) => [...new Set(movements.flatMap(({ documentIds }) => documentIds))];

function demandOneOf(plan, ...names) {
  if (!names.some((name) => plan[name]?.length)) throw invalid({ [names[0]]: 'required' });
}

// With no invoice, all of it is the party's credit. A fee is what the bank kept of money in, or added to money out.
async function invoices(ctx, booking, plan) {
  demandOneOf(plan, 'documentIds', 'partyId');
  const [{ documentIds = [], keepRest }, fee] = [plan, plan.fee ?? 0];
  const side = booking.line.amount > 0 ? 'sales' : 'purchases';
  ctx.demand(AREA_OF_SIDE[side], 'edit');
  let left = side === 'sales' ? booking.line.amount + fee : -booking.line.amount - fee;
  if (left <= 0) throw invalid({ fee: 'tooLarge' });
  const chosen = [];
  for (const id of new Set(documentIds)) chosen.push(await ctx.db.find('documents', id, 'documentIds'));
  if (chosen.some(({ type }) => type !== INVOICE_TYPE_OF_SIDE[side])) throw conflict('statements:otherDirection');
  const payers = chosen.length ? [...groupedBy(chosen, ({ partyId }) => partyId)] : [[plan.partyId, []]];
  const paid = [];
  for (const [at, [partyId, own]] of payers.entries()) {
    const amount = at === payers.length - 1 ? left : Math.min(left, sumOf(own, 'baseBalance'));
    if (left === 0) break;
    left -= amount;
    const sum = await receiptFor(ctx, amount, own, payers.length === 1 ? plan.settles : null);
    const receipt = { ...booking.details, ...sum, partyId, side, keepRest, inAdvance: own.length === 0 };
    const { payments } = await recordReceipt(ctx, { ...receipt, documentIds: own.map(({ id }) => id) });
    booking.made.push({ type: 'payment', id: payments[0].id });
    for (const { id } of payments) await booking.addCash({ paymentId: id });
    paid.push(...payments.flatMap(({ documentId }) => documentId ?? []));
  }
  await booking.addFee(fee, firmsWord(ctx, 'bankFee'));
  return { area: AREA_OF_SIDE[side], documentIds: paid, fee, partyId: payers.length === 1 ? payers[0][0] : null };
}

async function recorded(ctx, booking, plan) {
  demandOneOf(plan, 'movementIds');
  const movements = await booking.findMovements(plan.movementIds, (it) => !it.isLinked && !it.isElsewhere);
  await booking.link(movements);
  const [{ area, type, date, partyId, accountId, categoryId }, another] = movements;
  const isOneArea = movements.every((it) => it.area === area);
  const documentIds = isOneArea ? documentsOf(movements) : [];
  if (another) return { area, documentIds };
  const repeatable = type in OTHER_MONEY ? { kind: 'other', otherKind: type } : undefined;
  return { area, documentIds, partyId, accountId, categoryId, repeatable, recordedAs: type, recordedOn: date };
}

// Payments that sit in an account of the provider's own come over by a transfer, and the fee is taken there.
async function payout(ctx, booking, plan) {
  demandOneOf(plan, 'movementIds');
  const isHeld = (it) => !it.isLinked && it.provider;
  const movements = await withEarlierDifferences(ctx, booking, await booking.findMovements(plan.movementIds, isHeld));
  const { amount, date, bankAccountId } = booking.line;
  const missing = sumOf(movements, 'amount') - amount;
  // With payments in another currency, whatever the fee does not explain is the provider's rate.
  const foreign = await foreignPaymentsIn(ctx, movements);
  const fee = foreign.length ? (plan.fee ?? Math.max(0, missing)) : missing;
  const [holder, another] = new Set(movements.map((it) => (it.isElsewhere && it.bankAccountId) || bankAccountId));
  if (fee < 0 || amount < 0) throw conflict('statements:doesNotAddUp');
  if (another) throw conflict('statements:severalAccounts');
  await booking.link(movements);
  await addExchangeDifference(ctx, booking, foreign, fee - missing, holder);
  const [{ provider }] = movements;
  const feeName = provider === 'card' ? 'cardFee' : 'providerFee';
  await booking.addFee(fee, firmsWord(ctx, feeName, { provider: providerName(ctx, provider) }), holder);
  const isItsTransfer = (it) => it.accountId === holder && it.amount === amount;
  if (holder !== bankAccountId && !(await booking.reuse(isItsTransfer))) {
    ctx.demand('banking', 'create');
    const transfer = { fromAccountId: holder, toAccountId: bankAccountId, amount, date };
    booking.addRecord('transfer', await createBankTransfer(ctx, transfer));
  }
  return { area: 'invoices', documentIds: documentsOf(movements), fee, provider };
}

// The money did come and did go, so it is a refund on the line's own day, which reopens the invoice.
async function returned(ctx, booking, plan) {
  demandOneOf(plan, 'movementIds');
  const isOpposite = (it) => it.mayReturn && it.amount === -booking.line.amount;
  const [{ area, parts, partyId, documentIds }] = await booking.findMovements(plan.movementIds.slice(0, 1), isOpposite);
  ctx.demand(area, 'delete');
  const { reference: _, ...details } = booking.details;
  for (const { paymentId, amount } of parts.toReversed()) {
    const note = firmsWord(ctx, 'returnedByBank');
    const { amount: paid } = await ctx.db.find('payments', paymentId);
    const sum = { amount: paid, baseAmount: Math.abs(amount) };
    const { id } = await refundPayment(ctx, { ...details, ...sum, id: paymentId, note });
    booking.made.push({ type: 'refund', id });
    await booking.addCash({ refundId: id });
  }
  return { area, partyId, documentIds };
}

async function transfer(ctx, booking, plan) {
  demandOneOf(plan, 'accountId');
  const { amount, date, bankAccountId } = booking.line;
  const { accountId } = plan;
  if (accountId === bankAccountId) throw invalid({ accountId: 'sameAccount' });
  ctx.demand('banking', 'create');
  const [fromAccountId, toAccountId] = amount > 0 ? [accountId, bankAccountId] : [bankAccountId, accountId];
  const details = { fromAccountId, toAccountId, amount: Math.abs(amount), date, note: booking.details.reference };
  booking.addRecord('transfer', await createBankTransfer(ctx, details));
  return { area: 'banking', accountId, repeatable: { kind: 'transfer', accountId } };
}

async function expense(ctx, booking, { categoryId, taxRate, taxIds, partyId, description }) {
  const { amount, counterparty, text } = booking.line;
  if (amount > 0) throw conflict('statements:otherDirection');
  const choices = { categoryId, taxRate, taxIds };
  const wording = description || counterparty || text || firmsWord(ctx, 'expense');
  const id = await booking.addExpense({ ...choices, partyId, total: -amount, description: wording });
  return { area: 'purchases', documentIds: [id], partyId, categoryId, repeatable: { kind: 'expense', ...choices } };
}

async function other(ctx, booking, plan) {
  demandOneOf(plan, 'otherKind');
  const [{ otherKind }, { amount, date, bankAccountId }] = [plan, booking.line];
  if (OTHER_MONEY[otherKind] !== Math.sign(amount)) throw conflict('statements:otherDirection');
  ctx.demand('banking', 'create');
  const details = { kind: otherKind, amount: Math.abs(amount), date, bankAccountId, note: booking.details.reference };
  booking.addRecord('other', await createOtherMoney(ctx, details));
  return { area: 'banking', otherKind, repeatable: { kind: 'other', otherKind } };
}

const setAside = () => ({ area: 'banking' });

// Each books one kind of explanation, and answers what to show and remember of it.
export const KINDS = { invoices, recorded, payout, returned, transfer, expense, other, setAside };
