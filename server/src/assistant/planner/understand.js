import { whole } from '../query/calendar.js';
import { nameFinder } from '../query/directories.js';
import { withoutAside } from './asides.js';
import { has, is } from './clues.js';
import { withDescribed, withRanked } from './described.js';
import { shortenings } from './nearest.js';
import { inConversation } from './conversation.js';
import { agree, torn } from './readings.js';
import { afterOpenChoice, LEADS_IN } from './fragments.js';
import { intentOf } from './intents.js';
import { withMention } from './mentions.js';
import { clientIn, hasLoosePronoun, pointsBack, UNSPOKEN, withImpliedThey, withPlace } from './pronouns.js';
import { readQuestion, settingOf } from './read.js';
import { plansOf } from './split.js';
import { wordsOf } from './tokens.js';

const MOST_NAMES = 4;
const MOST_NEAREST = 3;
const MOST_CHOICES = 8;
const ABOUT_A_PARTY = 'verb.owe verb.pay verb.contact field';

const isUnderstood = (meaning) => meaning.intent !== 'unclear';
const resolved = (clue, match) => ({ ...clue, tag: `name.${match.kind}`, match, matches: undefined });

// After one document, "when is it due?" and "what's the balance?" are about it.
function aboutLastDocument(clues, setting) {
  const { document, plans: [last] = [] } = setting.earlier;
  if (!document || clues.length === 0 || (document.isBehind && !has(clues, 'noun.invoices'))) return undefined;
  const isOwn = clues.some((it) => is(it, 'name document rank period ask.count') || (is(it, 'noun') && !it.singular));
  // A list that happens to hold one document is still narrowed as a list.
  const isSingledOut = !last.subject || last.limit === 1;
  // In German and French an invoice is a "she".
  const isShe =
    !last.subject &&
    has(clues, 'they') &&
    has(clues, 'tense.past') &&
    has(clues, 'ask.sum') &&
    !has(clues, 'noun verb is of');
  const asksIfPaid = has(clues, 'verb.pay') && clues.every((it) => is(it, 'verb.pay yesNo tense and soft when'));
  const leans =
    isShe || has(clues, 'soft.it that those')
      ? (isSingledOut || !has(clues, has(clues, 'those') ? 'is verb' : 'is')) &&
        !(last.subject && has(clues, 'those') && !has(clues, 'is verb'))
      : isSingledOut &&
        (asksIfPaid || !has(clues, `we us our they is.overdue follow and ${last.subject ? 'noun verb' : ''}`));
  return leans && !isOwn && intentOf([document, ...clues], setting);
}

// "What's their phone number?" is about the client of the last answer.
function aboutLastClient(clues, setting) {
  const match = clientIn(setting.earlier);
  const leans = has(clues, 'they those field') && has(clues, 'field brief is.email where do') && !has(clues, 'name');
  const own = clues.filter((it) => !is(it, 'they those'));
  return match && leans && intentOf([...own, { tag: 'name.client', match, typed: '', first: -1, last: -1 }], setting);
}

function queryOf(clues, setting) {
  const { plans, isUnanswered } = setting.earlier ?? {};
  const alone = () => plansOf(clues, setting);
  const read = plans ? inConversation(clues, setting, setting.earlier) : alone();
  // What leans on a question that got no answer, or on none at all, can only be guessed at.
  const isAdrift = isUnanswered
    ? pointsBack(clues) || !has(clues, 'noun name we us our who') || (plans && !agree(read, alone()))
    : !plans && hasLoosePronoun(clues.filter((it) => it.typed !== 'ones' || !has(clues, 'is')));
  return read.plans && isAdrift ? { ...torn(clues, read, alone()), isTorn: false, isAdrift } : read;
}

