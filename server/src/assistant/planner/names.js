import { fold } from '#domain/text.js';
import { nameFinder } from '../query/directories.js';
import { JOINERS, LEGAL_FORM } from '../vocabulary/trades.js';
import { claimCategories, claimCosts } from './categories.js';
import { is } from './clues.js';
import { cluesOf, isFiller } from './lexicon.js';
import { correctionOf, isSlipOf, isWithinSlips } from './spelling.js';
import { suspectsIn } from './suspects.js';
import { claim, tokensOf, wordsOf } from './tokens.js';

const LONGEST_NAME = 8;
const LONGEST_RUN = 4;
const MOST_SEARCHES = 12;

const stem = (word) => word.replace(/(ves|fe)$/, 'f').replace(/(?<=\p{L}{3})(ies|es|en|s|e|y|x)$/u, '');
const isSame = (typed, word) => typed === word || (JOINERS.has(typed) && JOINERS.has(word));

const isFormOf = (typed, word) => isSame(typed, word) || typed === `${word}s` || stem(typed) === stem(word);

function isLike(typed, word) {
  if (isFormOf(typed, word)) return true;
  if (typed.length < 4 || /\d/.test(typed)) return false;
  const slips = typed.length > 7 && typed.length <= word.length + 1 ? 2 : 1;
  return word.startsWith(typed) || (typed.length > 5 ? isWithinSlips(typed, word, slips) : isSlipOf(typed, word));
}

// After the start of a name, less of a word will do: "Lakeside Vet", "Lakeside Vets".
const isCutShort = (typed, word) => /^\p{L}{2,}$/u.test(typed) && word.startsWith(typed.replace(/(?<=...)s$/, ''));

// How much of the question a name covers, growing outward from the tokens that it must hold.
function fitOf(name, { tokens, lexicon }, anchor, alike) {
  const words = wordsOf(name);
  const places = tokens
    .slice(anchor.first, anchor.last + 1)
    .map(({ word }) => words.findIndex((it) => alike(word, it)));
  // Two words of the name may have been typed as one.
  const joinedAt = words.findIndex((word, at) => word + words[at + 1] === tokens[anchor.first].word);
  if (places[0] === -1 && joinedAt >= 0) places.splice(0, 1, joinedAt, joinedAt + 1);
  if (places.includes(-1)) return null;
  const span = { ...anchor };
  const covered = new Set(places);
  for (const [edge, step, place] of [
    ['first', -1, Math.min(...places)],
    ['last', 1, Math.max(...places)],
  ]) {
    for (let at = place + step; words[at] && tokens[span[edge] + step] && !tokens[span[edge] + step].name; at += step) {
      const { word } = tokens[span[edge] + step];
      if (JOINERS.has(words[at]) && !JOINERS.has(word)) continue;
      const isEveryday = lexicon.words.has(word);
      // An everyday word is cut from a name only if the name goes on after it: "Maple St Books".
      const mayBeCut = step > 0 && (!isEveryday || (words[at + 1] && tokens[span.last + 2]?.word === words[at + 1]));
      if (!(isEveryday ? isFormOf : isLike)(word, words[at]) && !(mayBeCut && isCutShort(word, words[at]))) break;
      covered.add(at);
      span[edge] += step;
    }
  }
  const counts = (word) => !isFiller(lexicon, word) && !JOINERS.has(word);
  const held = words.filter((word, at) => covered.has(at) && counts(word)).length;
  const isWhole = words.every((word, at) => covered.has(at) || JOINERS.has(word));
  return { ...span, isWhole, score: 2 * held + Number(isWhole && !covered.has(-1)) };
}

// The candidates that cover the most. Several are a question for the user, never a guess.
function bestAmong(candidates, reading, anchor, alike) {
  const fitted = candidates.flatMap(({ aliases, ...match }) => {
    // A code has no plural and is not guessed at: "cars" are not the item CARE.
    const fits = [match.name, ...aliases]
      .map((name, at) => fitOf(name, reading, anchor, at > 0 && match.kind === 'item' ? isSame : alike))
      .filter(Boolean);
    return fits.length ? [{ match, ...fits.reduce((a, b) => (b.score > a.score ? b : a)) }] : [];
  });
  const top = Math.max(...fitted.map(({ score }) => score));
  const best = [...new Map(fitted.filter(({ score }) => score === top).map((it) => [it.match.id, it])).values()];
  const matches = best.map(({ match, isWhole }) => ({ ...match, isAmongMany: match.isAmongMany && !isWhole }));
  return best.length ? { first: best[0].first, last: best[0].last, isWhole: best[0].isWhole, matches } : null;
}

const spansOf = (first, last, longest) =>
  Array.from(
    { length: Math.min(longest, last - first + 1) },
    (_, at) => Math.min(longest, last - first + 1) - at,
  ).flatMap((length) =>
    Array.from({ length: last - first + 2 - length }, (_, at) => ({
      first: first + at,
      last: first + at + length - 1,
    })),
  );

