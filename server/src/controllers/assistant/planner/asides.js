import { is } from './clues.js';
import { opensAside } from './lexicon.js';
import { lexiconFor } from './read.js';
import { tokensOf } from './tokens.js';
import { FIGURE_NOUNS } from './topics.js';

const ASKING = 'ask which who when';
const CONDITIONS = [
  'period days',
  'is',
  'threshold',
  'only except',
  'rank',
  'of.gross',
  'side.purchases side.usuallyPurchases noun.suppliers',
];
const TOPIC = 'noun verb of brief attention';

// Each remark as { start, end }. It runs from its opening words to the next pause.
async function remarksIn(question, language) {
  const tokens = tokensOf(question);
  const lexicon = await lexiconFor(tokens, language);
  return tokens.flatMap(({ start }, at) => {
    const next = tokens.find((token, index) => index > at && token.opensClause);
    return opensAside(lexicon, tokens, at) ? [{ start, end: next?.start ?? question.length }] : [];
  });
}

// "I'm doing my tax return, what were sales in March?" is a remark and a question. Answers { question, aside, name },
// or nothing where the remark could change the answer: it sets a condition of a kind that the question does not, or
// names somebody whom the question does not call "they".
export async function withoutAside(ctx, question, clues) {
  const holds = ({ start, end }, clue) => start <= clue.start && clue.start < end;
  const remarks = (await remarksIn(question, ctx.language)).filter(
    (remark) => !clues.some((clue) => holds(remark, clue) && is(clue, ASKING)),
  );
  const aside = clues.filter((clue) => remarks.some((remark) => holds(remark, clue)));
  const has = (tags) => clues.some((clue) => !aside.includes(clue) && is(clue, tags));
  // "I'm seeing the bank tomorrow" says nothing about which records are meant.
  const isCondition = (clue) =>
    !is(clue, 'is.call is.meeting is.email') &&
    !(is(clue, 'period') && clue.value.unit === 'day' && clue.value.from >= ctx.today);
  const narrows = CONDITIONS.some(
    (tags) => aside.some((clue) => is(clue, tags) && isCondition(clue)) && !has(`${tags} attention`),
  );
  const setsTopic =
    aside.includes(clues[0]) && aside.some((clue) => is(clue, 'noun') && !is(clue, FIGURE_NOUNS)) && !has(TOPIC);
  const names = aside.filter((clue) => is(clue, 'name document') || (is(clue, 'unknown') && clue.isProper));
  const isPointedAt = names.length === 1 && is(names[0], 'name') && has('they');
  if (
    remarks.length === 0 ||
    aside.length === clues.length ||
    narrows ||
    setsTopic ||
    (names.length > 0 && !isPointedAt)
  )
    return null;
  const texts = remarks.map(({ start, end }) => question.slice(start, end));
  return {
    question: texts.reduce((rest, text) => rest.replace(text, ''), question),
    aside: texts.join('').replace(/[\s\p{P}]+$/u, ''),
    name: names[0],
  };
}
