import { has, is, without } from './clues.js';
import { clientIn, UNSPOKEN } from './pronouns.js';

const unspoken = (...tags) => tags.map((tag) => ({ ...UNSPOKEN, tag }));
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
  // "So what do we owe?" after tax
  (list, { measure }) =>
    measure === 'tax' &&
    has(list, 'verb.owe is.due of.net') &&
    !has(list, 'noun name who us they of.tax') && [...list, ...unspoken('of.tax')],
];

export function withUnsaid(list, earlier) {
  const last = earlier?.plans?.[0];
  return (last && ELLIPSES.map((read) => read(list, last, earlier)).find(Boolean)) || list;
}
