import { canGroup, defaultMeasure } from '../query/plan.js';
import { SUBJECTS } from '../query/subjects/index.js';
import { FIGURE_NOUNS, has, is } from './clues.js';
import { clashes } from './states.js';

// Which parts of the last plan a follow-up keeps: all that its own words do not replace.
const PARTY_KINDS = ['client', 'tag', 'place'];
const kindOf = (kind) => (PARTY_KINDS.includes(kind) ? 'client' : kind);
export const ASKING = 'ask which who when yesNo';

// A customer sends no bills, and nothing is sold to a supplier.
function changesSide({ subject: earlier, refs }, { words: { side } }) {
  const { partyKind } = refs.find(({ kind }) => kind === 'client') ?? {};
  const before = SUBJECTS[earlier]?.words.side ?? { customer: 'sales', supplier: 'purchases' }[partyKind];
  return Boolean(side && before) && side !== before;
}

function keptRefs(plan, list, subject) {
  const replaced = has(list, 'except') ? [] : list.filter((it) => it.match).map(({ match }) => kindOf(match.kind));
  if (has(list, 'soft.everyone') || (changesSide(plan, subject) && !has(list, 'they'))) replaced.push('client');
  if (has(list, 'soft.things noun.items is.lowStock is.outOfStock') && has(list, 'which ask.count'))
    replaced.push('item');
  return plan.refs.filter(({ kind }) => !replaced.includes(kindOf(kind)) && kind in subject.refs);
}

function keptPeriods({ periods, subject: earlier }, list, subject) {
  const [first] = Object.keys(subject.dates);
  // What is overdue is so now, unless it is picked from what the figure was made of.
  if (
    SUBJECTS[earlier]?.isFigure &&
    (has(list, 'is.overdue') || (has(list, 'is.unpaid') && has(list, 'side'))) &&
    !has(list, 'those that')
  )
    return [];
  if (!first || has(list, 'period ever now upcoming') || (earlier === 'interactions' && !periods[0]?.from)) return [];
  return periods.map((period) => (period.date in subject.dates ? period : { ...period, date: first }));
}

// These narrow any other state: "open tickets", then "any urgent?". The rest take each other's place.
const NARROWING = ['priority', 'method', 'source', 'kind', 'type'];

function keptStates({ states, notStates }, list, { states: declared, means }) {
  const narrows =
    has(list, 'only except soft.among') ||
    (list.some((it) => is(it, 'those') && it.typed !== 'ones') && !has(list, 'follow'));
  const familyOf = (name) => NARROWING.find((it) => it === (declared[name] ?? declared[means[name]])?.family);
  const startsAfresh = has(list, 'verb') && has(list, 'period we');
  const said = list.filter((it) => is(it, 'is verb.pay verb.owe') || (is(it, 'soft.cash') && 'cash' in declared));
  const families = said.map(({ tag }) => familyOf(tag.split('.')[1]));
  const isReplaced = (name) => !narrows && (families.includes(familyOf(name)) || (startsAfresh && !familyOf(name)));
  // "Which have expired?" cannot narrow those that have not.
  const isRuledOut = (name) =>
    !has(list, 'those') && said.some(({ tag }) => clashes({ states: [name] }, { states: declared }, tag.split('.')[1]));
  const isKept = (name) => name in declared && !isReplaced(name) && !isRuledOut(name);
  return { states: states.filter(isKept), notStates: notStates.filter(isKept) };
}

// The grouping, the ranking and what is asked of them.
function keptShape(plan, list, subject) {
  const asksAnew = has(list, 'which when') && has(list, 'is verb') && !has(list, 'follow and soft.among they those');
  const regroups =
    has(list, 'group unit') ||
    (has(list, 'per by') && has(list, 'noun')) ||
    (asksAnew && !has(list, 'who')) ||
    (has(list, 'who') && plan.groupBy !== 'client') ||
    (has(list, 'which') && has(list, 'noun'));
  const isPinned = list.some(({ match }) => match?.kind === plan.groupBy) && !has(list, 'except');
  const groups = plan.groupBy && !regroups && !isPinned && canGroup(subject, plan.groupBy);
  const isRanked = plan.groupBy ? groups : plan.limit && !regroups;
  const ranks =
    isRanked &&
    (groups || !subject.isFigure) &&
    plan.order &&
    !has(list, 'rank ask.count') &&
    !(has(list, 'those') && has(list, plan.groupBy ? 'is verb' : 'is verb ask.sum') && plan.limit === 1);
  const by =
    plan.order?.by === plan.measure && (has(list, 'of') || subject !== SUBJECTS[plan.subject])
      ? undefined
      : plan.order?.by;
  return {
    ...(groups && { groupBy: plan.groupBy, thenBy: plan.thenBy, without: plan.without, also: plan.also }),
    ...(plan.also?.limit && !has(list, 'name') && 'client' in subject.refs && { also: plan.also }),
    ...(ranks && { order: { ...plan.order, by }, limit: plan.limit, skip: plan.skip }),
    ...(!has(list, `${ASKING} rank of`) &&
      !(subject.isFigure && plan.ask !== 'average') && {
        ask: plan.ask,
        ...{ countEach: plan.countEach, countsGroups: groups && plan.countsGroups, averageEach: plan.averageEach },
      }),
    thresholds: has(list, 'threshold days') ? [] : plan.thresholds.filter((it) => groups || !it.perGroup),
  };
}

// The whole of a plan, on its own subject or a related one.
export function continuing(plan, list, topic) {
  const subject = SUBJECTS[topic.subject];
  const isOwnMeasure = plan.measure !== defaultMeasure(SUBJECTS[plan.subject], plan.states);
  const keepsMeasure =
    isOwnMeasure && plan.measure in subject.measures && !has(list, `of ask.count ask.sum ${FIGURE_NOUNS}`);
  const kept = keptStates(plan, list, subject);
  return {
    ...keptShape(plan, list, subject),
    ...(keepsMeasure && { measure: plan.measure }),
    ...topic,
    states: [...(topic.states ?? []), ...kept.states],
    notStates: kept.notStates,
    refs: keptRefs(plan, list, subject),
    periods: keptPeriods(plan, list, subject),
    usualDate: plan.periods[0]?.date in subject.dates ? plan.periods[0].date : undefined,
    search: subject.searchable ? plan.search : undefined,
    isCarried: true,
  };
}

// Only whom and when it was about, for a question that brings a topic of its own.
export function inSetting(plan, list, topic, { names = true, period = true } = {}) {
  const subject = SUBJECTS[topic.subject];
  // What is owed, in stock or latest is so now, whatever period was being talked about.
  const isOfNow =
    (subject.lists && !has(list, 'is.new')) ||
    (has(list, 'verb.owe is.due is.open rank.newest rank.next days of.daysToPay') && !has(list, 'of.tax'));
  const isOfParty = ({ kind }) => PARTY_KINDS.includes(kind) || !has(list, 'they noun name.client is rank.best');
  return {
    ...topic,
    refs: names ? keptRefs(plan, list, subject).filter(isOfParty) : [],
    periods:
      period && !isOfNow && !has(list, 'is.overdue is.unpaid')
        ? keptPeriods(plan, list, subject).map((it) => ({ ...it, date: Object.keys(subject.dates)[0] }))
        : [],
  };
}
