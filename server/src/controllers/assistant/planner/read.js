import { LANGUAGES } from '#domain/languages.js';
import { decimalsOf } from '#domain/money.js';
import { nameFinder } from '../query/directories.js';
import { is, nameOf, rewriteAll } from './clues.js';
import { withDates } from './dates.js';
import { withDocuments, withNumberPrefixes } from './documentNumbers.js';
import { cluesOf, lexiconOf } from './lexicon.js';
import { withNames } from './names.js';
import { withNumbers, withThresholds } from './numbers.js';
import { withPeriods } from './periods.js';
import { tokensOf } from './tokens.js';

const SEARCHABLE = 'noun.inquiries noun.interactions noun.tickets';

// The user's own language and English are tried first. Another wins only by knowing more of the words.
async function lexiconFor(tokens, language) {
  let best;
  for (const candidate of new Set([language, 'en', ...LANGUAGES])) {
    const lexicon = await lexiconOf(candidate);
    const unknown = cluesOf(lexicon, tokens).filter((clue) => is(clue, 'unknown')).length;
    if (!best || unknown < best.unknown) best = { lexicon, unknown };
    if (best.unknown * 3 <= tokens.length && (best.unknown === 0 || candidate === 'en')) break;
  }
  return best.lexicon;
}

// Words whose meaning depends on the rest: "last" ranks records where it names no period, an "account" may be a
// client's, and what follows "about" is text to search for.
function withLooseEnds(clues, { question, tokens }) {
  const isSearch = clues.some((clue) => is(clue, SEARCHABLE));
  const text = (...words) => {
    const span = words.filter((clue) => clue?.tag);
    const isText = span.every((clue) => !clue.matches?.some(({ kind }) => kind !== 'item'));
    return isText && { tag: 'text', value: question.slice(tokens[span[0].first].start, tokens[span.at(-1).last].end) };
  };
  const has = (tags) => clues.some((clue) => is(clue, tags));
  // An inquiry may be from somebody who is not yet a client.
  const isSender = ({ first }) => has('noun.inquiries') && /^\p{Lu}/u.test(tokens[first].typed);
  const isOfClients =
    has('is verb.owe verb.contact verb.buy verb.spend verb.invoice rank.best noun.revenue noun.invoices') ||
    clues.some((clue) => clue.matches?.every(({ kind }) => kind === 'client'));
  // Invoices go out to clients, and money to suppliers.
  const goingOut = has('noun.invoices noun.proposals') ? ['verb.issue'] : ['verb.pay', 'side.purchases'];
  const plain = clues.flatMap((clue) => (is(clue, 'wentOut') ? goingOut.map((tag) => ({ ...clue, tag })) : [clue]));
  return rewriteAll(plain, [
    [['noun.accounts', 'soft.orClient'], (account) => isOfClients && { ...account, tag: 'noun.clients' }],
    [['degree'], (more) => ({ tag: has('or versus') ? 'versus' : `rank.${nameOf(more)}` })],
    [
      ['when', 'soft.day?'],
      (_, day) => has('rank.most rank.best rank.least') && { tag: day ? 'group.day' : 'group.month' },
    ],
    // A chart is by month, unless the question says by what.
    [['chart'], () => ({ tag: has('group per by') ? 'soft' : 'group.month' })],
    [['last past'], () => ({ tag: 'rank.newest' })],
    [['next'], () => ({ tag: 'rank.next' })],
    [['since'], (_, { after }) => (!after || is(after, 'days')) && { tag: 'soft' }],
    [['this'], () => ({ tag: 'soft' })],
    [['or', 'not'], (_, __, { after }) => !after && { tag: 'soft' }],
    [['yesNo'], (_, { before }) => before && { tag: 'soft' }],
    [['from', 'unknown', 'unknown?', 'unknown?'], (_, ...words) => isSender(words[0]) && text(...words)],
    [['about', 'unknown name', 'unknown?', 'unknown?'], (_, ...words) => isSearch && text(...words)],
  ]);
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
    return isOdd && clue.first === clue.last && (isObject || isSubject) ? { ...clue, tag: 'unknown' } : clue;
  });

async function cluesIn(tokens, lexicon, base) {
  const setting = { ...base, tokens, language: lexicon.language };
  const numbered = withDocuments(withNumbers(withStrangers(cluesOf(lexicon, tokens), setting), setting), setting);
  const timed = withPeriods(withThresholds(withDashes(await withDates(numbered, setting), setting), setting), setting);
  return withLooseEnds(timed, setting).map(({ inYear: _inYear, ...clue }) => ({
    ...clue,
    typed: base.question.slice(tokens[clue.first].start, tokens[clue.last].end),
    start: tokens[clue.first].start,
    isLast: clue.last === tokens.length - 1,
  }));
}

export const settingOf = ({ today, workspace: { currency } }) => ({ today, currency, decimals: decimalsOf(currency) });

// The ways in which a question can be cut into clues, likeliest first. They differ in which everyday words are names.
export async function readQuestion(ctx, question, earlierPeriod) {
  const typed = tokensOf(question);
  const lexicon = await lexiconFor(typed, ctx.language);
  const tokens = await withNames({
    question,
    lexicon,
    tokens: await withNumberPrefixes(ctx, typed),
    finder: nameFinder(ctx),
  });
  const doubts = new Set(tokens.map(({ name }) => name?.doubt));
  const dropped = [['unlikely'], doubts.has('likely') && ['likely', 'unlikely'], doubts.has('unlikely') && []].filter(
    Boolean,
  );
  const keeping = (drop) =>
    tokens.map((token) => (drop.includes(token.name?.doubt) ? { ...token, name: undefined } : token));
  const setting = { ...settingOf(ctx), question, earlierPeriod };
  return Promise.all(dropped.map((drop) => cluesIn(keeping(drop), lexicon, setting)));
}
