import { canGroup, canNarrowTo, TIME_GROUPS } from '../query/plan.js';
import { is, nameOf } from './clues.js';
import { dateCueOf, dateOrderOf } from './dateOrder.js';

const GROUP_OF_NOUN = {
  clients: 'client',
  suppliers: 'client',
  items: 'item',
  warehouses: 'warehouse',
  accounts: 'account',
  employees: 'employee',
};
const SIZE_RANKS = {
  most: 'desc',
  biggest: 'desc',
  best: 'desc',
  sorted: 'desc',
  least: 'asc',
  smallest: 'asc',
  worst: 'asc',
};
const DATE_RANKS = 'rank.oldest rank.newest rank.next';
const USUAL_TOP = 10;

function groupNamedBy(clue, subject) {
  const name = is(clue, 'noun') ? GROUP_OF_NOUN[nameOf(clue)] : is(clue, 'unit group') && nameOf(clue);
  const names = ['employee', 'user'].includes(name) ? [name, 'user', 'employee'] : [name];
  return names.find((it) => it && canGroup(subject, it));
}

// Whether "clients" is what the question asks for, as in "clients who owe us" but not "what do clients owe us".
function isHead(clues, noun, plan) {
  const next = clues.after(noun);
  if (noun.singular && is(next, 'noun') && next.first === noun.last + 1) return false;
  if (is(clues.before(noun, 'number our is soft.distinct'), 'rank which ask.count') || plan.without) return true;
  // "What does a client spend on average"
  if (noun.singular && clues.has('ask.average') && !is(plan.anchor, 'noun.invoices') && !clues.has('of')) return true;
  const comesFirst = !plan.anchor || clues.precedes(noun, plan.anchor);
  return (
    (comesFirst && !clues.has('ask.sum ask.average of.daysToPay howLong')) ||
    is(clues.after(noun), 'that who with') ||
    clues.has('rank')
  );
}

// "Who has the biggest invoice" asks for one invoice. "Who has the most invoices" asks for a count by client.
function ranksRecords(clues, plan, subject) {
  const rank = clues.find('rank');
  if (!rank || subject.isFigure) return false;
  const next = clues.after(rank, 'number is verb');
  const isByNamedDate = is(rank, DATE_RANKS) && is(dateCueOf(clues, rank), 'is') && !clues.has('number many');
  return (
    isByNamedDate ||
    (next === plan.anchor && is(next, 'noun') && !is(rank, 'rank.most rank.least')) ||
    (is(rank, 'rank.newest') && !is(next, 'noun')) ||
    (is(rank, 'rank.newest rank.oldest') &&
      is(plan.anchor, 'verb') &&
      !is(plan.anchor, 'verb.owe') &&
      !clues.has('number'))
  );
}

// "By client and month". What a plan can be narrowed to comes first, and is then broken down.
function readSecondGroup(clues, plan, subject) {
  const isLinked = (clue) =>
    is(clue, 'group') || is(clues.before(clue), 'per by') || (is(clues.before(clue), 'and') && clues.has('per by'));
  const second = clues
    .all('noun unit group')
    .find((it) => isLinked(it) && ![undefined, plan.groupBy].includes(groupNamedBy(it, subject)));
  if (!plan.head || !second || clues.has('rank ask.average')) return;
  const pair = [plan.groupBy, groupNamedBy(second, subject)];
  const [first] = pair
    .filter((it) => canNarrowTo(subject, it))
    .sort((a, b) => TIME_GROUPS.includes(a) - TIME_GROUPS.includes(b));
  if (!first) return;
  Object.assign(plan, { groupBy: first, thenBy: pair.find((it) => it !== first) });
  if (is(clues.before(clues.use(second)), 'per by')) clues.use(clues.before(second));
}

// "Who sold the most" asks for a colleague, and "who did we sell the most to" for a client.
function asksWhoDidIt(clues, who, subject) {
  // In German, the verb stands at the end.
  const verb = /^wer$/i.test(who.typed) ? clues.list.find((it) => is(it, 'verb')) : clues.after(who);
  const isObject =
    clues.has('we us to soft.passive') ||
    /^(been|got|get|gets)$/.test(verb?.follows) ||
    /^(whom|we[mn])$/i.test(who.typed);
  if (is(verb, 'verb.reply is.handled is.resolved') && !subject.documentType && !isObject) return true;
  if (!subject.documentType && !subject.isFigure)
    return 'contact' in subject.states && is(verb, 'verb.add verb.earn verb.issue');
  return subject.words.side !== 'purchases' && !isObject && is(verb, 'verb.add verb.sell verb.issue');
}

