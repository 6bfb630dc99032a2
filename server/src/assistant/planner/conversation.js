import { flawOf } from '../query/plan.js';
import { SUBJECTS } from '../query/subjects/index.js';
import { STRENGTH } from '../query/words/cues.js';
import { candidatesFor, isSamePlan } from './candidates.js';
import { ASKING, continuing, inSetting } from './carrying.js';
import { Clues, FIGURE_NOUNS, has, is, without } from './clues.js';
import { compose } from './compose.js';
import { inYearOf, namesOnlyRecords, nextInLine, spelledOut } from './fragments.js';
import {
  clientIn,
  countsUnnamed,
  endsOnThat,
  isDefinite,
  OURS,
  PARTIES,
  pinned,
  pointsBack,
  regrouped,
  withCompared,
  withLastItem,
} from './pronouns.js';
import { plansOf } from './split.js';
import { asWhole, saysTotal } from './carryOver.js';
import { agree, offering, torn } from './readings.js';
import { wordsOf } from './tokens.js';

const TELLING = `noun verb is of name period days threshold rank group ${ASKING}`;
const RESTATING = 'name noun period is by per who ask.sum ask.list soft.everyone of.net of.gross';

// The subjects on which a plan can go on: its own, its twin if the other side is named, its records or its lines.
function subjectsAfter({ subject: name }, list) {
  const { words, records, lines } = SUBJECTS[name];
  const other = words.side === 'sales' ? 'side.purchases noun.suppliers' : 'side.sales noun.clients';
  const otherKind = words.side === 'sales' ? 'supplier' : 'customer';
  if (words.twin && (has(list, other) || list.some(({ match }) => match?.partyKind === otherKind))) return [words.twin];
  const inPlaces = name === 'items' && has(list, 'name.warehouse noun.warehouses where') && 'stockLevels';
  const wantsRecords = has(list, 'which ask.list') && !has(list, 'noun unit who per by of') && records;
  return [wantsRecords, name, lines, records, inPlaces].filter(Boolean);
}

const continuations = (plan, setting) => (list) =>
  subjectsAfter(plan, list).map((subject, at) => {
    const { words, isFigure, states } = SUBJECTS[subject];
    const clues = new Clues(
      list.map((it) => (is(it, 'soft.cash') && 'cash' in states ? { ...it, tag: 'is.cash' } : it)),
    );
    // "Which invoices?" names the subject again.
    const noun = words.cues.map(({ terms }) => terms[0]).find((it) => it.role === 'takes' && /^noun/.test(it.tags));
    const anchor = noun && !isFigure ? clues.take(noun.tags) : undefined;
    const made = compose(clues, continuing(plan, list, { subject, anchor }), { ...setting, side: words.side });
    return { ...made, strength: STRENGTH.implied, score: -at };
  });

// Each plan of the last answer, changed in the same way.
function overEach({ plans: before, joined, varies }, list, optionsFor) {
  const made = before.map((plan) => plansOf(withCompared(list, plan, inYearOf), optionsFor(plan)));
  if (made.length === 1 || made.some(({ plans }) => plans?.length !== 1)) return made[0];
  const all = made.map((it) => it.plans[0]);
  return { plans: all.filter((plan, at) => all.findIndex((it) => isSamePlan(it, plan)) === at), joined, varies };
}

// The readings of a question: `alone`, as the last plan `changed`, and as a new topic `within` its client and period.
function readingsOf(list, setting, earlier) {
  const side = SUBJECTS[earlier.plans[0].subject]?.words.side;
  const isElliptical = !has(list, `${ASKING} they`);
  const within = (parts, own = list) =>
    overEach(isElliptical ? earlier : { plans: earlier.plans.slice(0, 1) }, own, (plan) => ({
      ...setting,
      side: has(list, 'they') || !has(list, 'noun') ? side : undefined,
      carried: (topic, said) =>
        isElliptical && plan.subject && !parts ? continuing(plan, said, topic) : inSetting(plan, said, topic, parts),
    }));
  const changedBy = (own) =>
    own && earlier.plans[0].subject
      ? overEach(earlier, own, (plan) => ({ ...setting, continued: continuations(plan, setting) }))
      : { leftover: list };
  const spelled = spelledOut(list, earlier.plans[0]);
  const [changed, implied] = [list, spelled].map(changedBy);
  const [top] = candidatesFor(without(list, 'only'), { ...setting, side });
  const alone = plansOf(list, setting);
  return { alone, changed, implied: { ...implied, isAsLikely: spelled?.[0].isAsLikely }, within, top };
}

