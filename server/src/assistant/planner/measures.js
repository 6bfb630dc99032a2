import Big from 'big.js';
import { fromMajorText } from '#domain/money.js';
import { defaultMeasure, TIME_GROUPS } from '../query/plan.js';
import { SUBJECTS } from '../query/subjects/index.js';
import { is, nameOf } from './clues.js';
import { clashes } from './states.js';

// Other words for a measure, in the order in which a subject is asked for them.
const ALSO = {
  gross: ['total'],
  price: ['total'],
  balance: ['amount', 'qty'],
  hours: ['qty'],
  worth: ['value'],
  cost: ['total'],
};

function namesOf(clue, { subject, states }) {
  // A balance includes tax, and has no part before tax.
  if (defaultMeasure(SUBJECTS[subject], states) === 'balance' && is(clue, 'of.gross of.net'))
    return is(clue, 'of.gross') ? ['balance'] : [];
  if (subject === 'items' && is(clue, 'of.hours')) return ['price'];
  // What sales came to is neither their cost nor the price of one.
  const isBought = ['bought', 'expenses'].includes(subject);
  return (SUBJECTS[subject].isFigure && is(clue, isBought ? 'of.balance' : 'of.cost of.price')) ||
    (['sold', 'revenue', 'profit'].includes(subject) && is(clue, 'of.balance'))
    ? []
    : [nameOf(clue), ...(ALSO[nameOf(clue)] ?? [])];
}

function stockMeasure(clues, plan) {
  const isAboutOne = clues.has('name.item');
  const asksHowMany = clues.has('ask.count verb.get') || clues.find('ask.sum')?.isOfHaving;
  if (plan.isStock && clues.take('of.cost')) return 'value';
  if (clues.take('of.worth') || (clues.has('money') && !clues.has('of')))
    return isAboutOne && !plan.isStock && !clues.has('is.inStock name.warehouse') ? 'price' : 'value';
  if (plan.isStock || clues.has('is.inStock rank.most rank.least') || (isAboutOne && asksHowMany)) return 'qty';
  if (isAboutOne && clues.has('ask.sum verb.sell verb.invoice') && !clues.has('name.warehouse')) return 'price';
  return clues.find('threshold')?.isMoney ? 'price' : undefined;
}

// "How long" asks for the measure whose own words the question has: "to accept a quote", "from inquiry to proposal".
export function readDuration(clues, { measures }) {
  const name = Object.keys(measures).find((it) => measures[it].cues && clues.find(measures[it].cues));
  const isAsked =
    clues.has(name === 'daysToPay' ? 'howLong' : 'howLong of.daysToPay') ||
    (clues.has('rank.longest') && clues.has('verb.get'));
  if (!name || !isAsked || clues.has('not no is.open is.pending verb.owe is.due is.unpaid is.overdue rank.newest'))
    return undefined;
  clues.takeAll('howLong of.daysToPay verb.get verb.issue verb.collect until after between');
  // "To accept" also says which answer.
  for (const cue of clues.all(measures[name].cues)) if (!is(cue, 'is.accepted is.declined is.won')) clues.use(cue);
  return name;
}

export function readMeasure(clues, plan, subject) {
  const isStock = 'value' in subject.measures;
  if (isStock && plan.isStock && clues.has('of.cost')) plan.measure = stockMeasure(clues, plan);
  // "What does delivery cost" is a customer's question, and "the cost of delivery" the firm's.
  const cost = isStock && clues.has('soft.orPrice') && clues.find('of.cost');
  if (cost && clues.earlier(cost, 'name.item noun.items') && !is(clues.before(cost), 'by'))
    plan.measure = clues.use(cost) && 'price';
  for (const clue of clues.all('of')) {
    const name = namesOf(clue, plan).find((it) => it in subject.measures);
    if (!name || (isStock && is(clue, 'of.worth')) || (plan.measure ?? name) !== name) continue;
    // An unpaid invoice has no time to pay.
    if (clashes(plan, subject, subject.measures[name].state)) continue;
    plan.measure = name;
    clues.use(clue);
  }
  if (isStock) plan.measure ??= stockMeasure(clues, plan);
  // "Fewer than 5 in stock" includes none at all, and the value of what is in stock is the report's.
  if (clues.has('threshold name.item rank is.lowStock') || plan.measure === 'value')
    plan.states = plan.states.filter((name) => name !== 'inStock');
  if (plan.measure === 'balance' && 'unpaid' in subject.states && plan.states.length === 0) plan.states.push('unpaid');
  const countsUnits = clues.has('ask.count') && !plan.head;
  const sellsMost =
    (plan.groupBy === 'item' || clues.has('name.item')) &&
    clues.has('rank.most rank.least') &&
    is(plan.anchor, 'verb.sell verb.buy') &&
    !clues.has('money ask.sum noun.revenue');
  if ('qty' in subject.measures && (subject.isFigure || subject.isLines) && (countsUnits || sellsMost))
    plan.measure ??= 'qty';
  plan.measure ??= defaultMeasure(subject, plan.states);
  if (plan.measure) clues.takeAll('of.worth');
}

