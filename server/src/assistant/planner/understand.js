import { unitOf } from '../query/calendar.js';
import { nameFinder } from '../query/directories.js';
import { THEY, withoutAside } from './asides.js';
import { has, is, without } from './clues.js';
import { withDescribed, withRanked } from './described.js';
import { shortenings } from './nearest.js';
import { inConversation } from './conversation.js';
import { agree, offering, torn } from './readings.js';
import { afterOpenChoice, LEADS_IN } from './fragments.js';
import { intentOf, orderIn } from './intents.js';
import { withMention } from './mentions.js';
import { clientIn, hasLoosePronoun, pointsBack, UNSPOKEN, withImpliedThey, withPlace } from './pronouns.js';
import { readQuestion, settingOf } from './read.js';
import { plansOf } from './split.js';
import { wordsOf } from './tokens.js';
import { withUnsaid } from './unsaid.js';

const MOST_NAMES = 4;
const MOST_NEAREST = 3;
const MOST_CHOICES = 8;
const SETTLING = 'verb.pay is.accepted is.declined is.viewed is.handled';
const ABOUT_A_PARTY = 'verb.owe verb.pay verb.contact field';

const isUnderstood = (meaning) => meaning.intent !== 'unclear';
const asking = (clues, ...near) => ({ intent: 'unclear', leftover: clues, isTorn: true, near, clues });
const resolved = (clue, match) => ({ ...clue, tag: `name.${match.kind}`, match, matches: undefined });

// After one document, "when is it due?" and "what's the balance?" are about it.
function aboutLastDocument(clues, setting) {
  const { document, plans: [last] = [] } = setting.earlier;
  const [number, ...more] = without(clues, LEADS_IN);
  if (document && !last.subject && is(number, 'number') && more.length === 0 && Number.isInteger(number.value))
    return intentOf([{ ...number, tag: 'document', type: document.type, serial: number.value }], setting);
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
  const asksIfPaid =
    has(clues, SETTLING) &&
    clues.every((it) => is(it, `${SETTLING} yesNo tense and soft when us ${has(clues, 'when') ? '' : 'they'}`));
  const leans =
    isShe || has(clues, 'soft.it that those')
      ? (isSingledOut || !has(clues, has(clues, 'those') ? 'is verb' : 'is')) &&
        !(last.subject && has(clues, 'those') && !has(clues, 'is verb'))
      : isSingledOut &&
        (asksIfPaid || !has(clues, `we us our they is.overdue follow and ${last.subject ? 'noun verb' : ''}`));
  const isOfOthers = has(clues, 'they') && has(clues, 'those');
  return leans && !isOwn && !isOfOthers && intentOf([document, ...clues], setting);
}

// "What's their phone number?" is about the client of the last answer.
function aboutLastClient(clues, setting) {
  const match = clientIn(setting.earlier);
  const isBare =
    clues.every((it) => !is(it, 'noun') || it.singular) &&
    (setting.earlier.field || !has(clues, 'ask which rank when'));
  const leans =
    (has(clues, 'they those field') || (isBare && has(clues, 'is.email'))) &&
    has(clues, 'field brief is.email where do') &&
    !has(clues, 'name');
  const own = clues.filter((it) => !is(it, 'they those'));
  return match && leans && intentOf([...own, { tag: 'name.client', match, typed: '', first: -1, last: -1 }], setting);
}

// "Send them a reminder" and "they just paid it" are about the client or the document of the last answer.
function withLastRecord(clues, earlier) {
  const match = clientIn(earlier);
  if (!earlier || has(clues, 'name.client document') || !has(clues, 'they those that soft.it')) return clues;
  const isOfDocument = earlier.document && !earlier.document.isBehind && !has(clues, 'they do.create');
  if (isOfDocument) return [earlier.document, ...clues];
  return match ? [{ ...UNSPOKEN, tag: 'name.client', match }, ...clues] : clues;
}

// A name by itself takes the place of the last one. After an answer about nobody, it may as well ask for a briefing.
function afterLoneName(brief, clues, setting) {
  const [last] = setting.earlier.plans;
  const carried = queryOf([{ ...UNSPOKEN, tag: 'follow' }, ...clues], setting);
  if (!carried.plans) return { ...brief, near: carried.near, clues };
  const replaces = last.refs.some(({ kind }) => kind === 'client') || last.states.includes('unpaid');
  return replaces ? { intent: 'query', ...carried, near: [brief], clues } : asking(clues, carried, brief);
}

