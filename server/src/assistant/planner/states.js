import { is, nameOf } from './clues.js';
import { wordsOf } from './tokens.js';

// What a verb says about records of a subject that knows that state.
const STATE_OF_VERB = {
  owe: 'unpaid',
  pay: 'paid',
  collect: 'paid',
  invoice: 'invoiced',
  issue: 'sent',
  contact: 'contact',
};

// Verbs that only say that a record exists: "invoices we raised", "inquiries that came in".
const EXISTENCE = 'verb.issue verb.add verb.get verb.earn verb.collect';
const ALSO_EXISTENCE = {
  invoices: 'verb.invoice verb.sell verb.buy',
  bills: 'verb.invoice verb.buy verb.spend',
  proposals: 'verb.quote',
  payments: 'verb.pay',
  paymentsOut: 'verb.pay',
  refunds: 'verb.pay',
  interactions: 'verb.contact',
  followUps: 'verb.contact verb.work',
  shifts: 'verb.work',
  employees: 'verb.work verb.hire',
};

// In "who accepted a quote", the article shows that "accepted" is the verb.
export const isAdjective = (clues, clue) =>
  is(clues.after(clue, 'is verb.pay and or versus'), 'noun') && clues.after(clue).first <= clue.last + 1;

export function clashes(plan, { states }, name) {
  const { family, within } = states[name] ?? {};
  return plan.states.some(
    (other) =>
      family && other !== name && states[other].family === family && within !== other && states[other].within !== name,
  );
}

function add(plan, subject, name, isNegated) {
  const opposite = isNegated ? subject.means[`!${name}`] : undefined;
  const meant = opposite ?? (name in subject.states ? name : subject.means[name]);
  if (meant === undefined || (meant === '' && isNegated && opposite === undefined)) return false;
  if (meant === '') return true;
  if (isNegated && opposite === undefined) return plan.notStates.push(meant);
  // Two states that exclude each other ask for two answers.
  return !clashes(plan, subject, meant) && plan.states.push(meant);
}

function isExistence(clues, plan, verb) {
  if (!is(verb, `${EXISTENCE} ${ALSO_EXISTENCE[plan.subject] ?? ''}`) || clues.negationOf(verb)) return false;
  // What was invoiced has not thereby been collected.
  if (['invoices', 'revenue', 'sold'].includes(plan.subject) && is(verb, 'verb.collect')) return false;
  // Nor is what was spent earned, or received.
  return !(
    ['expenses', 'bought', 'paidOut'].includes(plan.subject) &&
    !plan.anchor &&
    is(verb, 'verb.earn verb.collect')
  );
}

export function readStates(clues, plan, subject) {
  for (const clue of clues.all('is verb')) {
    const name = is(clue, 'verb') ? STATE_OF_VERB[nameOf(clue)] : nameOf(clue);
    const isNew = name === 'new' && is(clues.after(clue), 'noun') && clues.after(clue) === plan.anchor;
    // "Nothing overdue?" asks whether, and not for the opposite.
    const opening = clues.list.find((it) => !is(it, 'yesNo tense'));
    const asksWhether = is(opening, 'no') && clues.negationOf(clue) === opening;
    if (asksWhether && !plan.without && !is(clue, 'is')) continue;
    if (isExistence(clues, plan, clue) || (isNew && clues.has('period days') && !clues.negationOf(clue))) {
      clues.use(clue);
    } else if (name && add(plan, subject, name, Boolean(clues.negationOf(clue)) && !plan.without && !asksWhether)) {
      clues.use(clue);
      if (!plan.without) clues.takeNegation(clue);
    }
  }
}

// One word in lower case that does not start the name may be just a word: "hotel expenses" are not purchases from the
// client Blue Heron Hotel, and "the payment cycle" is not about Summit Cycle Works.
function isJustAWord(clues, clue, subject) {
  const { kind, name, partyKind } = clue.match;
  const word = clue.isProper ? clue.typed : clue.typed.toLowerCase();
  const isPart = kind === 'tag' || (kind === 'client' && wordsOf(name).indexOf(word) > 0);
  const before = clues.before(clue);
  const endsACompound =
    kind === 'client' &&
    is(before, 'noun') &&
    !is(before, 'noun.revenue') &&
    before.singular &&
    before.last + 1 === clue.first;
  return (
    isPart &&
    (endsACompound ||
      (is(before, 'on') && subject.isFigure) ||
      (subject.areas.join() === 'purchases' &&
        !clues.has('noun.suppliers') &&
        !['supplier', 'both'].includes(partyKind)))
  );
}

export function readNames(clues, plan, subject) {
  for (const clue of clues.all('name')) {
    const { kind: own, id, name, area } = clue.match;
    const kind = own === 'employee' && clues.take('managed') ? 'manager' : own;
    const linked = is(clues.before(clue), 'and or') && plan.refs.at(-1)?.excluded;
    const excluded = linked || Boolean(clues.negationOf(clue));
    const isSecond = !excluded && plan.refs.some((ref) => ref.kind === kind && !ref.excluded);
    if (!(kind in subject.refs) || isSecond || isJustAWord(clues, clue, subject)) continue;
    if (kind === 'employee' && subject.lists === kind) clues.takeAll('field');
    if (kind === 'user') clues.takeAll('is.assigned');
    clues.use(clue);
    clues.takeNegation(clue);
    plan.refs.push({ kind, id, name, area, excluded });
  }
  if (subject.searchable) plan.search = clues.take('text')?.value;
}