export function readAsk(clues, plan, subject) {
  const [average, count, sum] = ['ask.average', 'ask.count', 'ask.sum'].map((tag) => clues.find(tag));
  const isQuantity =
    subject.measures[plan.measure]?.unit !== 'money' &&
    plan.measure &&
    (subject.isFigure || subject.isLines || !plan.anchor || (plan.subject === 'shifts' && clues.has('of.hours')));
  const countsGroups = Boolean(
    count &&
    (plan.head
      ? clues.after(count, 'is our soft.distinct') === plan.head
      : plan.isCarried && plan.groupBy === 'client' && !plan.anchor),
  );
  // What clients "usually" buy is a breakdown, but what they usually spend is an average.
  const isHabit = plan.groupBy ? !TIME_GROUPS.includes(plan.groupBy) : subject.lists || plan.states.length > 0;
  if (clues.has('soft.usually') && !count && !sum && isHabit) clues.use(average);
  else if (average && (plan.groupBy || (plan.measure && !subject.isFigure))) {
    plan.ask = (clues.takeAll('ask.average'), 'average');
    plan.averageEach = Boolean(plan.groupBy) && !subject.isFigure && !count && Boolean(plan.anchor?.singular);
  }
  // "How many lamps were returned" is not the number of credit notes.
  const countsUnits =
    subject.documentType &&
    is(count && clues.after(count), 'name.item') &&
    clues.after(count, 'name')?.first !== clues.after(count).last + 1;
  if (count && !countsUnits && (!subject.isFigure || countsGroups || isQuantity)) {
    clues.takeAll('ask.count');
    Object.assign(plan, { countsGroups, countEach: !countsGroups && !isQuantity });
    plan.ask ??= isQuantity && !countsGroups ? 'sum' : 'count';
  }
  if (sum) {
    clues.takeAll('ask.sum');
    plan.ask ??= plan.measure ? 'sum' : 'count';
  }
}

export function readThresholds(clues, plan, subject, currency) {
  const isCount = (it) => plan.groupBy && clues.after(it, 'is verb.pay') === plan.anchor;
  const isAmount = (it) =>
    it.isMoney || !Number.isInteger(it.value) || is(clues.before(it), 'for noun.payments verb.pay');
  const isOfItems = (it) => !it.isMoney && is(clues.after(it), 'name.item');
  const exact = clues.all('number').filter((it) => (isAmount(it) || isCount(it)) && !it.isHarmless && !isOfItems(it));
  for (const clue of [...clues.all('threshold'), ...exact]) {
    const limits = clue.limits ?? [['=', clue.value]];
    const isGrouped = Boolean(plan.groupBy) && !TIME_GROUPS.includes(plan.groupBy) && !plan.without;
    const counts =
      !clue.isMoney && is(clues.after(clue, 'is verb.pay'), 'noun soft.times') && isGrouped && !subject.isFigure;
    const isOfRecords = is(plan.anchor, 'noun') && !subject.isFigure && clues.precedes(plan.anchor, clue);
    const { unit } = subject.measures[plan.measure] ?? {};
    if (!counts && (!unit || (clue.isMoney && unit !== 'money'))) continue;
    if (!counts && !clue.isMoney && unit === 'money' && is(clues.after(clue), 'noun soft.times')) continue;
    if (plan.groupBy && !isGrouped && !isOfRecords && !plan.without) continue;
    const valueOf = (value) => (!counts && unit === 'money' ? fromMajorText(Big(value).toFixed(), currency) : value);
    const perGroup = counts || (isGrouped && !isOfRecords && (subject.isFigure || is(clue, 'threshold')));
    plan.thresholds.push(
      ...limits.map(([op, value]) => ({
        measure: counts ? 'count' : plan.measure,
        op,
        value: valueOf(value),
        perGroup,
      })),
    );
    clues.use(clue);
  }
}