// A reading that has lost whom "they" stands for does not stand. The question is then read as if it named them.
function withTheirClient(read, clues, setting) {
  const match = has(clues, 'they') && !has(clues, 'name.client') && clientIn(setting.earlier);
  if (
    !match ||
    read.plans?.every(({ refs, also }) => also || refs.some(({ kind }) => ['client', 'item'].includes(kind)))
  )
    return read;
  const named = plansOf(
    clues.map((it) => (is(it, 'they') ? { ...it, tag: 'name.client', match } : it)),
    setting,
  );
  return named.plans ? named : offering(named, read);
}

function queryOf(clues, setting) {
  const { plans, isUnanswered } = setting.earlier ?? {};
  const alone = () => plansOf(clues, setting);
  const followed = plans ? inConversation(clues, setting, setting.earlier) : alone();
  const read = withTheirClient(followed, clues, setting);
  // What leans on a question that got no answer, or on none at all, can only be guessed at.
  const isAdrift = isUnanswered
    ? pointsBack(clues) || !has(clues, 'noun name we us our who') || (plans && !agree(read, alone()))
    : !plans && hasLoosePronoun(clues.filter((it) => !it.typed.endsWith('ones') || !has(clues, 'is name')));
  return read.plans && isAdrift ? { ...torn(clues, read, alone()), isTorn: false, isAdrift } : read;
}

function meaningOf(spoken, given) {
  const [clues, earlier] = withPlace(withUnsaid(withImpliedThey(spoken, given.earlier), given.earlier), given.earlier);
  const setting = { ...given, earlier };
  const order = orderIn(clues, setting);
  if (order) return { ...order, clues: withLastRecord(clues, earlier) };
  const leaning = earlier && (aboutLastDocument(clues, setting) || aboutLastClient(clues, setting));
  const intent = leaning || intentOf(clues, setting);
  // A bare period or name is a briefing, unless it goes on from the last plan.
  const isBare = ['overview', 'brief'].includes(intent?.intent) && !has(clues, 'brief field attention is.email where');
  const isAdrift = earlier?.isUnanswered && pointsBack(clues);
  const goesOn = isBare && (isAdrift || earlier?.plans?.[0].subject) && has(clues, `period yesNo ${LEADS_IN}`);
  if (isBare && intent.client && earlier?.field) return { ...intent, field: earlier.field, clues };
  if (isBare && intent.client && !goesOn && earlier?.plans?.[0].subject) return afterLoneName(intent, clues, setting);
  if (intent && !goesOn) return { ...intent, clues };
  const read = queryOf(clues, setting);
  // What goes on from a refused question is about the same data.
  if (!read.plans && earlier?.isRefused && pointsBack(clues)) return { intent: 'refused', clues };
  if (!read.plans && intent && !isAdrift && !has(clues, 'period')) return { ...intent, clues };
  return { intent: read.plans ? 'query' : 'unclear', ...read, clues };
}

// A word with two meanings, both of which make a question, is asked about.
function inEitherSense(clues, setting) {
  const word = clues.find((clue) => clue.options?.includes(clue.tag));
  if (!word) return meaningOf(clues, setting);
  const senses = word.options.map((tag) =>
    inEitherSense(clues.with(clues.indexOf(word), { ...word, tag, options: undefined }), setting),
  );
  const [first, ...others] = senses.filter(isUnderstood);
  return others.every((it) => first.plans && agree(first, it)) ? (first ?? senses[0]) : asking(clues, first, ...others);
}

// "The timber people, Cascade" names one firm twice.
const withoutRepeatedNames = (clues) =>
  clues.filter((clue, at) => {
    const before = clues[at - 1];
    const isPeople =
      is(clue, 'noun.clients') && is(before, 'name.client') && before.last + 1 === clue.first && !clue.singular;
    const isRepeated = clue.match && clues.slice(0, at).some(({ match }) => match?.id === clue.match.id);
    return !isPeople && !(isRepeated && !has(clues, 'versus not except'));
  });

// Settles the names one by one. A name that fits several records, each of which would make sense, is a choice.
function withSettledNames(clues, setting, depth = 0) {
  const name = clues.find((clue) => clue.matches);
  if (!name) return inEitherSense(withoutRepeatedNames(clues), setting);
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
  const meaning = described && withSettledNames(described, setting);
  const isNearer = meaning && (isUnderstood(meaning) || !described.some((it) => it.isDescribed));
  return isNearer ? { ...meaning, spoken: described } : meanings[0];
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
  return from || to ? { from, to, unit: unitOf({ from, to }) } : undefined;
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
  const asEntire = () =>
    isUnderstood(entire) ? entire : withNearest(entire, entire.spoken ?? readings[0], setting, read);
  if (!rest) return asEntire();
  // What is left must stand by itself, or it would lean on the remark that was dropped.
  const naming = (clues) =>
    clues.map((it) => (rest.name && is(it, THEY) ? { ...rest.name, first: it.first, last: it.last } : it));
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
