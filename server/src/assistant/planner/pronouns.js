import { unitOf, whole } from '../query/calendar.js';
import { SUBJECTS } from '../query/subjects/index.js';
import { ASKING } from './carrying.js';
import { has, is, nameOf, without } from './clues.js';

// What a question leaves to the one before it, and what the last answer offers for that.
export const PARTIES = 'who noun.clients noun.suppliers';
export const OURS = 'we us our';
// "The invoices" are those that were being talked about.
const DEFINITE = /\b(the|die|los|las|les) (\p{L}+ )?$/iu;
const THE = /^(the|de[rnms]|d?el|al|le|du|au)$/;
export const UNSPOKEN = { first: -1, last: -1, typed: '' };
export const unspoken = (...tags) => tags.map((tag) => ({ ...UNSPOKEN, tag }));
export const nameClue = (match) => ({ ...UNSPOKEN, tag: `name.${match.kind}`, match });

export const clientIn = ({ party, plans } = {}) =>
  party ?? plans?.[0].refs.find(({ kind, excluded }) => kind === 'client' && !excluded);

export const isDefinite = (list, question) =>
  is(list[0], 'soft.among') || list.some((it) => is(it, 'noun') && DEFINITE.test(question.slice(0, it.start)));

// Spanish leaves "he" to the verb's ending, which counts only when a client is being talked about.
export function withImpliedThey(list, earlier) {
  const implied = clientIn(earlier) && !has(list, `name they ${PARTIES}`) && list.find((it) => is(it, 'soft.he'));
  // "The client" is the same one.
  const noun = list.find((it) => is(it, 'noun.clients noun.suppliers') && it.singular && THE.test(it.follows));
  const isTheSame =
    noun &&
    clientIn(earlier) &&
    !has(list, 'name they rank that who with') &&
    !is(list[list.indexOf(noun) + 1], 'noun');
  if (isTheSame) return without(list.with(list.indexOf(noun), { ...noun, tag: 'they' }), 'soft.he');
  return without(implied ? list.with(list.indexOf(implied), { ...implied, tag: 'they' }) : list, 'soft.he');
}

// Whether a pronoun has nothing in its own question to stand for.
export function hasLoosePronoun(list) {
  const followsNoNoun = (tags) => list.some((it, at) => is(it, tags) && !has(list.slice(0, at), 'noun'));
  const namesSomebody = has(list, 'name noun.clients noun.suppliers') || (has(list, 'who') && has(list, 'verb is'));
  return (
    followsNoNoun('those') ||
    (followsNoNoun('they') && !namesSomebody) ||
    (has(list, 'soft.it') && !has(list, 'noun name of.daysToPay period'))
  );
}

// "How many did we win?" does not say of what.
export const countsUnnamed = (list) =>
  has(list, 'ask.count') && !has(list, 'noun name who which soft.things of.hours of.qty of.often of.daysToPay');

// "How many invoices is that?"
export const endsOnThat = (list) => is(list.at(-1), 'that') && has(list, ASKING);

// A question that says in so many words that it goes on from the last.
export const pointsBack = (list) =>
  hasLoosePronoun(list) ||
  countsUnnamed(list) ||
  (has(list, 'soft.among') && !has(list, 'noun name who unit')) ||
  endsOnThat(list) ||
  (is(list.at(-1), 'only') && !has(list, 'verb')) ||
  (is(list[0], 'only except per by in to for from') && list[0].first === 0 && !has(list, ASKING)) ||
  (is(list[0], 'follow and') && !(has(list, ASKING) && has(list, OURS) && has(list, 'noun verb')));

// "The second one" of a list is then what "they" or "it" stands for. Answers the question and the context with it.
export function withPlace(list, earlier) {
  const at = list.findIndex(
    (it, index) => is(it, 'rank.oldest place') && !is(it, 'rank.oldest.age') && list[index + 1]?.isHarmless,
  );
  const row = at >= 0 && earlier?.listed?.[is(list[at], 'place') ? nameOf(list[at]) - 1 : 0];
  const asksMore = has(list, 'verb is field brief noun when');
  if (!row || (!asksMore && !row.document && earlier.plans[0].groupBy)) return [list, earlier];
  const pronoun = { ...list[at], tag: row.document ? 'soft.it' : 'they' };
  return [
    list.toSpliced(at, 2, pronoun),
    { ...earlier, ...row, plans: row.document ? [{ ...earlier.plans[0], limit: 1 }] : earlier.plans },
  ];
}

