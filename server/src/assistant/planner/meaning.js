import { has, is } from './clues.js';
import { inConversation } from './conversation.js';
import { LEADS_IN } from './fragments.js';
import { intentOf, orderIn } from './intents.js';
import { aboutLastClient, aboutLastDocument, withLastRecord } from './lastRecord.js';
import { clientIn, hasLoosePronoun, pointsBack, unspoken, withImpliedThey, withPlace } from './pronouns.js';
import { agree, isUnderstood, offering, torn } from './readings.js';
import { plansOf } from './split.js';
import { withUnsaid } from './unsaid.js';

const MOST_NAMES = 4;
const MOST_CHOICES = 8;
const ABOUT_A_PARTY = 'verb.owe verb.pay verb.contact field';

const asking = (clues, ...near) => ({ intent: 'unclear', leftover: clues, isTorn: true, near, clues });
const resolved = (clue, match) => ({ ...clue, tag: `name.${match.kind}`, match, matches: undefined });

// A name by itself takes the place of the last one. After an answer about nobody, it may as well ask for a briefing.
function afterLoneName(brief, clues, setting) {
  const [last] = setting.earlier.plans;
  const carried = queryOf([...unspoken('follow'), ...clues], setting);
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
  const [clues, earlier] = withPlace(withUnsaid(withImpliedThey(spoken, given.earlier), given), given.earlier);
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
export function withSettledNames(clues, setting, depth = 0) {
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
