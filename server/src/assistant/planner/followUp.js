import { has, is, without } from './clues.js';
import { FIGURE_NOUNS } from './topics.js';

const TOPIC = 'noun verb we us side who of';
const PARTIES = 'noun.clients noun.suppliers';

// What a new clue replaces in the question before it.
const SLOTS = ['period days ever versus', 'ask', 'rank many soft.one', 'number', 'threshold', 'per unit group', 'of'];

export const pointsAtOne = (list) => has(list, 'soft.it') && !has(list, 'noun name of.daysToPay period');

// "Which are overdue?" names nothing to choose among.
const picksAmong = (list) =>
  has(list, 'soft.among') && has(list, 'is rank verb.pay') && !has(list, 'noun name who unit');

// "Which clients?" and "to whom?", but not "which clients do we have?"
const asksWhose = (list) =>
  has(list, 'which who') &&
  list.at(-1).isLast &&
  list.every(
    (clue, at) =>
      (clue.first === at || has(list, 'they')) && is(clue, `which who they soft tense to for from by ${PARTIES}`),
  );

const isRegrouping = ([link, ...rest]) =>
  is(link, 'per by') && rest.length > 0 && rest.every((clue) => clue.first === rest[0].first);

// "They" may be the several clients of the last answer. Only what picked them out can be asked again.
export function asksNewOfSeveral(earlier, followUp) {
  const isNew = (clue) => is(clue, 'noun verb') && !has(earlier, clue.tag);
  const arePeople = has(earlier, `who ${PARTIES}`) || has(followUp, 'verb.buy verb.spend verb.contact');
  return has(followUp, 'they') && arePeople && !has(earlier, 'name') && followUp.some(isNew);
}

// Whether a pronoun has nothing in its own question to stand for.
function hasLoosePronoun(list) {
  const followsNoNoun = (tags) =>
    has(list, tags) &&
    !has(
      list.slice(
        0,
        list.findIndex((it) => is(it, tags)),
      ),
      'noun',
    );
  return followsNoNoun('those') || (followsNoNoun('they') && !has(list, `name who ${PARTIES}`)) || pointsAtOne(list);
}

// A question that says in so many words that it goes on from the last.
export function pointsBack(list) {
  const isNarrowing =
    (is(list[0], 'only except') && (list[0].first === 0 || !has(list, 'verb') || has(list, 'verb.pay'))) ||
    isRegrouping(list) ||
    (list.length === 2 && list[0].first === 0 && is(list[0], 'in to for from') && is(list[1], 'name')) ||
    (is(list.at(-1), 'only') && !has(list, 'noun verb'));
  const isWhole = has(list, 'ask who which') && has(list, 'noun verb');
  return (
    hasLoosePronoun(list) ||
    asksWhose(list) ||
    (is(list.at(-1), 'that') && has(list, 'ask')) ||
    isNarrowing ||
    (is(list[0], 'follow and') && !isWhole)
  );
}

// "Last year?" and "top 3" name no subject.
function isFragment(list, earlier) {
  const hasSubject =
    has(
      without(list, PARTIES),
      'noun verb is name who where brief soft.cash of.balance of.tax of.winRate of.daysToPay of.daysOverdue of.credit group.age',
    ) ||
    (has(list, PARTIES) && !has(list, 'per by')) ||
    (has(list, 'rank.best rank.worst') && has(list, 'unit')) ||
    (has(list, 'which') && has(list, 'our')) ||
    (has(list, 'versus') && (has(list, 'we') || !has(earlier, 'period')));
  return !hasSubject && has(list, 'period days threshold per group by rank ask of ever');
}

// A question leans on the last one only when it says so, or cannot stand alone.
export function leansOnEarlier(list, earlier = []) {
  const countsUnnamed = has(list, 'ask.count') && !has(list, 'noun name who which soft.things');
  const picksSome = picksAmong(list) || (countsUnnamed && has(list, 'is') && !has(list, 'verb'));
  // A figure, such as revenue, offers nothing to pick the overdue ones from.
  const hasRecords = !has(earlier, `${FIGURE_NOUNS} verb.earn verb.spend verb.collect`) || !has(list, 'is');
  return (
    pointsBack(list) ||
    isFragment(list, earlier) ||
    (picksSome && hasRecords) ||
    (countsUnnamed && has(earlier, 'name.item'))
  );
}