function meaningOf(spoken, given) {
  const [clues, earlier] = withPlace(withImpliedThey(spoken, given.earlier), given.earlier);
  const setting = { ...given, earlier };
  const leaning = earlier && (aboutLastDocument(clues, setting) || aboutLastClient(clues, setting));
  const intent = leaning || intentOf(clues, setting);
  // A bare period or name is a briefing, and no words at all ask for help, unless they go on from the last plan.
  const isBare = ['overview', 'brief'].includes(intent?.intent) && !has(clues, 'brief field attention is.email where');
  const isAdrift = earlier?.isUnanswered && pointsBack(clues);
  const goesOn = isBare && (isAdrift || earlier?.plans?.[0].subject) && has(clues, `period yesNo ${LEADS_IN}`);
  const isSwapped = isBare && intent.client && earlier?.field && has(clues, 'follow and');
  // A name by itself may also be meant for the last plan, which is then one tap away.
  const isLoneName = isBare && intent.client && !goesOn && earlier?.plans?.[0].subject;
  const carried = isLoneName && queryOf([{ ...UNSPOKEN, tag: 'follow' }, ...clues], setting);
  if (intent && !goesOn)
    return { ...(carried?.plans && { near: [carried] }), ...intent, ...(isSwapped && { field: earlier.field }), clues };
  const read = queryOf(clues, setting);
  // What goes on from a refused question is about the same data.
  if (!read.plans && earlier?.isRefused && pointsBack(clues)) return { intent: 'refused', clues };
  if (!read.plans && intent && !isAdrift && !has(clues, 'period')) return { ...intent, clues };
  return { intent: read.plans ? 'query' : 'unclear', ...read, clues };
}

// Settles the names one by one. A name that fits several records, each of which would make sense, is a choice.
function withSettledNames(clues, setting, depth = 0) {
  const name = clues.find((clue) => clue.matches);
  if (!name) return meaningOf(clues, setting);
  if (depth === MOST_NAMES) return { intent: 'unclear', leftover: [name], clues };
  const chosen = name.matches.filter(({ id }) => setting.chosenIds.includes(id));
  const parties = has(clues, ABOUT_A_PARTY) ? name.matches.filter(({ kind }) => kind === 'client') : [];
  const matches = [chosen, parties, name.matches].find((list) => list.length > 0);
  const meaningWith = (match) =>
    withSettledNames(clues.with(clues.indexOf(name), resolved(name, match)), setting, depth + 1);
  const byKind = new Map(
    [...new Map(matches.map((match) => [match.kind, match]))].map(([kind, match]) => [kind, meaningWith(match)]),
  );
  const fitting = matches.filter(({ kind }) => isUnderstood(byKind.get(kind)));
  const [first] = fitting.length ? fitting : matches;
  const meaning = byKind.get(first.kind);
  const isOpen =
    fitting.length > 1 || (fitting.length > 0 && (fitting[0].isAmongMany || name.isDescribed) && chosen.length === 0);
  if (!isOpen) return meaning;
  // A form can be filled in only once it is known for whom.
  if (meaning.intent === 'write' && depth > 0)
    return {
      ...meaning,
      clues: meaning.clues.map((it) => (it.first === name.first ? { ...name, tag: 'unknown' } : it)),
    };
  const near = depth === 0 && fitting.length <= MOST_CHOICES ? fitting.map(meaningWith) : [];
  return { intent: 'choose', name, matches: fitting, pending: meaning, near, clues };
}

// A choice is answered by a name, or by a word that only one of the choices has: "the Ltd one".
function pickedBy(question, [clue, ...more], { clues }) {
  const [words, name] = [wordsOf(question), clues.find((it) => it.matches?.length > 1 || it.isDescribed)];
  const isNamed = (match) => more.length === 0 && clue?.matches?.length === 1 && clue.matches[0].id === match.id;
  const isHinted = (match) => words.length <= 3 && wordsOf(match.name).some((word) => words.includes(word));
  const matches = [isNamed, isHinted].map((test) => name?.matches.filter(test)).find((it) => it?.length === 1);
  return matches && clues.with(clues.indexOf(name), { ...name, matches, isDescribed: false });
}

