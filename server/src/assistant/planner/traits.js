import { is } from './clues.js';

const payIn = (clues) => clues.find('verb.pay verb.collect');
const asksOneRecord = (clues) => clues.has('when rank.newest rank.oldest');

// What a question is like as a whole. A subject's cues name these as "asks.<trait>".
export const TRAITS = {
  denied: (clues) => is(payIn(clues) && clues.negationOf(payIn(clues)), 'not'),
  expected: (clues) =>
    clues.has('future') ||
    (clues.has('soft.ongoing') && !clues.has('tense.past')) ||
    clues.all('period').some((it) => it.isAhead),
  // How much of March's sales has been paid is not what was collected in March.
  partOfSales: (clues) => clues.has('soft.passive') && Boolean(clues.earlier(payIn(clues), 'period')),
  cashOnInvoices(clues) {
    const [pay, noun] = [payIn(clues), clues.find('noun.invoices')];
    return clues.has('ask.sum') && clues.precedes(pay, noun) && clues.after(pay) !== noun && !clues.negationOf(pay);
  },
  ofThen: (clues) =>
    clues.all('period').some((it) => !it.isAhead && !is(clues.before(it), 'from for')) &&
    (clues.has('asOf') || (clues.has('tense.past') && !clues.has('noun.invoices now'))),
  // Who is worst at paying takes the longest, however much they pay.
  howWell: (clues) => clues.has('rank.worst') && clues.has('verb.pay') && !clues.has('unit group'),
  onADay: (clues) => clues.all('period').some(({ value }) => value.unit === 'day'),
  oneInvoice: (clues) => Boolean(clues.find('noun.invoices')?.singular),
  netTax: (clues) => clues.has('verb.owe is.due of.net'),
  // "The tax we paid" may have gone to the tax office or to suppliers.
  taxPaid: (clues) => clues.has('we') && clues.has('verb.pay') && !clues.has('us noun name side.purchases'),
  ageing: (clues) => clues.all('days').some((it) => !it.within && !it.bare && !it.ago),
  onWhat: ({ list }) =>
    is(list.at(-1), 'on') ||
    (is(list[0], 'which') && list[2]?.first === 0 && is(list[2], 'on')) ||
    list.some((it, at) => is(it, 'in on for') && is(list[at + 1], 'which')),
  byUs: (clues) => !clues.has('they us'),
  // "The last thing we sold"
  lastLine: (clues) =>
    clues.has('rank.newest') &&
    clues.has('which') &&
    !clues.has('noun.invoices noun.clients noun.suppliers who ask name.item'),
  // What an item costs today, and not what was sold of it.
  catalogue: (clues) =>
    (clues.has('soft.offered') && clues.has('noun.items') && !clues.has('period rank name per by')) ||
    (clues.has('name.item') && is(clues.list.at(-1), 'for') && !clues.has('ask.average tense.past name.client they')) ||
    (clues.has('name.item') &&
      clues.has('verb.invoice') &&
      !clues.has('tense.past period name.client they ever rank who ask.average ask.count') &&
      clues.has('which')) ||
    (clues.has('rank') && clues.has('of.price') && !clues.has('period tense.past name.item')),
  oneLine: (clues) =>
    clues.has('name.item name.wording') &&
    !clues.has('unit group per') &&
    (asksOneRecord(clues) || (clues.has('of.price') && clues.has('tense.past name.client ask.average'))),
  // "How many lamps were returned" is not a number of credit notes.
  units: (clues) =>
    clues.has('name.item noun.items of.qty') &&
    clues
      .all('noun.returns')
      .some((noun) => !is(clues.before(noun, 'is'), 'ask.count which ask.list rank') && noun !== clues.list[0]),
};

// A figure gives way to its records when the question counts them, ranks them or narrows them by state.
export function asksForRecords(clues, figure, anchor) {
  const hasHead = clues.has('who noun.clients noun.suppliers');
  // "Who paid last" asks for one payment, and not for all that its payer has ever paid.
  const asksWhoWasLast = clues.has('rank.newest rank.oldest') && !clues.has('number');
  const isGrouped = (hasHead && !asksWhoWasLast) || clues.has('unit group per');
  const pays = is(anchor, 'verb.pay');
  return (
    clues.has('of.often soft.times') ||
    clues.all('is').some((clue) => !(clue.tag.slice(3) in figure.states) && !is(clue, 'is.inactive')) ||
    (clues.has('ask.count') && !hasHead) ||
    (pays && clues.has('number') && !clues.has('rank')) ||
    (!isGrouped &&
      (clues.all('rank.biggest rank.smallest rank.best rank.sorted threshold').length > 0 ||
        asksOneRecord(clues) ||
        (clues.has('ask.average') && pays)))
  );
}