// A tag or a place picks out clients, as their names do.
const kindsOf = ({ match, matches = [match] }) => matches.map(({ kind }) => (/tag|place/.test(kind) ? 'client' : kind));
const shareKind = (one, other) => kindsOf(one).some((kind) => kindsOf(other).includes(kind));

// The earlier question's clues, with those of the follow-up put in their places.
export function merged(earlier, followUp) {
  const fresh = without(followUp, 'follow only those they').filter((clue, at) => at > 0 || !is(clue, 'and'));
  // "What about the paid ones" swaps the state, while "which of those are paid" adds one.
  const swaps = is(followUp[0], 'follow') && has(fresh, 'is verb.pay') && !has(fresh, 'noun');
  const narrows = has(followUp, 'only except') || (has(followUp, 'those') && !swaps) || picksAmong(followUp);
  if (has(followUp, 'they') && has(fresh, 'field brief') && !has(fresh, 'noun verb is'))
    return [...earlier.filter((clue) => is(clue, 'name')), ...fresh];
  const isGrouping = isRegrouping(fresh) || (has(fresh, 'per by') && !has(without(fresh, PARTIES), 'noun'));
  let kept = earlier;
  // "Compared with May" adds a period to the earlier one.
  const addsPeriod = has(fresh, 'versus') && fresh.filter((clue) => is(clue, 'period')).length < 2;
  for (const slot of SLOTS)
    if (has(fresh, slot) && !(slot.includes('versus') && addsPeriod)) kept = without(kept, slot);
  if (has(fresh, 'ask.count') && has(kept, 'name.item')) kept = without(kept, 'of.price of.cost');
  if (has(fresh, 'ask.count ask.sum') && !has(fresh, 'rank'))
    kept = has(followUp, 'they') ? without(kept, 'rank') : kept;
  if (has(fresh, 'is verb.pay') && !narrows)
    kept = without(kept, `is not ${has(kept, 'noun') ? 'verb.pay verb.owe' : ''}`);
  if (has(fresh, 'noun verb') && !narrows && !isGrouping) {
    const isSameKind = has(fresh, 'noun') && has(kept, 'noun') && !has(fresh, 'verb ask which');
    const keepsNoun =
      !has(fresh, 'noun') && has(fresh, 'verb.pay') && has(kept, 'noun.invoices') && !has(fresh, 'ask we');
    const swapsParty = has(fresh, PARTIES) && !has(without(fresh, PARTIES), 'noun verb');
    if (has(followUp, 'they') && has(kept, 'name')) kept = kept.filter((clue) => is(clue, 'name'));
    else if (swapsParty)
      kept = [...fresh.filter((it) => is(it, PARTIES)), ...without(kept, `${PARTIES} who we us side`)];
    else if (!keepsNoun)
      kept = without(kept, isSameKind ? TOPIC : `${TOPIC} is not no rank number threshold days ask which`);
    if (swapsParty) return [...kept, ...without(fresh, PARTIES)];
  }
  const asksOne =
    has(fresh, 'rank') && !has(fresh, 'noun number many soft.plural rank.sorted') && !has(earlier, 'rank');
  if (asksOne) kept = [...kept, { tag: 'soft.one' }];
  const name = fresh.find((clue) => is(clue, 'name'));
  // A name replaces only one of its own kind: "and in the workshop?" keeps the item that was asked about.
  const earlierName = name && kept.find((clue) => is(clue, 'name') && shareKind(clue, name));
  if (!earlierName || has(fresh, 'versus except')) return [...kept, ...fresh];
  return [...kept.map((clue) => (clue === earlierName ? name : clue)), ...fresh.filter((clue) => clue !== name)];
}