const isFree = (tokens, { first, last }) => tokens.slice(first, last + 1).every((token) => !token.name);

const unknownIn = ({ tokens, lexicon }) =>
  new Set(cluesOf(lexicon, tokens).flatMap((clue) => (is(clue, 'unknown') ? [clue.first] : [])));

// Names typed in full, and starts of names, even when they are made of everyday words: "Best Buy", "Client 12".
async function claimTypedOut(reading) {
  const { question, tokens, lexicon, finder } = reading;
  const textOf = ({ first, last }) => fold(question.slice(tokens[first].start, tokens[last].end));
  const says = ({ first, last }) => tokens.slice(first, last + 1).filter(({ word }) => !isFiller(lexicon, word)).length;
  const spans = spansOf(0, tokens.length - 1, LONGEST_NAME).filter(says);
  const unknown = unknownIn(reading);
  const isOdd = ({ first, last }) => [...unknown].some((at) => at >= first && at <= last);
  const isPair = (span) => span.last === span.first + 1 && says(span) === 2 && /^[\p{L} ]+$/u.test(textOf(span));
  const pairs = spans.filter((span) => isPair(span) && !isOdd(span) && !lexicon.phrases.has(textOf(span)));
  if (spans.length === 0) return;
  const found = [
    ...(await finder.named(spans.flatMap((span) => [textOf(span), `${textOf(span)}.`, `${textOf(span)})`]))),
    ...(pairs.length ? await finder.startingWith(pairs.map((pair) => `${textOf(pair)} `)) : []),
  ].map((match) => ({ match, words: `${wordsOf(match.name).join(' ')} ` }));
  for (const span of spans) {
    const typed = `${tokens
      .slice(span.first, span.last + 1)
      .map(({ word }) => word)
      .join(' ')} `;
    const fitting = found.filter(({ words }) => (pairs.includes(span) ? words.startsWith(typed) : words === typed));
    // A word beside the span may belong to a longer name, which the search for unknown words will find.
    const mayGrow =
      unknown.has(span.first - 1) || unknown.has(span.last + 1) || (isOdd(span) && span.first === span.last);
    if (fitting.length === 0 || mayGrow || !isFree(tokens, span)) continue;
    const name = bestAmong(
      fitting.map(({ match }) => ({ ...match, aliases: [] })),
      reading,
      span,
      isSame,
    );
    const doubt = span.first === span.last ? 'unlikely' : 'likely';
    claim(tokens, { ...name, doubt: isOdd(span) ? undefined : doubt });
  }
}

async function claimSuspects(reading) {
  const { tokens, finder } = reading;
  for (const at of suspectsIn(reading).slice(0, LONGEST_RUN)) {
    if (tokens[at].name?.doubt === 'unlikely') tokens[at].name.doubt = 'likely';
    if (tokens[at].name) continue;
    const starting = (await finder.holding([tokens[at].word])).filter(
      ({ name }) => wordsOf(name)[0] === tokens[at].word,
    );
    const name = bestAmong(starting, reading, { first: at, last: at }, isSame);
    if (name) claim(tokens, { ...name, doubt: 'likely' });
  }
}

// A word that the vocabulary lacks may look like a part of somebody's name: "how much did we book" is not about Maple
// Street Books. In lower case, it must start the name or be one of its very words, and not stand where a verb would.
function isByChance({ kind, name, aliases }, reading, span) {
  const { tokens, lexicon } = reading;
  const { typed, word } = tokens[span.first];
  if (kind === 'item' || kind === 'tag' || span.last > span.first || typed !== typed.toLowerCase()) return false;
  const isVerb = lexicon.phrases.get(tokens[span.first - 1]?.word)?.tags.join() === 'we' && lexicon.language === 'en';
  return [name, ...aliases].every((text) => {
    const [fit, words] = [fitOf(text, reading, span, isLike), wordsOf(text).filter((it) => !isFiller(lexicon, it))];
    const isTelling = words.includes(word) || isLike(word, words[0] ?? '') || word.startsWith(words[0]);
    return !fit || (fit.first === fit.last && (isVerb || !isTelling));
  });
}

