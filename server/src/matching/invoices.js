import { sumOf } from '#domain/money.js';
import { dayNumberOf, groupedBy } from './lists.js';
import { numberIndex, quoteOf } from './numbers.js';
import { AMOUNT, isKnown, isQuoted, NUMBER, PAYER } from './weights.js';

const MOST_COMBINED = 12;
// Among more invoices than this, some will add up to any amount by chance.
const FEW_INVOICES = 8;
const DAYS_PAID_AHEAD = 3;
const FEE = { share: 0.05, units: 50 };
const FEE_WORDS = /\b(fees?|charges?|chgs?|gebuhr(en)?|gebuehr(en)?|spesen|entgelt|frais|comision(es)?|gastos)\b/;

const oldestFirst = (a, b) => (a.issueDate + a.id < b.issueDate + b.id ? -1 : 1);

// The sets of two or more that add up to the amount. A few are enough to know that it is ambiguous.
function combinations(invoices, amount) {
  const found = [];
  function extend(chosen, from, left, available) {
    if (left === 0 && chosen.length > 1) found.push(chosen);
    for (let at = from; at < invoices.length && left > 0 && left <= available && found.length < 4; at += 1) {
      const { balance } = invoices[at];
      available -= balance;
      if (balance <= left) extend([...chosen, invoices[at]], at + 1, left - balance, available);
    }
  }
  extend([], 0, amount, sumOf(invoices, 'balance'));
  return found;
}

function oldestThatAddUp(invoices, amount) {
  let sum = 0;
  const count = invoices.findIndex(({ balance }) => (sum += balance) >= amount) + 1;
  return sum === amount && count > 1 ? [invoices.slice(0, count)] : [];
}

function fitsOf(due, size, unit) {
  if (due <= size) return [due === size ? 'exact' : 'over'];
  return due - size <= Math.min(due * FEE.share, FEE.units * unit) ? ['fee', 'part'] : ['part'];
}

// Two kinds of evidence have to agree, and the weaker the one, the stronger the other must be.
function isConvincing({ fit, number, payer, isEarly, isChance, namesakes, saysFee, mayBeFee }) {
  if (fit === 'over' || (fit === 'fee' && !saysFee) || (fit === 'part' && mayBeFee)) return false;
  if (fit !== 'exact') return isQuoted(number) && isKnown(payer);
  if (number >= NUMBER.loose) return true;
  if (isQuoted(number)) return payer >= PAYER.partly || namesakes <= 2;
  if (isEarly || isChance) return false;
  return isKnown(payer) || (payer >= PAYER.partly && number >= NUMBER.mistyped && namesakes === 1);
}

const numberReason = (weight) => (isQuoted(weight) || weight === NUMBER.weak ? 'number' : weight && 'similarNumber');

// Answers a function from what is known of a line to the ways in which it may pay these invoices.
export function invoiceReader(all, { unit }) {
  const invoices = all.toSorted(oldestFirst);
  const quotedIn = numberIndex(invoices);
  const [ofParty, ofBalance] = ['partyId', 'balance'].map((key) => groupedBy(invoices, (it) => it[key]));

  return ({ line, size, words, text, payers, settled }) => {
    const quotes = new Map();
    const quote = (invoice) => quotes.get(invoice) ?? quotes.set(invoice, quoteOf(text, invoice.shapes)).get(invoice);
    const found = [...quotedIn(text)];
    // "2027" is no invoice of its own where it begins "2027-0042".
    const spans = found.map(quote).filter(({ weight }) => isQuoted(weight));
    const isInside = ({ number: own, weight }) =>
      spans.some(
        (it) => it.weight > weight && it.number !== own && it.number.first <= own.first && it.number.last >= own.last,
      );
    for (const invoice of found)
      if (quote(invoice).weight && isInside(quote(invoice))) quotes.set(invoice, { weight: 0 });
    const quoted = found.filter((it) => isQuoted(quote(it).weight)).sort(oldestFirst);
    const ofSize = ofBalance.get(size) ?? [];
    // It may be a second payment of an invoice that is closed.
    const quotesSettled = settled.some((it) => isQuoted(quoteOf(text, it.shapes).weight));

    function readingsOf(chosen) {
      const weights = chosen.map((it) => quote(it).weight);
      const number = (Math.max(...weights) + weights.reduce((sum, it) => sum + it) / weights.length) / 2;
      const [{ partyId }] = chosen;
      const { weight: payer, reason } = payers.of(partyId);
      const due = sumOf(chosen, 'balance');
      const isGuessed = chosen.length > 1 && weights.some((it) => it < NUMBER.weak);
      const isEarly = chosen.some(
        (it, at) => !isQuoted(weights[at]) && dayNumberOf(it.issueDate) > dayNumberOf(line.date) + DAYS_PAID_AHEAD,
      );
      const others = ofParty.get(partyId).length - chosen.length;
      const leavesOut = quoted.some((it) => it.partyId === partyId && !chosen.includes(it));
      const fits = fitsOf(due, size, unit).filter((fit) => fit !== 'fee' || isQuoted(number) || isKnown(payer));
      const facts = { number, payer, isEarly, namesakes: ofSize.length, saysFee: FEE_WORDS.test(words) };
      Object.assign(facts, {
        mayBeFee: fits.includes('fee'),
        isChance: isGuessed && others > 0 && others + chosen.length > FEW_INVOICES,
      });
      const isClear = !leavesOut && !(quotesSettled && !isQuoted(Math.min(...weights)));
      return fits.map((fit) => ({
        kind: 'invoices',
        ...{ partyId, fit, documentIds: chosen.map(({ id }) => id), fee: fit === 'fee' ? due - size : undefined },
        rest: fit === 'over' || fit === 'part' ? size - due : undefined,
        score: number + payer + AMOUNT[fit] - (isGuessed ? 2 : 0) - (isEarly ? 2 : 0),
        reasons: [numberReason(Math.max(...weights)), reason, fit === 'exact' && chosen.length > 1 ? 'sum' : fit],
        isQuoted: isQuoted(Math.min(...weights)),
        isConvincing: isClear && (fit === 'exact' || chosen.length === 1) && isConvincing({ ...facts, fit }),
        claims: chosen.map(({ id, balance }) => ({
          id,
          room: balance,
          amount: fit === 'part' ? Math.min(size, balance) : balance,
        })),
      }));
    }

    const ofPayers = payers.knownIds.flatMap((id) => ofParty.get(id) ?? []);
    const sets = [...new Set([...found, ...ofPayers, ...ofSize])]
      .filter((it) => it.balance === size || isQuoted(quote(it).weight) || isKnown(payers.of(it.partyId).weight))
      .map((it) => [it]);
    for (const partyId of new Set([...payers.knownIds, ...quoted.map((it) => it.partyId)])) {
      const own = ofParty.get(partyId) ?? [];
      const likeliest = own.toSorted((a, b) => quote(b).weight - quote(a).weight).slice(0, MOST_COMBINED);
      sets.push(
        quoted.filter((it) => it.partyId === partyId),
        ...combinations(likeliest, size),
        ...oldestThatAddUp(own, size),
      );
    }
    // A parent company may pay for several clients at once.
    if (sumOf(quoted, 'balance') === size) sets.push(quoted);
    const distinct = new Map(
      sets.map((set) => set.toSorted(oldestFirst)).map((set) => [set.map(({ id }) => id).join(), set]),
    );
    distinct.delete('');
    // Each of them must get something.
    const isReached = (set) => sumOf(set, 'balance') - set.at(-1).balance < size;
    return [...distinct.values()].filter(isReached).flatMap(readingsOf);
  };
}
