import { addDays } from '#domain/dates.js';
import { isAboutWorth, isSurelyAll } from '#domain/exchange.js';
import { memoize } from '#domain/memoize.js';
import { sumOf } from '#domain/money.js';
import { candidatesFor, oldestFirst } from './candidates.js';
import { groupedBy } from './lists.js';
import { numberIndex, quoteOf } from './numbers.js';
import { AMOUNT, isKnown, isQuoted, NUMBER, PAYER } from './weights.js';

// Among more invoices than this, some will add up to any amount by chance.
const FEW_INVOICES = 8;
const DAYS_PAID_AHEAD = 3;
const DOUBT = 2;
const FEE = { share: 0.05, units: 50 };
const FEE_WORDS = /\b(fees?|charges?|chgs?|gebue?hr(en)?|spesen|entgelt|frais|comision(es)?|gastos)\b/;

const lastIssueDateFor = memoize((date) => addDays(date, DAYS_PAID_AHEAD));

// Two kinds of evidence have to agree, and the weaker the one, the stronger the other must be.
function isConvincing(fit, { number, payer, isDoubtful, namesakes, saysFee, mayBeFee }) {
  if (fit === 'over' || (fit === 'fee' && !saysFee) || (fit === 'part' && mayBeFee)) return false;
  if (fit !== 'exact') return isQuoted(number) && isKnown(payer);
  if (number >= NUMBER.loose) return true;
  if (isQuoted(number)) return payer >= PAYER.partly || namesakes <= 2;
  if (isDoubtful) return false;
  return isKnown(payer) || (payer >= PAYER.partly && number >= NUMBER.mistyped && namesakes === 1);
}

const numberReason = (weight) => (isQuoted(weight) || weight === NUMBER.weak ? 'number' : weight && 'similarNumber');

// How well the text names each invoice. "2027" names none of its own where it begins "2027-0042".
function quotesIn(text, found) {
  const quotes = found.map((it) => quoteOf(text, it.shapes));
  const isInside = ({ number: own, weight }) =>
    weight > 0 &&
    quotes.some(
      ({ number, weight: outer }) =>
        isQuoted(outer) && outer > weight && number !== own && number.first <= own.first && number.last >= own.last,
    );
  const weights = new Map(found.map((it, at) => [it, isInside(quotes[at]) ? 0 : quotes[at].weight]));
  if (text.numbers.length === 0) return () => 0;
  return (it) => weights.get(it) ?? weights.set(it, quoteOf(text, it.shapes).weight).get(it);
}

function readingsOf(
  chosen,
  { line, size, payers },
  { quote, quoted, ofSize, ofParty, isFeeApart, saysFee, quotesSettled },
) {
  const weights = chosen.map(quote);
  const [most, least, isSeveral] = [Math.max(...weights), Math.min(...weights), chosen.length > 1];
  const number = (most + weights.reduce((sum, it) => sum + it) / weights.length) / 2;
  const [{ partyId, otherCurrency }] = chosen;
  if (chosen.some((it) => it.otherCurrency !== otherCurrency)) return [];
  const { weight: payer, reason } = payers.of(partyId);
  // In another currency no amount is exact: one near the invoices' worth settles them, and only their numbers make it sure.
  const isAtRate = otherCurrency && isAboutWorth(size, sumOf(chosen, 'balance'));
  const due = isAtRate ? size : sumOf(chosen, 'balance');
  const isGuessed = isSeveral && least < NUMBER.weak;
  const isEarly = chosen.some((it) => !isQuoted(quote(it)) && it.issueDate > lastIssueDateFor(line.date));
  const isChance = isGuessed && ofParty.get(partyId).length > Math.max(chosen.length, FEW_INVOICES);
  const mayBeFee = isFeeApart(due) && (isQuoted(number) || isKnown(payer));
  const facts = { number, payer, isDoubtful: isEarly || isChance, namesakes: ofSize.length, saysFee, mayBeFee };
  const leavesOut = quoted.some((it) => it.partyId === partyId && !chosen.includes(it));
  const isAllOfIt = isAtRate && isSurelyAll(size, sumOf(chosen, 'balance'));
  const isClear = !leavesOut && (otherCurrency ? isAllOfIt && isQuoted(least) : isQuoted(least) || !quotesSettled);
  const plainFit = due === size ? 'exact' : due < size ? 'over' : 'part';
  // A sum that accounts for every number in the text outweighs another that happens to fit.
  const bonus = isGuessed ? -DOUBT : isSeveral && isQuoted(least) && due === size ? DOUBT : 0;
  return (mayBeFee ? ['fee', plainFit] : [plainFit]).map((fit) => ({
    kind: 'invoices',
    partyId,
    fit,
    documentIds: chosen.map(({ id }) => id),
    fee: fit === 'fee' ? Math.abs(due - size) : undefined,
    rest: fit === 'over' || fit === 'part' ? size - due : undefined,
    score: number + payer + AMOUNT[fit] + bonus - (isEarly ? DOUBT : 0),
    reasons: [numberReason(most), reason, isAtRate ? 'rate' : fit === 'exact' && isSeveral ? 'sum' : fit],
    isQuoted: isQuoted(least),
    isConvincing: isClear && (fit === 'exact' || !isSeveral) && isConvincing(fit, facts),
    claims: chosen.map(({ id, balance }) => ({
      id,
      room: balance,
      amount: fit === 'part' ? Math.min(size, balance) : balance,
    })),
  }));
}

// Answers a function from what is known of a line to the ways in which it may pay these invoices.
export async function invoiceReader(invoices, { unit }) {
  invoices.sort(oldestFirst);
  const quotedIn = await numberIndex(invoices);
  const [ofParty, ofBalance] = ['partyId', 'balance'].map((key) => groupedBy(invoices, (it) => it[key]));

  return (known) => {
    const { line, size, words, text, settled } = known;
    const found = [...quotedIn(text)];
    const quote = quotesIn(text, found);
    // A bank takes its fee off money that comes in, and adds it to money that goes out.
    function isFeeApart(due) {
      const fee = line.amount > 0 ? due - size : size - due;
      return fee > 0 && fee <= Math.min(due * FEE.share, FEE.units * unit);
    }
    const search = {
      quote,
      ofParty,
      isFeeApart,
      quoted: found.filter((it) => isQuoted(quote(it))).sort(oldestFirst),
      ofSize: ofBalance.get(size) ?? [],
      saysFee: FEE_WORDS.test(words),
      // It may be a second payment of an invoice that is closed.
      quotesSettled: settled.some((it) => isQuoted(quoteOf(text, it.shapes).weight)),
    };
    return candidatesFor(known, search).flatMap((chosen) => readingsOf(chosen, known, search));
  };
}
