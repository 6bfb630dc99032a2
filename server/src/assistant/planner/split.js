import { whole } from '../query/calendar.js';
import { SUBJECTS } from '../query/subjects/index.js';
import { bothConditions } from './both.js';
import { FIGURE_NOUNS, has, is, without } from './clues.js';
import { bestPlan, isSamePlan } from './candidates.js';
import { sharePlans } from './shares.js';

const LINKS = 'and or versus';
const MOST_PARTS = 6;
const TOPIC = 'noun verb';

// "Compared with last month" leaves this month unsaid.
function withCurrentPeriod(list, today) {
  const periods = list.filter((clue) => is(clue, 'period'));
  if (periods.length !== 1 || !has(list, 'versus')) return list;
  // "Card against cash this year" compares no periods.
  const between = list.slice(
    list.findIndex((it) => is(it, 'versus')),
    list.indexOf(periods[0]),
  );
  if (
    has(list.slice(0, list.indexOf(between[0])), 'noun is name') &&
    has(between, 'noun is name unknown') &&
    !has(list, 'soft.trend')
  )
    return list;
  // What was owed a month ago is not known.
  if (has(list, 'verb.owe is.unpaid is.overdue is.open')) return list;
  const [{ value, current, rolling }] = periods;
  const unit = value.unit ?? rolling?.unit;
  const now = current ?? (unit && whole(today, unit));
  if (!now) return list;
  // "Did sales grow last month?" looks at the month before that one.
  const looksBack =
    !periods[0].isBaseline &&
    is(list[list.indexOf(periods[0]) - 1], 'soft.trend in') &&
    list.filter((it) => is(it, 'versus')).length === 1 &&
    has(list, 'soft.trend');
  const other = (looksBack && value.unit) || now.from === value.from ? whole(value.from, unit, -1) : now;
  const pair = [{ ...periods[0], value: other, ahead: undefined }, periods[0]];
  return list.flatMap((clue) => (clue === periods[0] ? (other === now ? pair : pair.toReversed()) : [clue]));
}

// One question for each of several periods, names or states, with all else shared.
function varying(list, tags) {
  const members = list.filter((clue) => is(clue, tags));
  if (members.length < 2 || members.length > MOST_PARTS) return null;
  return members.map((member) => without(list, LINKS).filter((clue) => clue === member || !members.includes(clue)));
}

// Only the states on both sides of the link vary: "urgent open or pending tickets".
function varyingStates(list) {
  const at = list.findIndex((clue) => is(clue, LINKS));
  const pair = [list.slice(0, at).findLast((it) => !is(it, 'noun')), list.slice(at + 1).find((it) => !is(it, 'noun'))];
  if (
    !pair.every((clue) => is(clue, 'is verb.pay verb.issue')) ||
    list.filter((it) => is(it, TOPIC) && !pair.includes(it)).length > 1
  )
    return null;
  return pair.map((member) => without(list, LINKS).filter((clue) => clue === member || !pair.includes(clue)));
}

// Two clauses, each of which borrows what it does not say itself.
function clauses(list) {
  const at = list.findIndex(
    (clue, index) =>
      is(clue, `${LINKS} to with`) &&
      has(list.slice(0, index), `${TOPIC} is`) &&
      has(list.slice(index), `${TOPIC} is of.balance`),
  );
  // "How many of them" leans on all of the first clause, which no borrowing can do.
  if (at < 0 || has(list.slice(at), 'those')) return null;
  const parts = [list.slice(0, at), list.slice(at + 1)].map((part) => without(part, 'versus'));
  return parts.map((part, index) => {
    const borrowed = (kinds) =>
      kinds.filter((tags) => !has(part, tags)).flatMap((tags) => parts[1 - index].filter((clue) => is(clue, tags)));
    const lead =
      index === 1
        ? borrowed([
            'ask',
            'we us',
            ...(has(part, 'ask verb') ? [] : ['is']),
            ...(has(part, 'noun verb') ? [] : ['noun side']),
          ])
        : [];
    return [
      ...lead,
      ...part,
      // What is owed is owed now, whatever period the other half names.
      ...borrowed(
        has(part, 'verb.owe is.unpaid is.overdue') && has(part, 'ask which who') ? ['name'] : ['period', 'name'],
      ),
      ...(parts.every((it) => has(it, 'noun.items name.item')) ? borrowed(['noun.revenue verb.sell']) : []),
      ...(has(parts[0], 'per by group') ? [] : borrowed(['per by group unit'])),
    ];
  });
}

// Parts that cannot overlap may be added up.
function areApart(plans, varies) {
  if (varies === 'period')
    return plans.every(({ periods: [a] }, at) =>
      plans.slice(at + 1).every(({ periods: [b] }) => a.to < b.from || b.to < a.from),
    );
  const states = plans.map((plan) =>
    plan.states.filter((name) => !plans.every((other) => other.states.includes(name))),
  );
  const declared = states.flat().map((name) => SUBJECTS[plans[0].subject].states[name]);
  return (
    varies === 'name' ||
    (varies === 'state' &&
      declared.length === plans.length &&
      declared.every((it) => it.family && it.family === declared[0].family && !it.within))
  );
}

// "What is overdue, and what is due this week?" has the words of one plan, but its second half asks something new.
function secondQuestionIn(list) {
  const link = list.findIndex(
    (clue, at) => at > 0 && is(clue, 'and') && is(list[at + 1], 'ask which who they soft.it tense'),
  );
  const second = link > 0 && has(list.slice(0, link), `${TOPIC} is`) ? list.slice(link) : [];
  // "And how much do they owe?" asks about the same records, while "and have they paid?" would narrow them.
  return has(second, has(second, 'they those soft.it') ? 'is verb.pay' : `${TOPIC} is not of.balance`) ? second : [];
}

// The plans that answer a question: usually one, and several when it compares or joins things.
export function plansOf(list, setting) {
  const combined = sharePlans(list, setting) || bothConditions(list, setting, 'and follow except');
  if (combined) return combined;
  const single = bestPlan(list, setting);
  const leftover = single.leftover.length > 0 ? single.leftover : secondQuestionIn(list);
  if (single.plan && leftover.length === 0) return { plans: [single.plan] };
  const near = single.near.map(({ plan }) => ({ plans: [plan] }));
  if (has(list, LINKS)) {
    const compares = has(list, 'versus');
    const splits = {
      state: varyingStates(list),
      topic: compares && list.filter((clue) => is(clue, 'period')).length > 1 ? null : clauses(list),
      name: varying(
        [...list, ...(compares ? [{ tag: 'soft.compared' }] : [])],
        list.find((clue) => is(clue, 'name') && list.some((it) => it !== clue && it.tag === clue.tag))?.tag ?? 'none',
      ),
      figure: varying(list, FIGURE_NOUNS),
      period: varying(
        [...withCurrentPeriod(list, setting.today), ...(compares ? [{ tag: 'soft.compared' }] : [])],
        'period',
      ),
    };
    for (const [varies, parts] of Object.entries(splits).filter(([, it]) => it)) {
      const made = parts.map((part) => bestPlan(part, setting));
      const plans = made.map(({ plan }) => plan);
      if (made.every((it) => it.plan && it.leftover.length === 0) && !isSamePlan(plans[0], plans[1])) {
        return {
          plans,
          varies,
          asksDifference: has(list, 'soft.difference'),
          joined: compares ? 'compared' : areApart(plans, varies) ? 'added' : 'listed',
        };
      }
    }
  }
  return (
    bothConditions(list, setting, 'who that with') || { leftover, partial: single.plan, isTorn: single.isTorn, near }
  );
}
