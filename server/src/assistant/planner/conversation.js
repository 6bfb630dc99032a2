import { SUBJECTS } from '../query/subjects/index.js';
import { STRENGTH } from '../query/words/cues.js';
import { candidatesFor, isSamePlan } from './candidates.js';
import { ASKING, continuing, inSetting } from './carrying.js';
import { Clues, has, is, without } from './clues.js';
import { compose } from './compose.js';
import { plansOf } from './split.js';

const PARTIES = 'who noun.clients noun.suppliers';
// "The invoices" are those that were being talked about.
const DEFINITE = /\b(the|die|los|las|les) (\p{L}+ )?$/iu;
const OURS = 'we us our';

// Whether a pronoun has nothing in its own question to stand for.
export function hasLoosePronoun(list) {
  const followsNoNoun = (tags) => list.some((it, at) => is(it, tags) && !has(list.slice(0, at), 'noun'));
  return (
    followsNoNoun('those') ||
    (followsNoNoun('they') &&
      !has(list, 'name noun.clients noun.suppliers') &&
      !(has(list, 'who') && has(list, 'verb is'))) ||
    (has(list, 'soft.it') && !has(list, 'noun name of.daysToPay period'))
  );
}

// A question that says in so many words that it goes on from the last.
const pointsBack = (list) =>
  hasLoosePronoun(list) ||
  (has(list, 'soft.among') && !has(list, 'noun name who unit')) ||
  (is(list.at(-1), 'that') && has(list, ASKING)) ||
  (is(list.at(-1), 'only') && !has(list, 'verb')) ||
  (is(list[0], 'only except per by in to for from') && list[0].first === 0 && !has(list, ASKING)) ||
  (is(list[0], 'follow and') && !(has(list, ASKING) && has(list, OURS) && has(list, 'noun verb')));

// The subjects on which a plan can go on: its own, its twin if the other side is named, its records or its lines.
function subjectsAfter({ subject: name }, list) {
  const { words, records, lines } = SUBJECTS[name];
  const other = words.side === 'sales' ? 'side.purchases noun.suppliers' : 'side.sales noun.clients';
  if (words.twin && has(list, other)) return [words.twin];
  const inPlaces = name === 'items' && has(list, 'name.warehouse noun.warehouses where') && 'stockLevels';
  const wantsRecords = has(list, 'which ask.list') && !has(list, 'noun unit who per by of') && records;
  return [wantsRecords, name, lines, records, inPlaces].filter(Boolean);
}

function continuations(plan, setting) {
  return (list) =>
    subjectsAfter(plan, list).map((subject, at) => {
      const clues = new Clues(list);
      const { words } = SUBJECTS[subject];
      // "Which invoices?" names the subject again.
      const own = words.cues
        .map(({ terms: [first] }) => first)
        .find((it) => it.role === 'takes' && it.tags.startsWith('noun.'));
      const anchor = own && !SUBJECTS[subject].isFigure ? clues.take(own.tags) : undefined;
      const made = compose(clues, continuing(plan, list, { subject, anchor }), { ...setting, side: words.side });
      return { ...made, strength: STRENGTH.implied, score: -at };
    });
}

// "Compared with May" sets the period or name of the last answer beside the new one.
function withCompared(list, plan) {
  if (!has(list, 'versus')) return list;
  const [[period], ref] = [plan.periods, plan.refs.find(({ kind }) => has(list, `name.${kind}`))];
  const count = (tags) => list.filter((it) => is(it, tags)).length;
  const earlier =
    (count('period') === 1 && period && { tag: 'period', value: { from: period.from, to: period.to } }) ||
    (count('name') === 1 && ref && { tag: `name.${ref.kind}`, match: ref });
  return earlier ? [{ ...earlier, first: -1, last: -1, typed: '' }, ...list] : list;
}

// Each plan of the last answer, changed in the same way.
function overEach(earlier, list, setting, optionsFor) {
  const made = earlier.plans.map((plan) => plansOf(withCompared(list, plan), { ...setting, ...optionsFor(plan) }));
  if (made.length === 1 || made.some(({ plans }) => plans?.length !== 1)) return made[0];
  const plans = made
    .map((it) => it.plans[0])
    .filter((plan, at, all) => all.findIndex((it) => isSamePlan(it, plan)) === at);
  return { plans, joined: earlier.joined, varies: earlier.varies };
}

// After "who owes the most?", a question about "them" or "that" is about the one client that was named.
function pinned(earlier, list) {
  const { party, plans } = earlier;
  const goesOnRanking =
    !has(list, 'they those') && (has(list, 'follow and name who place') || !has(list, 'noun verb is'));
  if (!party || (goesOnRanking && plans[0].subject)) return earlier;
  const pin = (plan) => ({
    ...plan,
    ...{ groupBy: undefined, order: undefined, limit: undefined, skip: undefined, countEach: false },
    thresholds: plan.thresholds.filter((it) => !it.perGroup),
    refs: [...plan.refs.filter(({ kind }) => kind !== 'client'), party],
  });
  return plans[0].groupBy === 'client' || has(list, 'they') ? { ...earlier, plans: plans.map(pin) } : earlier;
}

