import { LANGUAGES } from '#domain/languages.js';
import { decimalsOf, toMajorText } from '#domain/money.js';
import { readNumber } from '#domain/numbers.js';
import { is } from '../planner/clues.js';
import { cluesOf, lexiconOf } from '../planner/lexicon.js';
import { tokensOf } from '../planner/tokens.js';

const ADDRESS = /[a-z][a-z\d+.-]*:\/\/|\bwww\.|\]\(|\b[a-z\d-]+\.(?:com|net|org|io|example|info|co|app|ly)\b/i;
const LIST_NUMBER = /^\s*\d{1,2}[.)]\s/gm;
const DATE = /\b\d{4}-\d\d-\d\d\b/g;
const PLAIN_FIGURES = ['count', 'quantity', 'days', 'hours', 'percent', 'average'];

const isDayOrYear = (number) => number <= 31 || (number >= 2000 && number < 2100);
const numbersIn = (text) => (text.match(/\d+/g) ?? []).map(Number);

// What a reply may quote. Amounts come only from figures that a query worked out, never from the text of a record.
function factsOf(ctx, answers, question) {
  const rows = answers.flatMap(({ result }) => [result, ...result.rows]);
  const limits = answers.flatMap(({ plan }) => plan?.thresholds ?? []).filter(({ measure }) => measure === 'daysLate');
  const amounts = rows.flatMap(({ amount }) =>
    amount == null ? [] : Math.abs(toMajorText(amount, ctx.workspace.currency)),
  );
  const dates = [ctx.today, ...answers.flatMap(({ reading = [] }) => reading)];
  const written = rows.flatMap(({ label = '', detail = '' }) => numbersIn(`${label} ${detail}`));
  return {
    written,
    amounts: new Set(amounts),
    numbers: new Set([
      ...amounts,
      ...rows.flatMap((row) => PLAIN_FIGURES.map((name) => row[name])),
      ...answers.map(({ result }) => result.rows.length),
      ...limits.map(({ value }) => value),
      ...[question, ...dates].flatMap(numbersIn),
      // Days and years, as a row's detail holds dates beside free text.
      ...written.filter(isDayOrYear),
    ]),
    // Names and document numbers may hold digits of their own.
    names: rows
      .flatMap(({ label = '' }) => label.split(' · '))
      .filter((name) => /\d/.test(name) && !/\p{Sc}|\d[.,]\d/u.test(name)),
  };
}

function holdsOnlyFacts(ctx, text, facts, lexicon) {
  const tokens = tokensOf(text);
  const clues = cluesOf(lexicon, tokens);
  const isCurrency = (clue) => is(clue, 'currency') || tokens[clue?.first]?.typed === ctx.workspace.currency;
  const touches = (a, b) => a && b && /^\s*$/.test(text.slice(tokens[a.last].end, tokens[b.first].start));
  return clues.every((clue, at) => {
    const [before, after] = [
      touches(clues[at - 1], clue) && clues[at - 1],
      touches(clue, clues[at + 1]) && clues[at + 1],
    ];
    // An amount in words, or a rounded one such as "5k", cannot be checked.
    if (
      is(clue, 'scale') ||
      (is(clue, 'count unknown') &&
        isCurrency(after) &&
        /^\p{L}+$/u.test(tokens[after.first].typed) &&
        !is(clues[at + 2], 'typed.number'))
    )
      return false;
    if (is(clue, 'typed.date'))
      return numbersIn(tokens[clue.first].typed).every((it) => it <= 31 || facts.numbers.has(it));
    if (!is(clue, 'typed.number')) return true;
    const { typed } = tokens[clue.first];
    const readings = LANGUAGES.map((it) =>
      Number(readNumber(typed, it, Math.max(2, decimalsOf(ctx.workspace.currency))).text),
    );
    if (isCurrency(before) || isCurrency(after)) return readings.some((it) => facts.amounts.has(it));
    // A reminder may ask for payment "within 7 days".
    return (
      readings.some((it) => facts.numbers.has(it)) ||
      (is(after, 'unit') && (readings[0] <= 31 || facts.written.includes(readings[0])))
    );
  });
}

// Whether every figure in a model's reply was returned by one of its queries, and it points nowhere outside the app.
export async function isGrounded(ctx, reply, answers, question) {
  const facts = factsOf(ctx, answers, question);
  const emails = answers.flatMap(({ result }) =>
    result.rows.flatMap((row) => (row.type === 'client' && row.detail?.match(/\S+@[\w.-]+\w/g)) || []),
  );
  const bare = [...facts.names, ...emails].reduce((text, name) => text.replaceAll(name, ' '), reply);
  if (ADDRESS.test(bare)) return false;
  const text = bare
    .replace(LIST_NUMBER, ' ')
    .replace(DATE, (date) => date.replaceAll('-', '/').split('/').reverse().join('/'));
  const lexicons = await Promise.all([...new Set([ctx.language, 'en'])].map(lexiconOf));
  const unknownTo = (lexicon) => cluesOf(lexicon, tokensOf(text)).filter((clue) => is(clue, 'unknown')).length;
  return holdsOnlyFacts(ctx, text, facts, lexicons.sort((a, b) => unknownTo(a) - unknownTo(b))[0]);
}
