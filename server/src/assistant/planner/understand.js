import { fold } from '#domain/text.js';
import { nameFinder } from '../query/directories.js';
import { withoutAside } from './asides.js';
import { is } from './clues.js';
import { asksNewOfSeveral, leansOnEarlier, merged, pointsAtOne, pointsBack } from './followUp.js';
import { intentOf } from './intents.js';
import { withMention } from './mentions.js';
import { readQuestion, settingOf } from './read.js';
import { plansOf } from './split.js';
import { wordsOf } from './tokens.js';

const MOST_NAMES = 4;
const ABOUT_A_PARTY = 'verb.owe verb.pay verb.contact field';

const isUnderstood = (meaning) => meaning.intent !== 'unclear';

const resolved = (clue, match) => ({ ...clue, tag: `name.${match.kind}`, match, matches: undefined });

function meaningOf(clues, setting) {
  const intent = intentOf(clues, setting);
  if (intent) return { ...intent, clues };
  const { plans, ...rest } = plansOf(clues, setting);
  return { intent: plans ? 'query' : 'unclear', plans, ...rest, clues };
}

// Settles the names one by one. A name that fits several records, each of which would make sense, is a choice.
function withSettledNames(clues, setting, depth = 0) {
  const name = clues.find((clue) => clue.matches);
  if (!name) return meaningOf(clues, setting);
  if (depth === MOST_NAMES) return { intent: 'unclear', leftover: [name], clues };
  const chosen = name.matches.filter(({ id }) => setting.chosenIds.includes(id));
  const parties = clues.some((clue) => is(clue, ABOUT_A_PARTY))
    ? name.matches.filter(({ kind }) => kind === 'client')
    : [];
  const matches = [chosen, parties, name.matches].find((list) => list.length > 0);
  const meaningWith = (match) =>
    withSettledNames(
      clues.map((clue) => (clue === name ? resolved(clue, match) : clue)),
      setting,
      depth + 1,
    );
  const byKind = new Map(
    [...new Map(matches.map((match) => [match.kind, match]))].map(([kind, match]) => [kind, meaningWith(match)]),
  );
  const fitting = matches.filter(({ kind }) => byKind.get(kind).intent !== 'unclear');
  const [first] = fitting.length ? fitting : matches;
  const meaning = byKind.get(first.kind);
  const isOpen = fitting.length > 1 || (fitting[0]?.isAmongMany && chosen.length === 0);
  return isOpen && meaning.intent !== 'write'
    ? { intent: 'choose', name, matches: fitting, pending: meaning, clues }
    : { ...meaning, isOpen };
}

// A bare name, typed after a choice was offered, answers it.
const answersChoice = (earlier, clues) => earlier.isChoice && clues.length === 1 && is(clues[0], 'name');

// So does a word that only one of the choices has: "the Ltd one".
function pickedBy(question, { clues }) {
  const [words, name] = [wordsOf(question), clues.find((clue) => clue.matches?.length > 1)];
  const matches = name?.matches.filter((match) => wordsOf(match.name).some((word) => words.includes(word)));
  return words.length <= 3 && matches?.length === 1 && clues.with(clues.indexOf(name), { ...name, matches });
}

// The one client that the last answer named, looked up afresh as the role may have changed.
async function partyNamed(ctx, { id, name }) {
  const matches = (await nameFinder(ctx).named([fold(name)])).filter((match) => match.id === id);
  return matches.length > 0 && { tag: 'name', matches, typed: name };
}

// One way of reading a question, in the light of the one before. `party` is whom "they" would stand for.
function inConversation(clues, setting, earlier, party) {
  const they = clues.find((clue) => is(clue, 'they'));
  if (they && leansOnEarlier(clues)) {
    if (party)
      return withSettledNames(
        clues.with(clues.indexOf(they), { ...party, first: they.first, last: they.last }),
        setting,
      );
    if (earlier && asksNewOfSeveral(earlier.clues, clues)) return { intent: 'unclear', leftover: [they], clues };
  }
  if (earlier?.document && pointsAtOne(clues)) return withSettledNames([earlier.document, ...clues], setting);
  const isFollowUp = earlier?.clues.length > 0 && !clues.some((clue) => is(clue, 'do attention help document'));
  if (isFollowUp && (leansOnEarlier(clues, earlier.clues) || answersChoice(earlier, clues))) {
    const meaning = withSettledNames(merged(earlier.clues, clues), setting);
    if (isUnderstood(meaning) || pointsBack(clues)) return meaning;
  }
  // With nothing before it, "they" stands for nobody.
  const dangling = leansOnEarlier(clues) ? clues.filter((it) => is(it, 'they soft.it')) : [];
  const meaning = withSettledNames(clues, setting);
  return dangling.length > 0 && meaning.intent === 'query'
    ? { intent: 'unclear', leftover: dangling, clues, partial: meaning.plans[0] }
    : meaning;
}

async function bestOf(ctx, readings, setting, earlier, party) {
  const meanings = readings.map((clues) => inConversation(clues, setting, earlier, party));
  const mentioning = !meanings.some(isUnderstood) && (await withMention(ctx, meanings[0]));
  return [...meanings, ...(mentioning ? [meaningOf(mentioning, setting)] : [])].find(isUnderstood) ?? meanings[0];
}

// What a question asks for. `earlier` is the context that the last answer left: { clues; isChoice, document, party }.
export async function understand(ctx, { question, chosenIds = [] }, earlier) {
  const setting = { ...settingOf(ctx), chosenIds };
  // "Ask about this" sends a client's name, which may read as anything: "Sales", "Open".
  const client = chosenIds.length === 1 && (await nameFinder(ctx).withId(chosenIds[0]));
  if (client?.kind === 'client' && client.name === question)
    return meaningOf([resolved({ typed: question }, client)], setting);
  const read = (text) => readQuestion(ctx, text, earlier?.clues.find((clue) => is(clue, 'period'))?.value);
  const party = earlier?.party && (await partyNamed(ctx, earlier.party));
  const readings = await read(question);
  const whole = await bestOf(ctx, readings, setting, earlier, party);
  const picked = earlier?.isChoice && ['unclear', 'help'].includes(whole.intent) && pickedBy(question, earlier);
  if (picked) return withSettledNames(picked, setting);
  const rest = whole.intent !== 'write' && (await withoutAside(ctx, question, readings[0]));
  if (!rest) return whole;
  // What is left must stand by itself, or it would lean on the remark that was dropped.
  const standing = (await read(rest.question)).filter((clues) => rest.name || !leansOnEarlier(clues));
  const meaning = standing.length > 0 && (await bestOf(ctx, standing, setting, undefined, rest.name));
  return meaning && isUnderstood(meaning) && meaning.intent !== 'help' ? { ...meaning, aside: rest.aside } : whole;
}
