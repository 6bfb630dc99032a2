import { LANGUAGES } from '#domain/languages.js';
import { decimalsOf } from '#domain/money.js';
import { mentionOf, nameFinder } from '../query/directories.js';
import { TAX_ACCOUNT } from '../vocabulary/trades.js';
import { is } from './clues.js';
import { withDates } from './dates.js';
import { withDocuments, withNumberPrefixes } from './documentNumbers.js';
import { cluesOf, lexiconOf, says } from './lexicon.js';
import { withLooseEnds } from './looseEnds.js';
import { withNames } from './names.js';
import { withNumbers, withThresholds } from './numbers.js';
import { withPeriods } from './periods.js';
import { UNSPOKEN } from './pronouns.js';
import { tokensOf } from './tokens.js';

// The user's own language and English are tried first. Another wins only by knowing more of the words.
export async function lexiconFor(tokens, language) {
  let best;
  for (const candidate of new Set([language, 'en', ...LANGUAGES])) {
    const lexicon = await lexiconOf(candidate);
    const clues = cluesOf(lexicon, tokens);
    const unknown = clues.filter((clue) => is(clue, 'unknown')).length;
    // Short words and months say little: English knows two thirds of "Umsatz im September".
    const isLikely = unknown * 3 <= tokens.length && clues.some((clue) => is(clue, 'noun verb is brief'));
    if (!best || unknown < best.unknown) best = { lexicon, unknown, isLikely };
    if (best.unknown === 0 || (best.isLikely && candidate === 'en' && tokens.length > 3)) break;
  }
  return best.lexicon;
}

// A dash between two times makes a range: "Jan-Mar".
const withDashes = (clues, { question, tokens }) =>
  clues.flatMap((clue, at) => {
    const joinsTimes = [clues[at - 1], clue].every((it) => is(it, 'month quarter period'));
    const between = joinsTimes && question.slice(tokens[clues[at - 1].last].end, tokens[clue.first].start).trim();
    return between === '-' || between === '–' ? [{ ...clue, tag: 'to' }, clue] : [clue];
  });

// "What does Moore owe" names a stranger. Read as "more", it would be answered about everybody.
const withStrangers = (clues, { tokens, language }) =>
  clues.map((clue, at) => {
    const [before, after, token] = [clues[at - 1], clues[at + 1], tokens[clue.first]];
    const isProper = language !== 'de' && /^\p{Lu}\p{Ll}/u.test(token.typed);
    const isOdd = (token.isCorrected && is(clue, 'rank degree versus')) || (isProper && is(clue, 'rank degree ask of'));
    const isObject = is(before, 'for from') && (!after || is(after, 'this last month in'));
    const isSubject = is(before, 'which ask') && /^(owe|pay|buy|spend)$/.test(tokens[clue.first + 1]?.word);
    // "In Leeds" is no slip for "in leads".
    const isPlace =
      isProper && token.isCorrected && is(before, 'in for from to with') && !is(clue, 'month weekday name');
    return clue.first === clue.last && (isPlace || (isOdd && (isObject || isSubject)))
      ? { ...clue, tag: 'unknown' }
      : clue;
  });

// In "was schulden die uns", "die" stands before no noun, and means "they".
const withoutArticles = (clues) =>
  clues.flatMap((clue, at) => {
    if (!is(clue, 'article')) return clue;
    const next = clues.slice(at + 1).find((it) => !is(it, 'article'));
    const isPronoun =
      (!next || is(next, 'us verb not rank.newest ever now in ask.average')) && !is(clues[at - 1], 'noun');
    return isPronoun && at > 0 ? { ...clue, tag: 'soft.he' } : [];
  });

// "GST" may be one tax of several, and what is "put aside for tax" is in an account of that name.
async function withTaxNames(ctx, clues, tokens) {
  async function named(clue) {
    if (is(clue, 'reserve')) {
      const matches = (await nameFinder(ctx).holding(['tax'])).filter(
        ({ kind, name }) => kind === 'account' && TAX_ACCOUNT.test(name),
      );
      return matches.length
        ? { ...clue, tag: 'name', matches }
        : [
            { ...clue, tag: 'beyond' },
            { ...clue, tag: 'noun.accounts' },
          ];
    }
    const match = await mentionOf(ctx, 'tax', tokens[clue.last].word);
    return [...(match ? [{ ...clue, tag: 'name.tax', match }] : []), { ...clue, tag: 'of.tax' }];
  }
  return (await Promise.all(clues.map((clue) => (is(clue, 'taxName reserve') ? named(clue) : clue)))).flat();
}

async function cluesIn(ctx, tokens, lexicon, base) {
  const setting = { ...base, tokens, language: lexicon.language, isOfHaving: says(lexicon, 'having', tokens) };
  const isNews = says(lexicon, 'news', tokens);
  const said = withoutArticles(cluesOf(lexicon, tokens));
  // Nothing but filler is a greeting, or asks to see more: "thanks", "show me".
  if (said.length === 0)
    return [
      { ...UNSPOKEN, tag: says(lexicon, 'pleasantry', tokens) ? 'help' : 'ask.list', isOfHaving: setting.isOfHaving },
    ];
  const numbered = withDocuments(withNumbers(withStrangers(said, setting), setting), setting);
  const timed = withPeriods(withThresholds(withDashes(await withDates(numbered, setting), setting), setting), setting);
  return withLooseEnds(await withTaxNames(ctx, timed, tokens), setting).map((clue) => ({
    ...clue,
    typed: base.question.slice(tokens[clue.first].start, tokens[clue.last].end),
    start: tokens[clue.first].start,
    isProper: clue.first > 0 && /^\p{Lu}/u.test(tokens[clue.first].typed),
    follows: tokens[clue.first - 1]?.word,
    language: lexicon.language,
    isOfHaving: setting.isOfHaving,
    isNews,
  }));
}

export const settingOf = ({ today, workspace: { currency } }) => ({ today, currency, decimals: decimalsOf(currency) });

// The ways in which a question can be cut into clues, likeliest first. They differ in which everyday words are names.
export async function readQuestion(ctx, question, earlierPeriod) {
  const typed = tokensOf(question);
  const lexicon = await lexiconFor(typed, ctx.language);
  // A how-to is searched for in the guide, and names no record.
  const tokens = is(cluesOf(lexicon, typed)[0], 'howTo')
    ? typed
    : await withNames({
        question,
        lexicon,
        tokens: await withNumberPrefixes(ctx, question, typed),
        finder: nameFinder(ctx),
      });
  const doubts = new Set(tokens.map(({ name }) => name?.doubt));
  const dropped = [['unlikely'], doubts.has('likely') && ['likely', 'unlikely'], doubts.has('unlikely') && []].filter(
    Boolean,
  );
  const keeping = (drop) =>
    tokens.map((token) => (drop.includes(token.name?.doubt) ? { ...token, name: undefined } : token));
  const setting = { ...settingOf(ctx), question, earlierPeriod, workspace: ctx.workspace };
  return Promise.all(dropped.map((drop) => cluesIn(ctx, keeping(drop), lexicon, setting)));
}