// After several clients, "do any of them owe us?" is a new question about just those.
function aboutThoseClients(list, { within, top }, last) {
  const isPicked = last.groupBy === 'client' && !last.also && !(last.without && last.refs.length > 0);
  if (!isPicked || !has(list, 'they those') || !(top?.strength > STRENGTH.guessed) || has(list, 'name'))
    return undefined;
  const [asked, other] = within({ names: false }).plans ?? [];
  if (!asked || other || (asked.subject === last.subject && !last.limit)) return undefined;
  const asksWho = has(list, 'those') && !has(list, 'noun ask.sum') && !asked.groupBy && !asked.limit;
  const counts = asksWho && asked.ask === 'count' && { countsGroups: true, countEach: false };
  const plan = { ...asked, also: last, ...(asksWho && { groupBy: 'client', order: undefined }), ...counts };
  return flawOf(plan) ? undefined : { plans: [plan] };
}

// "Do they like us?" asks whether, but not what.
const saysNothing = (list) =>
  has(list, 'yesNo') && without(list, `yesNo they those that tense soft follow and ${OURS}`).length === 0;

// "When did they last pay?" needs an answer before it that named somebody.
function lacksSomebody(list, context) {
  const { groupBy, refs, subject } = context.plans[0];
  const isNamed =
    clientIn(context) ||
    context.item ||
    groupBy ||
    SUBJECTS[subject]?.lists ||
    refs.some(({ kind }) => kind !== 'costs');
  const acts = has(list, 'verb') && (SUBJECTS[subject]?.isFigure || has(list, 'rank.newest period'));
  return has(list, 'they') && !has(list, `name ${PARTIES}`) && acts && !isNamed;
}

// The reading that accounts for most of the conversation stands, unless the question is whole without it.
export function inConversation(spoken, setting, context) {
  if (saysNothing(spoken) || lacksSomebody(spoken, context))
    return offering({ leftover: spoken }, likeliest(without(spoken, 'they'), setting, context));
  const read = likeliest(spoken, setting, context);
  // Asked what they earned, those who were just told their revenue mean what is left of it.
  const isRepeated = has(spoken, 'verb.earn') && context.plans[0].subject === 'revenue' && agree(read, context);
  const net = spoken.map((it) => (is(it, 'verb.earn') ? { ...it, tag: 'noun.profit' } : it));
  if (isRepeated) return torn(spoken, likeliest(net, setting, context), read);
  // Words that change nothing were not understood, unless they ask the same again.
  const isIdle = agree(read, context) && agree(context, read) && !agree(read, plansOf(spoken, setting));
  const asksMore = has(spoken, `howLong where ask.average verb.get ${FIGURE_NOUNS}`) || !has(spoken, RESTATING);
  if (isIdle && asksMore) return torn(spoken, read);
  // No profit is kept for one client.
  const losesClient =
    read.plans?.[0].subject === 'profit' &&
    clientIn(context) &&
    is(spoken[0], 'follow and') &&
    !has(spoken, `${OURS} period`);
  return losesClient ? torn(spoken, read) : read;
}

