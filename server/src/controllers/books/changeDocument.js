import { balanceOf, DOCUMENT_TYPES, isIssued, isUnpaid, statusOf } from '#domain/documents.js';
import { figuresOf, isBooked, issuedTotalOf } from '#domain/figures.js';
import { merged } from '#domain/merged.js';
import { searchTextOf } from '#domain/text.js';
import { addToClientTotals, followProposal } from '../crm/index.js';
import { baseFiguresOf, bookedLinesOf, fixLineValues } from './baseFigures.js';
import { demandOpenDay } from './closedPeriods.js';
import { updateItemSales } from './lineTotals.js';
import { updateTaxTotals } from './taxTotals.js';

const SEARCHED = ['number', 'partyName', 'orderReference', 'supplierNumber'];

export const documentSearchText = (document) => searchTextOf(...SEARCHED.map((name) => document[name]));

const PARTY_TOTALS = { revenue: 'revenue', unpaid: 'balance', payable: 'payable' };

async function addToStoredTotals(ctx, before, after) {
  const total = issuedTotalOf(after) - issuedTotalOf(before);
  if (total) await ctx.db.accumulate('issuedTotals', { type: after.type }, { total });
  const [old, now] = [figuresOf(before), figuresOf(after)];
  const [ofDay, ofParty] = [{}, {}];
  for (const name in now) {
    if (now[name] === old[name]) continue;
    ofDay[name] = now[name] - old[name];
    if (PARTY_TOTALS[name]) ofParty[PARTY_TOTALS[name]] = ofDay[name];
  }
  if (Object.keys(ofDay).length) await ctx.db.accumulate('dailyTotals', { date: after.issueDate }, ofDay);
  if (Object.keys(ofParty).length) await addToClientTotals(ctx, after.partyId, ofParty);
}

// Settling a document changes none of these: that is dated by its ledger entry.
const DATED_FIGURES = ['issueDate', 'subtotal', 'taxTotal', 'total'];

async function demandOpenDays(ctx, before, after) {
  const isSame = isIssued(before) === isIssued(after) && DATED_FIGURES.every((name) => before[name] === after[name]);
  if (isSame || before.type === 'proposal') return;
  for (const { issueDate } of [before, after].filter(isIssued)) await demandOpenDay(ctx, issueDate);
}

async function updateLineTotals(ctx, before, after) {
  const sign = (isBooked(after) - isBooked(before)) * DOCUMENT_TYPES[after.type].sign;
  if (!sign) return;
  const lines = await bookedLinesOf(ctx, after.id);
  await updateTaxTotals(ctx, after, lines, sign);
  await updateItemSales(ctx, after, lines, sign);
}

// A draft and a proposal follow their totals and their rate. Issuing fixes what any other document is worth.
async function baseFiguresAfter(ctx, before, next, balance) {
  const isFixed = before.status !== 'draft' && before.type !== 'proposal';
  if (isFixed) return balance === 0 && { baseBalance: 0 };
  const figures = baseFiguresOf(ctx, next);
  if (isBooked(next) && next.currency !== ctx.workspace.currency)
    figures.baseTaxExpense = await fixLineValues(ctx, next);
  return { ...figures, baseBalance: balance && figures.baseTotal };
}

// The one function that changes a saved document. Its balance, its status and every stored total follow from here.
// Only a draft, which counts toward nothing, may change its party or its issue date.
export async function changeDocument(ctx, before, changes, { settledOn = ctx.today } = {}) {
  const next = { ...before, ...changes };
  await demandOpenDays(ctx, before, next);
  const [balance, status] = [balanceOf(next), statusOf(next)];
  const derived = {
    balance,
    ...(await baseFiguresAfter(ctx, before, next, balance)),
    status,
    unpaid: isUnpaid({ type: next.type, balance, status }),
    paidOn: status === 'paid' && !next.writtenOff ? (before.paidOn ?? settledOn) : null,
    // An issued document's also holds its party's present name: see reindex.js.
    searchText: SEARCHED.every((name) => next[name] === before[name]) ? before.searchText : documentSearchText(next),
  };
  // SQLite rewrites every index on a column that is set, even to the value that it had.
  const moved = Object.entries(derived).filter(([name, value]) => value !== next[name]);
  const after = await ctx.db.update('documents', before, merged(changes, Object.fromEntries(moved)));
  await addToStoredTotals(ctx, before, after);
  await updateLineTotals(ctx, before, after);
  const hasMoved = after.status !== before.status || after.balance !== before.balance;
  if (hasMoved) await ctx.publish('document.standingChanged', after, { before });
  if (after.type === 'proposal' && after.status !== before.status) await followProposal(ctx, before, after);
  return after;
}