// Looks for each run of unknown words, whole and then in parts.
async function claimUnknown(reading, loosely) {
  const { tokens, finder } = reading;
  const unknown = unknownIn(reading);
  const isUnknown = ({ first, last }) => tokens.slice(first, last + 1).every((_, at) => unknown.has(first + at));
  for (const span of spansOf(0, tokens.length - 1, LONGEST_RUN)
    .filter(isUnknown)
    .slice(0, MOST_SEARCHES)) {
    // A word that is spelled right is no misspelt name.
    const isRealWord = loosely && span.first === span.last && reading.lexicon.words.has(tokens[span.first].word);
    if (!isFree(tokens, span) || isRealWord) continue;
    const words = tokens
      .slice(span.first, span.last + 1)
      .map(({ word }) => (loosely ? word : stem(word).replace(/f$/, '')));
    if (!words.every((word) => /^[\p{L}\p{M}]+$/u.test(word))) continue;
    // A number that follows may be part of the name, and narrows a search that would find too many.
    const number = /^\d+$/.test(tokens[span.last + 1]?.word) && tokens[span.last + 1].word;
    const candidates = [
      ...(number ? await finder.holding([...words, number], loosely) : []),
      ...(await finder.holding(words, loosely)),
    ];
    const likely = candidates.filter((candidate) => !isByChance(candidate, reading, span));
    const name = bestAmong(likely.toReversed(), reading, span, loosely ? isLike : isFormOf);
    // A mistyped word beside a common one tells which of the many is meant, once it is searched for loosely.
    const waits =
      !loosely && name?.matches[0].isAmongMany && [name.first - 1, name.last + 1].some((at) => unknown.has(at));
    if (name && !waits) claim(tokens, name);
  }
}

// A code typed in one piece is an item's, whatever its parts mean: "SKU-545", "A-1".
async function claimCodes({ question, tokens, finder }) {
  const codes = [...question.matchAll(/\p{L}+[-_]?\d[\p{L}\d_-]*/gu)].slice(0, LONGEST_RUN);
  for (const { 0: code, index } of codes) {
    const span = {
      first: tokens.findIndex(({ start }) => start === index),
      last: tokens.findLastIndex(({ start }) => start < index + code.length),
    };
    if (span.first < 0 || code.length < 3 || !isFree(tokens, span)) continue;
    const matches = (await finder.holding([fold(code)]))
      .filter(({ kind, aliases }) => kind === 'item' && aliases.map(fold).includes(fold(code)))
      .map(({ aliases: _aliases, ...match }) => ({ ...match, isAmongMany: false }));
    if (matches.length > 0) claim(tokens, { ...span, matches });
  }
}

function corrected({ tokens, lexicon }) {
  const unknown = unknownIn({ tokens, lexicon });
  const fixed = tokens.flatMap((token, at) => {
    const words = (unknown.has(at) && correctionOf(lexicon, token.word, tokens[at + 1]?.word)) || [token.word];
    return words.map((word) => ({ ...token, word, isCorrected: word !== token.word }));
  });
  // Splitting a word moves the names that follow it.
  for (const { name } of fixed.filter((token) => token.name)) {
    Object.assign(name, {
      first: fixed.findIndex((it) => it.name === name),
      last: fixed.findLastIndex((it) => it.name === name),
    });
  }
  return fixed;
}

// Of two records of one firm, with and without its "Ltd", the one that has all the documents is meant.
async function withoutIdleTwins({ tokens, finder }) {
  const bare = ({ name }) =>
    wordsOf(name)
      .filter((word) => !LEGAL_FORM.test(word))
      .join();
  for (const name of new Set(tokens.map((it) => it.name))) {
    const areTwins =
      name?.matches?.length > 1 &&
      name.matches.every((it) => it.kind === 'client' && !it.isAmongMany && bare(it) === bare(name.matches[0]));
    const differ = areTwins && new Set(name.matches.map((it) => fold(it.name))).size > 1;
    const trading = differ ? await finder.trading(name.matches.map(({ id }) => id)) : [];
    if (trading.length === 1) name.matches = name.matches.filter(({ id }) => id === trading[0].id);
  }
}

// The question's tokens with typos corrected, and with `name` set on those that name a record.
// An exact name wins over a corrected word, and that over a name spelled nearly right.
export async function withNames(reading) {
  await claimCategories(reading);
  await claimCodes(reading);
  await claimTypedOut(reading);
  const doubtful = reading.tokens.map(({ name }) => name?.doubt && name);
  reading.tokens.forEach((token, at) => doubtful[at] && delete token.name);
  await claimUnknown(reading, false);
  for (const name of doubtful) if (name && isFree(reading.tokens, name)) claim(reading.tokens, name);
  await claimSuspects(reading);
  await claimCosts(reading);
  const tokens = corrected(reading);
  await claimUnknown({ ...reading, tokens }, true);
  await withoutIdleTwins({ ...reading, tokens });
  return tokens;
}

// The records that a name on its own may mean.
export async function recordsNamed(ctx, typed) {
  const lexicon = { phrases: new Map(), openers: new Map(), words: new Set(), longest: 0 };
  const tokens = await withNames({ question: typed, tokens: tokensOf(typed), lexicon, finder: nameFinder(ctx) });
  return tokens.length > 0 && tokens.every(({ name }) => name === tokens[0].name)
    ? (tokens[0].name?.matches ?? [])
    : [];
}
