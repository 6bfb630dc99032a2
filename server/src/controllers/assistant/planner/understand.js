import { fold } from '#domain/text.js';
import { nameFinder } from '../query/directories.js';
import { is } from './clues.js';
import { asksNewOfSeveral, leansOnEarlier, merged, pointsAtOne } from './followUp.js';
import { intentOf } from './intents.js';
import { readQuestion, settingOf } from './read.js';
import { plansOf } from './split.js';

const MOST_NAMES = 4;
const ABOUT_A_PARTY = 'verb.owe verb.pay verb.contact field';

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

// The one client that the last answer named, looked up afresh as the role may have changed.
async function partyNamed(ctx, { id, name }) {
  const matches = (await nameFinder(ctx).named([fold(name)])).filter((match) => match.id === id);
  return matches.length > 0 && { tag: 'name', matches, typed: name };
}

// What a question asks for. `earlier` is the context that the last answer left: { clues; isChoice, document, party }.
export async function understand(ctx, { question, chosenIds = [] }, earlier) {
  const setting = { ...settingOf(ctx), chosenIds };
  const earlierPeriod = earlier?.clues.find((clue) => is(clue, 'period'))?.value;
  const party = earlier?.party && (await partyNamed(ctx, earlier.party));
  const meanings = (await readQuestion(ctx, question, earlierPeriod)).map((clues) => {
    const they = clues.find((clue) => is(clue, 'they'));
    if (they && earlier && leansOnEarlier(clues)) {
      if (party)
        return withSettledNames(
          clues.map((clue) => (clue === they ? { ...they, ...party } : clue)),
          setting,
        );
      if (asksNewOfSeveral(earlier.clues, clues)) return { intent: 'unclear', leftover: [they], clues };
    }
    if (earlier?.document && pointsAtOne(clues)) return withSettledNames([earlier.document, ...clues], setting);
    const isFollowUp = earlier?.clues.length > 0 && !clues.some((clue) => is(clue, 'do attention help document'));
    if (isFollowUp && (leansOnEarlier(clues, earlier.clues) || answersChoice(earlier, clues))) {
      return { ...withSettledNames(merged(earlier.clues, clues), setting), isFollowUp };
    }
    // With nothing before it, "they" stands for nobody.
    const dangling =
      clues.some((clue) => is(clue, 'they soft.it')) &&
      leansOnEarlier(clues) &&
      clues.filter((it) => is(it, 'they soft.it'));
    const meaning = withSettledNames(clues, setting);
    return dangling && meaning.intent === 'query'
      ? { intent: 'unclear', leftover: dangling, clues, partial: meaning.plans[0] }
      : meaning;
  });
  return meanings.find(({ intent }) => intent !== 'unclear') ?? meanings[0];
}
