import { flawOf, planOf } from '../query/plan.js';
import { SUBJECTS } from '../query/subjects/index.js';
import { is } from './clues.js';
import { readGroup, readRank } from './grouping.js';
import { readAsk, readDuration, readMeasure, readThresholds } from './measures.js';
import { isAdjective, readNames, readStates } from './states.js';
import { readTimes } from './timing.js';

const WAITING = ['unpaid', 'overdue', 'notDue', 'awaiting', 'expiring', 'open', 'pending', 'waitingOnUs', 'new'];
const WHILE_READING = ['anchor', 'head', 'isStock', 'datedBy', 'isCarried', 'usualDate'];

// "Clients with no invoices" and "what hasn't sold" ask for those that nothing matches.
function readWithout(clues, plan, subject) {
  const hasHead = clues.has('who noun.clients noun.suppliers noun.items noun.employees') || plan.groupBy;
  if (!hasHead || subject.lists || plan.subject === 'stockLevels') return;
  const denied = [
    plan.anchor,
    ...clues.list.filter((clue) => is(clue, 'verb is.paidLate is.paidOnTime is.overdue is.unpaid')),
  ].find((clue) => {
    const negation = clue && clues.negationOf(clue);
    const isOfClient =
      is(clue, 'is.paidLate') || (is(clue, 'is.overdue') && !clues.earlier(negation, 'noun.invoices verb.owe those'));
    return is(negation, 'no') || (negation && (clue === plan.anchor || isOfClient));
  });
  plan.without ||= Boolean(denied && clues.takeNegation(denied)) || clues.has('is.inactive');
}

// "Has Harbour paid its last invoice?" asks how that invoice stands, not for the last one that was paid.
function asksHowOneStands(clues, plan) {
  return clues.has('yesNo') && plan.anchor?.singular && is(clues.before(plan.anchor), 'rank');
}

// "Did Harbour accept the quote?" is about their latest, however an older one was answered.
const asksAboutLatestProposal = (clues, plan) =>
  plan.subject === 'proposals' &&
  plan.anchor?.singular &&
  clues.has('name.client') &&
  clues
    .all('is.accepted is.declined is.handled')
    .some(
      (it) =>
        clues.has('yesNo') ||
        (clues.precedes(it, plan.anchor) && !isAdjective(clues, it) && !clues.has('ask which who when')),
    ) &&
  !clues.has('rank ever period days');

// How long a client takes to pay is the figure on their card, unless an average or only some invoices are asked for.
function asUsualTimeToPay(clues, plan) {
  const { refs, thresholds, groupBy, order, limit, skip } = plan;
  const isOfClients = groupBy
    ? groupBy === 'client'
    : !limit &&
      !(clues.has('noun.invoices') && thresholds.length > 0) &&
      refs.some(({ kind, excluded }) => kind === 'client' && !excluded);
  const isOfAllPaid =
    plan.states.join() === 'paid' && plan.periods.length + plan.notStates.length === 0 && !plan.without;
  const asksAverage = clues.has('ask.average') && !clues.has('soft.usually') && !groupBy;
  if (plan.subject !== 'invoices' || plan.measure !== 'daysToPay' || !isOfClients || !isOfAllPaid || asksAverage)
    return plan;
  const usual = planOf({
    subject: 'payers',
    ...{ refs, limit, skip },
    thresholds: thresholds.map((it) => ({ ...it, perGroup: false })),
    order: groupBy && order,
    ask: plan.countsGroups ? 'count' : 'list',
  });
  return flawOf(usual) ? plan : usual;
}

// "Who has never paid late" are those who have paid, and are not late now either.
function asNeverLate(plan) {
  if (!plan.without || plan.groupBy !== 'client' || plan.states.join() !== 'paidLate') return plan;
  // Asked again, the plan carries this same condition, and within itself it would cancel out.
  const also = { ...plan, states: ['everLate'], also: undefined };
  return planOf({ ...plan, without: false, states: ['paid'], also });
}

