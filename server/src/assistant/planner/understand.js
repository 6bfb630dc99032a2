import { unitOf } from '../query/calendar.js';
import { nameFinder } from '../query/directories.js';
import { THEY, withoutAside } from './asides.js';
import { has, is } from './clues.js';
import { withDescribed, withRanked } from './described.js';
import { afterOpenChoice } from './fragments.js';
import { withSettledNames } from './meaning.js';
import { withMention } from './mentions.js';
import { shortenings } from './nearest.js';
import { hasLoosePronoun } from './pronouns.js';
import { readQuestion, settingOf } from './read.js';
import { agree, isUnderstood, torn } from './readings.js';
import { wordsOf } from './tokens.js';

const MOST_NEAREST = 3;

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
  const mentioned = mentioning && withSettledNames(mentioning, setting);
  if (mentioned && (isUnderstood(mentioned) || mentioned.isTorn)) return mentioned;
  const described = await withDescribed(ctx, readings[0], question);
  const meaning = described && withSettledNames(described, setting);
  const isNearer = meaning && (isUnderstood(meaning) || !described.some((it) => it.isDescribed));
  return isNearer ? { ...meaning, spoken: described } : meanings[0];
}

// What was not understood is offered as what it would mean with the fewest words left out.
async function withNearest(meaning, clues, setting, read) {
  const near = [];
  const isSettled = meaning.isTorn || meaning.isAdrift;
  for (const shorter of isSettled ? [] : await shortenings(clues, meaning.leftover, setting.question, read)) {
    const it = withSettledNames(shorter, setting);
    const isOpen = it.intent === 'choose' || it.isTorn || it.isAdrift;
    const stands = isUnderstood(it) && (it.intent !== 'overview' || has(shorter, 'brief'));
    if (isOpen || stands) near.push(...(isOpen ? [] : [it]), ...(it.near ?? []));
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
  // What is left must stand by itself, where it could lean on the remark that was dropped.
  const context = rest.hasTopic ? undefined : setting.earlier;
  const naming = (clues) =>
    clues.map((it) => (rest.name && is(it, THEY) ? { ...rest.name, first: it.first, last: it.last } : it));
  const meaning = await bestOf(
    ctx,
    (await read(rest.question)).map(naming),
    { ...setting, earlier: context },
    rest.question,
  );
  const stands =
    isUnderstood(meaning) &&
    !['help', 'overview'].includes(meaning.intent) &&
    (context || !hasLoosePronoun(meaning.clues));
  if (stands && rest.isDoubtful && entire.plans && !agree(entire, meaning))
    return { intent: 'unclear', ...torn(readings[0], meaning, entire) };
  return stands && !rest.isDoubtful ? { ...meaning, aside: rest.aside } : asEntire();
}