function likeliest(spoken, setting, context) {
  const opened = spoken.filter((clue, at) => at > 0 || !is(clue, 'and'));
  const [earlier, list] = regrouped(pinned(context, spoken), opened);
  const [last] = earlier.plans;
  const readings = readingsOf(list, setting, earlier);
  const { alone, changed, implied, within, top } = readings;
  const settled = nextInLine(list, last) || aboutThoseClients(list, readings, last);
  if (settled) return settled;
  // "And do we have any stools?" asks what there is, whatever came before.
  if (list[0]?.isOfHaving && has(list, 'name.item soft.cash') && alone.plans && !has(list, 'they those'))
    return offering(alone, changed);
  if (implied.plans && (!changed.plans || implied.isAsLikely || has(list, PARTIES)))
    return torn(list, implied, changed, alone);
  if (last.subject && namesOnlyRecords(list) && alone.plans && !agree(changed, alone)) {
    const isOfThem =
      has(list, 'those that which') ||
      isDefinite(list, setting.question) ||
      ([last.subject, SUBJECTS[last.subject].records].includes(alone.plans[0].subject) &&
        last.ask !== 'count' &&
        !list[0].isOfHaving &&
        wordsOf(setting.question).length <= 4);
    if (changed.plans && isOfThem) return offering(changed, alone);
    if (changed.plans ? has(list, 'ask.count') : has(list, 'those that')) return torn(list, changed, within(), alone);
  }
  // "Tickets", after a client, may be theirs or everyone's.
  const isOneWord = list.length > 0 && list.every((it) => it.first === 0) && has(list, 'noun') && !has(list, PARTIES);
  if (
    isOneWord &&
    !has(list, FIGURE_NOUNS) &&
    clientIn(earlier) &&
    alone.plans &&
    !agree(within({ period: false }), alone) &&
    within().plans
  )
    return torn(list, within({ period: false }), alone);
  const hasTopic =
    top?.strength >= STRENGTH.implied &&
    (has(without(list, PARTIES), 'noun verb of.daysToPay of.winRate') || (has(list, 'of.tax') && has(list, 'period')));
  // "And" before a question that says enough by itself only changes the topic. Nothing of the last one's shape stays.
  const isWhole =
    Boolean(alone.plans) &&
    !pointsBack(without(spoken, 'follow and')) &&
    new Set(list.filter((it) => is(it, TELLING)).map(({ first }) => first)).size > 1 &&
    (hasTopic ||
      has(list, 'is of.price of.cost of.balance of.hours name.warehouse') ||
      (has(list, PARTIES) && has(list, 'rank ask.count')) ||
      (has(list, 'who') && alone.plans[0].subject === 'shifts'));
  const isLedIn = isWhole && is(spoken[0], 'follow and');
  const picksAmong =
    (has(list, 'those soft.among') && !has(list, 'noun')) ||
    countsUnnamed(list) ||
    endsOnThat(list) ||
    (has(list, 'soft.it') && has(list, 'is verb.pay') && !has(list, 'noun name we')) ||
    (has(list, 'yesNo') &&
      !has(list, `noun ${OURS} name`) &&
      !(has(list, 'who') && has(list, 'period')) &&
      !SUBJECTS[last.subject]?.isFigure);

  const ofItem = withLastItem(list, earlier);
  const named = ofItem && within({}, ofItem);
  if (named?.plans && (hasTopic || !changed.plans || earlier.item || countsUnnamed(list) || has(list, 'of.balance')))
    return has(list, 'ask.sum') && has(list, 'we') && has(list, 'verb') && !pointsBack(spoken)
      ? torn(list, named, alone)
      : offering(named, alone);

  const isSwap = list.every((it) => last.refs.some(({ kind }) => it.match?.kind === kind));
  const isFragment =
    isSwap || (!isWhole && !hasTopic && !has(list, `name ${OURS} of.balance`) && !(top?.strength >= STRENGTH.hinted));
  if ((pointsBack(spoken) && !isWhole) || isFragment || (!alone.plans && !hasTopic)) {
    // "They" may be the several clients of the last answer, of whom nothing new can be asked.
    const areSeveral = has(spoken, 'they') && hasTopic && !last.refs.some(({ kind }) => kind === 'client');
    const [first, second] = hasTopic && !picksAmong && !areSeveral ? [within(), changed] : [changed, within()];
    if (first.plans && !(areSeveral && last.groupBy === 'client' && last.limit)) return first;
    const dropsStates = (has(list, 'those') || endsOnThat(list)) && last.states.length > 0;
    const isLost = areSeveral || (last.subject && (!hasTopic || dropsStates));
    if (second.plans && !isLost) return second;
    return offering(first.plans ? { leftover: list.filter((it) => is(it, 'they')) } : first, second, alone);
  }
  if (!alone.plans) return offering(alone, within());

  const isOfThose = isDefinite(list, setting.question) && !has(list, 'rank.best rank.most');
  const isSentence = (has(without(list, 'ask.list'), ASKING) || isOfThose || isLedIn) && !has(list, 'ever');
  const isRelated =
    !last.subject || String(SUBJECTS[top?.plan.subject]?.areas) === String(SUBJECTS[last.subject].areas);
  const isFirmWide = has(list, `${OURS} soft.everyone`) || saysTotal(list);
  // "How much is overdue?" and "who's the worst?" leave out what they are about.
  const isOfParties =
    isWhole &&
    (has(list, 'noun.clients noun.suppliers')
      ? !isRelated || has(list, 'period')
      : alone.plans[0].subject === 'shifts' && !isRelated);
  const isBare = !isOfParties && !has(list, 'name soft.afresh') && !isFirmWide && (!hasTopic || picksAmong);
  const isSpoken =
    isSentence || !has(list, isWhole && !clientIn(earlier) ? 'is of noun' : 'noun side') || has(list, 'per by');
  const dragsShape =
    isWhole &&
    !picksAmong &&
    (has(list, 'side') || (SUBJECTS[last.subject]?.isFigure && last.limit && has(list, 'is')));
  if (isBare && isSpoken && changed.plans && !dragsShape) {
    if (isRelated || (picksAmong && !has(list, 'noun')) || !(isWhole || has(list, 'noun')))
      return offering(changed, alone);
    if (!has(list, 'noun')) return torn(list, changed, alone);
  }
  const picks = has(list, 'rank') && (last.limit || list.some((it) => it.singular && is(it, 'noun')));
  // "Which invoice is the oldest?" may pick among the overdue ones.
  const mayNarrow = picks && last.states.length > 0 && isRelated && !has(list, `is verb name period ever ${OURS}`);
  if (mayNarrow && changed.plans && !agree(changed, alone)) return torn(list, changed, alone);
  // A few keywords are a search of their own, unless they pick one record or name only a figure.
  const isSearch =
    !isSentence &&
    !setting.question.includes('?') &&
    last.subject &&
    !picks &&
    (has(list, 'per by is rank') || !has(list, `${FIGURE_NOUNS} of.tax`));
  return isSearch || has(list, 'ever soft.afresh')
    ? offering(alone, within())
    : asWhole(list, readings, {
        isWhole,
        isLedIn,
        isRelated,
        isSentence,
        isOfThose,
        isAfterBrief: !last.subject,
        partyKind: clientIn(earlier)?.partyKind,
      });
}