// A list shows since when its records have waited, but neither it nor a sum of money says how long something took.
function showsHowLong({ measure, ask, order, states }, subject) {
  const { unit } = subject.measures[measure] ?? {};
  const isWaiting = states.some((name) => WAITING.includes(name)) || 'contact' in subject.states;
  return ['days', 'hours'].includes(unit) || ((!ask || unit !== 'money') && (order || subject.lists || isWaiting));
}

const asksForMoney = (clue) => is(clue, 'money') || (is(clue, 'ask.sum') && /much$/i.test(clue.typed));

// Reads the conditions of a question onto one subject. The plan stands only if `leftover` is empty.
export function compose(clues, topic, { today, currency, side }) {
  const subject = SUBJECTS[topic.subject];
  const draft = { states: [], notStates: [], refs: [], periods: [], thresholds: [], ...topic };
  draft.isStock = 'value' in subject.measures && clues.has('noun.stock');
  if (is(draft.anchor, 'noun.stock')) draft.anchor = clues.list.find((it) => is(it, 'noun.items'));
  // How much of some invoices has been paid includes what was paid in part.
  const asksPart = draft.isCarried && 'paid' in subject.measures && clues.has('ask.sum') && !clues.has('not no');
  if (asksPart && clues.take('verb.pay verb.collect')) draft.measure = topic.measure = 'paid';
  clues.takeAll('brief');
  topic.measure ??= readDuration(clues, subject);
  draft.measure ??= topic.measure;
  readWithout(clues, draft, subject);
  if (asksHowOneStands(clues, draft)) clues.takeAll('is verb.pay');
  // "When is their last invoice due?" does not pass over a paid one.
  if (draft.anchor?.singular && is(clues.before(draft.anchor), 'rank.newest') && !clues.has('period'))
    clues.takeAll('is.due');
  if (asksAboutLatestProposal(clues, draft)) {
    clues.takeAll('is.accepted is.declined is.handled');
    Object.assign(draft, { order: { by: 'issued', direction: 'desc' }, limit: 1 });
  }
  // "Does Harbour owe more than 500?" is answered by all that they owe, not by their invoices over 500.
  if (clues.has('yesNo') && clues.has('name.client') && is(draft.anchor, 'verb.owe')) clues.takeAll('threshold');
  readStates(clues, draft, subject);
  readNames(clues, draft, subject);
  readGroup(clues, draft, subject, side);
  readMeasure(clues, draft, subject);
  readRank(clues, draft, subject);
  readTimes(clues, draft, subject, today);
  readAsk(clues, draft, subject);
  readThresholds(clues, draft, subject, currency);
  if (!draft.order && clues.has('when') && is(draft.anchor, 'verb') && draft.refs.length && !draft.groupBy) {
    draft.order = { by: Object.keys(subject.dates)[0], direction: 'desc' };
  }

  if (showsHowLong(draft, subject)) clues.takeAll('howLong');
  if (draft.order && !draft.order.by && !draft.order.column) draft.order.by = draft.measure;
  // "Is Harbour our biggest client?" is answered by who is.
  if (draft.groupBy && (draft.isCarried || (draft.limit && draft.head)))
    draft.refs = draft.refs.filter((it) => it.kind !== draft.groupBy || it.excluded);

  if (draft.groupBy === 'category')
    draft.refs = draft.refs.filter((it) => it.kind !== 'costs' || it.excluded || clues.has('name.costs'));

  const parts = Object.fromEntries(Object.entries(draft).filter(([name]) => !WHILE_READING.includes(name)));
  // Days past due may have made the invoices unpaid ones, whose figure is their balance.
  const plan = planOf({
    ...parts,
    measure: clues.has('of') || topic.measure || !('unpaid' in subject.states) ? parts.measure : undefined,
  });
  // A question about money is not answered by a count of people.
  const lacksMoney =
    !Object.values(subject.measures).some(({ unit }) => unit === 'money') ||
    (subject.lists === 'client' && !plan.measure);
  const leftover = [...clues.leftover(), ...(lacksMoney && !plan.measure ? clues.list.filter(asksForMoney) : [])];
  return {
    plan: asNeverLate(asUsualTimeToPay(clues, plan)),
    leftover: leftover.length === 0 && flawOf(plan) ? clues.list : leftover,
  };
}