async function bestOf(ctx, readings, setting, question = setting.question) {
  const meanings = readings.map((clues) => withSettledNames(clues, setting));
  if (meanings.some(isUnderstood)) return meanings.find(isUnderstood);
  const mentioning = await withMention(ctx, meanings[0]);
  const mentioned = mentioning && meaningOf(mentioning, setting);
  if (mentioned && (isUnderstood(mentioned) || mentioned.isTorn)) return mentioned;
  const described = await withDescribed(ctx, readings[0], question);
  return [described && withSettledNames(described, setting)].find((it) => it && isUnderstood(it)) ?? meanings[0];
}

// What was not understood is offered as what it would mean with the fewest words left out.
async function withNearest(meaning, clues, setting, read) {
  const near = [];
  for (const shorter of meaning.isTorn || meaning.isAdrift
    ? []
    : await shortenings(clues, meaning.leftover, setting.question, read)) {
    const it = withSettledNames(shorter, setting);
    const isIdle = it.intent === 'overview' && !has(shorter, 'brief');
    if (!isIdle)
      near.push(
        ...(it.intent === 'choose' || it.isTorn || it.isAdrift
          ? (it.near ?? [])
          : isUnderstood(it)
            ? [it, ...(it.near ?? [])]
            : []),
      );
    if (near.length >= MOST_NEAREST) break;
  }
  return {
    ...meaning,
    near: [...near.slice(0, MOST_NEAREST - 1), ...(meaning.near ?? []).slice(0, 1), ...near, ...(meaning.near ?? [])],
  };
}

function lastPeriodOf(earlier) {
  const { from, to } = earlier?.plans?.[0].periods[0] ?? {};
  const unit =
    from &&
    ['day', 'week', 'month', 'quarter', 'year'].find(
      (it) => whole(from, it).from === from && whole(from, it).to === to,
    );
  return from || to ? { from, to, unit } : undefined;
}

// What a question asks for. `earlier` is what the last answer left: { plans, joined, varies, party, document, choice }.
export async function understand(ctx, { question, chosenIds = [] }, earlier) {
  // The answer to a choice goes on from where its question did.
  const settled = earlier && { ...earlier, isUnanswered: false };
  const setting = { ...settingOf(ctx), chosenIds, question, earlier: chosenIds.length ? settled : earlier };
  // "Ask about this" sends a client's name, which may read as anything: "Sales", "Open".
  const client = chosenIds.length === 1 && (await nameFinder(ctx).withId(chosenIds[0]));
  if (client?.kind === 'client' && client.name === question) return { intent: 'brief', client, clues: [] };
  const read = async (text) =>
    Promise.all((await readQuestion(ctx, text, lastPeriodOf(earlier))).map((clues) => withRanked(ctx, clues)));
  const readings = await read(question);
  const picked = earlier?.choice && chosenIds.length === 0 && pickedBy(question, readings[0], earlier.choice);
  if (picked && !has(readings[0], 'noun verb is')) return withSettledNames(picked, { ...setting, earlier: settled });
  const reopened = earlier?.choice && afterOpenChoice(readings[0], earlier.choice);
  const resumed = reopened && withSettledNames(reopened, { ...setting, earlier: settled });
  if (resumed && isUnderstood(resumed) && resumed.intent !== 'write') return resumed;
  const entire = await bestOf(ctx, readings, setting);
  const rest = !['write', 'guide'].includes(entire.intent) && (await withoutAside(ctx, question, readings[0]));
  const asEntire = () => (isUnderstood(entire) ? entire : withNearest(entire, readings[0], setting, read));
  if (!rest) return asEntire();
  // What is left must stand by itself, or it would lean on the remark that was dropped.
  const naming = (clues) =>
    clues.map((it) => (rest.name && is(it, 'they') ? { ...rest.name, first: it.first, last: it.last } : it));
  const meaning = await bestOf(
    ctx,
    (await read(rest.question)).map(naming),
    { ...setting, earlier: undefined },
    rest.question,
  );
  const stands =
    isUnderstood(meaning) && !['help', 'overview'].includes(meaning.intent) && !hasLoosePronoun(meaning.clues);
  if (stands && rest.isDoubtful && entire.plans && !agree(entire, meaning))
    return { intent: 'unclear', ...torn(readings[0], meaning, entire) };
  return stands && !rest.isDoubtful ? { ...meaning, aside: rest.aside } : asEntire();
}