const familyOf = (name) => SUBJECTS[name]?.areas.join();
const agree = (one, other) =>
  one.plans && other.plans && one.plans.every((it, at) => other.plans[at] && isSamePlan(it, other.plans[at]));
const offering = (chosen, ...others) => ({
  ...chosen,
  near: [...(chosen.near ?? []).filter(() => !chosen.plans), ...others.flatMap(nearOf)],
});
const nearOf = (reading) => (reading.plans ? [reading] : (reading.near ?? []));

// A question is read alone, as the last plan changed, and as a new topic for the same client and period. The reading
// that accounts for most of the conversation stands, unless the question is whole without it.
export function inConversation(spoken, setting, context) {
  const earlier = pinned(context, spoken);
  const [last] = earlier.plans;
  const list = spoken.filter((clue, at) => at > 0 || !is(clue, 'and'));
  const side = SUBJECTS[last.subject]?.words.side;
  const alone = plansOf(list, setting);
  const [top] = candidatesFor(without(list, 'only'), { ...setting, side });
  const hasTopic =
    top?.strength >= STRENGTH.implied && has(without(list, PARTIES), 'noun verb of.daysToPay of.winRate');
  const isElliptical = !has(list, `${ASKING} they`);
  const changed = last.subject
    ? overEach(earlier, list, setting, (plan) => ({ continued: continuations(plan, setting) }))
    : {};
  const within = (parts) =>
    overEach(earlier, list, setting, (plan) => ({
      side: has(list, 'they') ? side : undefined,
      carried: (topic, own) =>
        isElliptical && plan.subject && !parts ? continuing(plan, own, topic) : inSetting(plan, own, topic, parts),
    }));
  const moved = within();

  // "They" may be the several clients of the last answer, of whom nothing new can be asked.
  const areSeveral = has(spoken, 'they') && hasTopic && !last.refs.some(({ kind }) => kind === 'client');
  const picksAmong = has(list, 'those soft.among') || (has(list, 'ask.count yesNo') && !has(list, `noun ${OURS} name`));
  if (
    pointsBack(spoken) ||
    !alone.plans ||
    (!hasTopic && !has(list, `name ${OURS} of.balance`) && top?.strength < STRENGTH.hinted)
  ) {
    if (!pointsBack(spoken) && hasTopic && !picksAmong) return alone.plans ? alone : offering(alone, moved);
    const [first, second] = hasTopic && !picksAmong && !areSeveral ? [moved, changed] : [changed, moved];
    if (first.plans && !(areSeveral && last.groupBy === 'client' && last.limit)) return first;
    const isLost = areSeveral || has(list, 'those') || (last.subject && !hasTopic);
    return second.plans && !isLost
      ? second
      : offering(first.leftover ? first : { leftover: list.filter((it) => is(it, 'they')) }, second, alone);
  }

  const isDefinite = list.some((it) => is(it, 'noun') && DEFINITE.test(setting.question.slice(0, it.start)));
  const isSentence = (has(without(list, 'ask.list'), ASKING) || isDefinite) && !has(list, 'ever');
  const isRelated = !last.subject || familyOf(alone.plans[0].subject) === familyOf(last.subject);
  const isFirmWide = has(list, `${OURS} soft.everyone`) || list.some((it) => /^total/i.test(it.typed));
  // "How much is overdue?" and "by client" leave out what they are about.
  const isBare =
    !has(list, `name ${OURS}`) &&
    (!hasTopic || picksAmong) &&
    !isFirmWide &&
    !(has(list, 'noun') && !isSentence && !has(list, 'per by'));
  if (isBare && changed.plans && (isSentence || !has(list, 'is of')) && (isRelated || !has(list, 'is noun')))
    return offering(changed, alone);
  if (!isSentence || !moved.plans || agree(moved, alone)) return alone;
  const timed = within({ names: false });
  const keepsNames = !agree(moved, timed);
  if (keepsNames && !isFirmWide && !has(list, PARTIES) && isRelated) {
    const isOfOne = isDefinite || !list.some((it) => is(it, 'noun') && !it.singular);
    return isOfOne ? offering(moved, alone) : { leftover: list, isTorn: true, near: [moved, alone] };
  }
  if (agree(timed, alone) || !timed.plans) return offering(alone, moved);
  if (has(list, 'tense.past of.tax') && !keepsNames) return offering(timed, alone);
  return has(list, 'tense.past')
    ? { leftover: list, isTorn: true, near: [moved, timed, alone] }
    : offering(alone, timed);
}