// After "who owes the most?", a question about "them" or "that" is about the one client that was named.
export function pinned(earlier, list) {
  const { party, plans } = earlier;
  const isOfThem = has(list, 'they') || (plans[0].groupBy === 'client' && has(list, 'those that soft.it'));
  const asksMore =
    plans[0].groupBy === 'client' && has(list, 'noun verb is') && !has(list, `follow and name period ${PARTIES}`);
  if (!party || !(isOfThem || asksMore || !plans[0].subject)) return earlier;
  const pin = (plan) => ({
    ...plan,
    ...{ groupBy: undefined, thenBy: undefined, order: undefined, limit: undefined, skip: undefined, countEach: false },
    thresholds: plan.thresholds.filter((it) => !it.perGroup),
    refs: [...plan.refs.filter(({ kind }) => kind !== 'client'), party],
  });
  return { ...earlier, plans: plans.map(pin) };
}

// After an item, "how many did we sell?" and "where are they?" are asked as if they named it.
export function withLastItem(list, { item, plans: [last] }) {
  const match = item ?? last.refs.find(({ kind, excluded }) => kind === 'item' && !excluded);
  const isOfGoods = has(
    list,
    'verb.sell verb.buy verb.earn of.price of.cost of.worth of.balance where is.inStock noun.stock noun.returns',
  );
  const hasOwn = has(without(list, `${PARTIES} noun.stock noun.returns noun.warehouses`), 'noun name.item soft.things');
  // "What sells best?" and "credit notes in July" are whole without it.
  const isWhole =
    !has(list, 'they those soft.it') &&
    (has(list, 'rank.best') ? !has(list, PARTIES) : has(list, 'noun.returns of.balance') && has(list, 'period name'));
  if (!match || hasOwn || isWhole || !(isOfGoods || ((item || last.subject === 'items') && countsUnnamed(list))))
    return undefined;
  const isTheyAClient = last.refs.some(({ kind }) => kind === 'client') && has(list, 'verb.buy');
  const pronouns = isTheyAClient ? 'those soft.it' : 'they those soft.it';
  const at = list.findIndex((it) => is(it, pronouns));
  return without(list.toSpliced(at < 0 ? list.length : at, 0, nameClue(match)), pronouns);
}

// "Compared with May" sets the period or name of the last answer beside the new one.
export function withCompared(list, plan, inYearOf) {
  if (!has(list, 'versus')) return list;
  const [[period], ref] = [plan.periods, plan.refs.find(({ kind }) => has(list, `name.${kind}`))];
  const [[other, another], names] = ['period', 'name'].map((tags) => list.filter((it) => is(it, tags)));
  if (names.length === 1 && ref) return [nameClue(ref), ...list];
  if (another || !period) return list;
  const own = { ...UNSPOKEN, tag: 'period', value: { from: period.from, to: period.to } };
  // "Is that up or down?"
  const before =
    !other && names.length === 0 && !has(list, 'noun') && unitOf(period) && whole(period.from, unitOf(period), -1);
  if (!other) return before ? [own, ...list, { ...own, value: before }] : list;
  // July against "last year" is against July of that year.
  const value = other.value.unit === 'year' ? inYearOf(own.value, other.value) : other.value;
  return [own, ...list.with(list.indexOf(other), { ...other, value })];
}

// "Top 3 clients", then "what about products?" is the same ranking of something else.
export function regrouped(earlier, list) {
  const groupBy = { 'noun.items': 'item', 'noun.clients': 'client' }[list.find((it) => is(it, 'noun'))?.tag];
  const [{ groupBy: before, subject }] = earlier.plans;
  const isSwap = groupBy && ['item', 'client'].includes(before) && before !== groupBy;
  if (!isSwap || has(list, `${ASKING} verb rank per by`)) return [earlier, list];
  const changes = { groupBy, subject: SUBJECTS[subject].lines ?? subject, states: [] };
  return [{ ...earlier, plans: earlier.plans.map((plan) => ({ ...plan, ...changes })) }, without(list, 'noun')];
}