export function readGroup(clues, plan, subject, side) {
  const take = (clue) => {
    plan.groupBy = groupNamedBy(clue, subject);
    plan.head = clues.use(clue);
  };
  for (const link of clues.all('per by')) {
    const next = clues.after(link, 'our');
    if (next && next === plan.anchor) clues.use(link);
    const isAgent = is(link, 'by') && is(clues.before(link), 'verb') && is(next, 'noun') && !next.singular;
    if (!plan.head && !isAgent && groupNamedBy(next, subject)) take((clues.use(link), next));
  }
  // "The status of the quote" is in its row.
  if (plan.anchor?.singular && !plan.head) clues.take('group.status');
  const time = clues.find('group') ?? (clues.has('rank which') && clues.find('unit'));
  if (!plan.head && time && groupNamedBy(time, subject)) take(time);
  readSecondGroup(clues, plan, subject);
  if (!plan.groupBy && canGroup(subject, 'source') && clues.take('where')) plan.groupBy = 'source';

  const ownParty =
    subject.areas.includes('crm') || subject.areas.includes('helpdesk') || side === 'sales' ? 'clients' : 'suppliers';
  for (const noun of clues.all('noun').filter((it) => groupNamedBy(it, subject))) {
    if (is(noun, 'noun.clients noun.suppliers') && nameOf(noun) !== ownParty) continue;
    // Most who inquire are no clients yet.
    const countsSenders =
      plan.subject === 'inquiries' &&
      clues.has('ask.count') &&
      is(noun, 'noun.clients') &&
      clues.precedes(noun, plan.anchor);
    const isAsked = is(noun, 'noun.warehouses') || (isHead(clues, noun, plan) && !countsSenders);
    const countsUnits =
      is(noun, 'noun.items') && clues.has('ask.count') && !plan.without && !clues.has('soft.distinct');
    if (!plan.head && !plan.groupBy && isAsked && !countsUnits && !ranksRecords(clues, plan, subject)) take(noun);
    else if (
      !isAsked ||
      countsUnits ||
      ranksRecords(clues, plan, subject) ||
      plan.groupBy === groupNamedBy(noun, subject)
    )
      clues.use(noun);
  }
  const who = clues.takeAll('who')[0];
  const whom = subject.who === undefined ? 'client' : subject.who;
  const isAsked = who && !plan.groupBy && !ranksRecords(clues, plan, subject);
  const isByStaff = who && asksWhoDidIt(clues, who, subject);
  if (isAsked && plan.subject === 'shifts' && (plan.without || clues.has('of.hours ask.count')))
    plan.groupBy = 'employee';
  else if (
    isAsked &&
    plan.subject === 'interactions' &&
    plan.refs.some((it) => it.kind === whom && !it.excluded) &&
    !isByStaff
  )
    return;
  else if (isAsked && whom && canGroup(subject, whom))
    plan.groupBy = (clues.has('is.assigned') || isByStaff) && canGroup(subject, 'user') ? 'user' : whom;
  else if (isAsked && clues.has('rank.most rank.least'))
    plan.groupBy = ['employee', 'client'].find((it) => canGroup(subject, it));
}

function orderOf(clues, plan, subject, rank) {
  const kind = nameOf(rank);
  const next = clues.after(rank, 'number is verb ask.count');
  const dateNames = Object.keys(subject.dates);
  const isLate = plan.states.includes('overdue');
  const ranksRecordsByCount =
    plan.groupBy && next === plan.anchor && is(next, 'noun') && !next.singular && !subject.isFigure;
  const isByLateness =
    is(rank, 'rank.most rank.least') &&
    isLate &&
    is(clues.after(rank), 'is.overdue') &&
    !ranksRecordsByCount &&
    !clues.has('ask.sum money of.balance');
  if (kind === 'longest' && subject.measures[plan.measure]?.cues) return { by: plan.measure, direction: 'desc' };
  if (kind === 'longest' || isByLateness || (is(rank, 'rank.oldest') && isLate)) {
    return {
      by: 'due' in subject.dates && plan.states.length ? 'due' : dateNames[0],
      direction: kind === 'least' ? 'desc' : 'asc',
    };
  }
  if (is(rank, DATE_RANKS)) return dateOrderOf(clues, plan, subject, rank);
  const counts =
    (ranksRecordsByCount && ['most', 'least'].includes(kind) && !clues.has('ask.sum of')) ||
    clues.has('ask.count of.often');
  const byCount = plan.groupBy && (!plan.measure || (counts && plan.measure !== 'qty'));
  // The worst debt is the biggest.
  const isBurden = kind === 'worst' && ['balance', 'daysToPay', 'daysOverdue'].includes(plan.measure);
  return { by: byCount ? 'count' : plan.measure, direction: isBurden ? 'desc' : SIZE_RANKS[kind] };
}

export function readRank(clues, plan, subject) {
  const rank = clues.find('rank.oldest rank.newest rank.longest') ?? clues.find('rank');
  if (!rank || (subject.isFigure && !plan.groupBy)) return;
  // "The biggest invoice per client" is no ranking of clients.
  if (plan.groupBy && clues.has('per') && ranksRecords(clues, plan, subject)) return;
  // "Are they our biggest?" ranks no invoices.
  if (!plan.groupBy && clues.has('yesNo') && clues.has('they name.client') && !clues.after(rank)) return;
  const order = orderOf(clues, plan, subject, rank);
  if (!order.by || !order.direction) return;
  const agrees = (it) => it === rank || is(it, 'rank.best') || SIZE_RANKS[nameOf(it)] === order.direction;
  const ranks = clues
    .all('rank')
    .filter(agrees)
    .map((it) => clues.use(it));
  if (order.by === 'count') clues.takeAll('ask.count of.often');
  const number = clues.all('number').find((it) => !it.isMoney && Number.isInteger(it.value) && it.value > 0);
  const noun = plan.head ?? plan.anchor;
  const isSorting = clues.has('many') || ranks.every((it) => is(it, 'rank.sorted'));
  // "Of all our clients, who spent the most?"
  const picksOne = clues.has('soft.one') || (clues.has('soft.ofAll') && clues.precedes(noun, rank));
  const isPlural = is(noun, 'noun unit') && !noun.singular && !picksOne && !(plan.groupBy && !plan.head);
  const place = !number && !isPlural && is(clues.before(rank), 'place') && clues.take('place');
  if (place) plan.skip = nameOf(place) - 1;
  plan.order = order;
  plan.limit =
    clues.use(number)?.value ?? (isSorting ? undefined : isPlural || clues.has('soft.plural') ? USUAL_TOP : 1);
}
