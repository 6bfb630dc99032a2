import { daysBetween } from '#domain/dates.js';
import { SUBJECTS } from '../query/subjects/index.js';
import { has, is, without } from './clues.js';
import { clientIn, nameClue, OURS, unspoken, UNSPOKEN } from './pronouns.js';

const isAge = (clue) => is(clue, 'threshold') && !clue.isMoney && clue.limits.every(([, days]) => days <= 180);
const saysOnly = (list, tags) =>
  has(list, tags) && without(list, `${tags} follow and which ask.sum soft tense now those that`).length === 0;

// Follow-ups that mean something only after a certain kind of answer. Each gives the clues of what is meant.
const ELLIPSES = [
  // "Balance?" after a client
  (list, _last, earlier) =>
    saysOnly(list, 'of.balance') && clientIn(earlier) && !earlier.document && unspoken('they', 'verb.owe'),
  // "What's left?" after what was sold or spent
  (list, { subject }) =>
    saysOnly(list, 'of.balance') &&
    ['revenue', 'expenses'].includes(subject) &&
    !list.some(({ typed }) => /^(bal|sal|sol)/i.test(typed)) &&
    unspoken('follow', 'noun.profit'),
  // "On what, mostly?"
  (list, { subject }) =>
    subject === 'expenses' &&
    has(list, 'which') &&
    has(list, 'on in for rank.most group.category') &&
    !has(without(list, 'noun.expenses verb.spend'), 'noun verb name unit period who') && [
      ...unspoken('follow', 'group.category'),
      ...list.filter((it) => is(it, 'rank unknown beyond not except')),
    ],
  // "And overall?" after a client, with no period to lift
  (list, { periods }, earlier) =>
    saysOnly(list, 'ever') && periods.length === 0 && clientIn(earlier) && unspoken('follow', 'soft.everyone'),
  // "And at the end of June?" after what is owed
  (list, { subject, states }) =>
    states.join() === 'unpaid' &&
    has(list, 'asOf') &&
    !has(list, 'noun verb is') && [
      ...without(list, 'follow and'),
      ...unspoken('is.unpaid', subject === 'bills' ? 'side.purchases' : 'side.sales'),
    ],
  // "What is our total?" after a client
  (list, _last, earlier) =>
    clientIn(earlier) &&
    has(list, 'our') &&
    has(list, 'ask.sum') &&
    !has(list, 'noun verb is of name they') && [...list, ...unspoken('soft.everyone')],
  // "What share of sales is that?" after a client
  (list, { periods: [value] }, earlier) =>
    clientIn(earlier) &&
    has(list, 'share') &&
    has(list, 'that they') &&
    has(list, 'noun') &&
    !has(list, 'name') && [
      ...without(list, 'that they'),
      nameClue(clientIn(earlier)),
      ...(value && !has(list, 'period') ? [{ ...UNSPOKEN, tag: 'period', value }] : []),
    ],
  // "Net?" after money in or out
  (list, { subject }) =>
    saysOnly(list, 'of.net') && ['collected', 'paidOut'].includes(subject) && unspoken('follow', 'noun.cashFlow'),
  // "Which was best?" after a figure does not say of what.
  (list, { subject, groupBy }) =>
    saysOnly(list, 'rank.best rank.worst') &&
    SUBJECTS[subject]?.isFigure &&
    !groupBy && [...list, ...unspoken('beyond')],
  // "Do we have any of those?" after an item, and else "show me them"
  (list, last, earlier) => {
    const isOfItem = list[0].isOfHaving && (earlier.item || last.refs.some(({ kind }) => kind === 'item'));
    const isBare = without(list, `those they soft ask.list follow and we us in yesNo`).length === 0;
    return (
      isBare &&
      last.subject &&
      (isOfItem ? unspoken('ask.count') : has(list, 'those') && !has(list, 'yesNo') && unspoken('ask.list'))
    );
  },
  // "Anything urgent?" after tickets
  (list, { subject }) =>
    subject === 'tickets' &&
    saysOnly(without(list, 'yesNo'), 'attention.urgent') &&
    unspoken('soft.among', 'is.urgent'),
  // "How many of them owe us?" after all clients
  (list, { subject, states, periods, refs }) =>
    ['clients', 'suppliers'].includes(subject) &&
    states.length + periods.length + refs.length === 0 &&
    has(list, 'verb is.overdue is.unpaid noun.invoices') &&
    has(list, 'those') &&
    list.map((it) => (is(it, 'those') ? { ...it, tag: `noun.${subject}` } : it)),
  // "How long to pay?" after a client
  (list, _last, earlier) =>
    clientIn(earlier) &&
    has(list, 'of.daysToPay') &&
    !has(list, `name they noun who rank ${OURS} soft.everyone`) && [...list, ...unspoken('they')],
  // "And over 60?" after over 30 days
  (list, { thresholds }) =>
    thresholds.some(({ measure }) => measure === 'daysLate') &&
    list.some(isAge) &&
    list.map((it) => (isAge(it) ? { ...it, tag: 'days' } : it)),
  // "And April?" after a time in an earlier year
  (list, { periods: [{ from, to } = {}] }, _earlier, today) =>
    to < `${today.slice(0, 4)}-01-01` &&
    daysBetween(from ?? to, today) > 365 &&
    list.some((it) => it.inYear) &&
    !has(list, `noun verb ${OURS}`) &&
    list.map((it) =>
      it.inYear ? { ...it, value: it.inYear(Number(to.slice(0, 4))) ?? it.value, ahead: undefined } : it,
    ),
  // "So what do we owe?" after tax
  (list, { measure }) =>
    measure === 'tax' &&
    has(list, 'verb.owe is.due of.net') &&
    !has(list, 'noun name who us they of.tax') && [...list, ...unspoken('of.tax')],
];

export function withUnsaid(list, { earlier, today }) {
  const last = earlier?.plans?.[0];
  return (last && list.length > 0 && ELLIPSES.map((read) => read(list, last, earlier, today)).find(Boolean)) || list;
}
