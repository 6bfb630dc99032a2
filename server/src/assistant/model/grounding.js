import { toMajorText } from '#domain/money.js';
import { is } from '../planner/clues.js';
import { cluesOf, lexiconOf } from '../planner/lexicon.js';
import { tokensOf } from '../planner/tokens.js';
import { figuresIn } from './quotedFigures.js';

const ADDRESS = /[a-z][a-z\d+.-]*:\/\/|\bwww\.|\]\(|\b[a-z\d-]+\.(?:com|net|org|io|example|info|co|app|ly)\b/i;
const LIST_NUMBER = /^\s*\d{1,2}[.)]\s/gm;
const PLAIN_FIGURES = ['count', 'quantity', 'days', 'hours', 'percent', 'average'];
const upTo = (last) => Array.from({ length: last }, (_, at) => at + 1);
const MONTHS = upTo(12);
// A reminder may ask for payment "within 7 days".
const USUAL_SPANS = upTo(31);

const rowsOf = (answers) => answers.flatMap(({ result }) => [result, ...result.rows]);

// What a reply may quote, by kind of figure. Amounts and plain numbers come only from what a query worked out:
// never from a date, the question or the text of a record.
function factsOf(ctx, answers, question, lexicon) {
  const rows = rowsOf(answers);
  const quoted = (kind, texts) =>
    figuresIn(texts.join(' · '), lexicon, ctx.workspace.currency).flatMap((it) =>
      it.kind === kind ? it.readings : [],
    );
  const readAs = answers.flatMap(({ reading = [] }) => reading);
  const written = [ctx.today, question, ...readAs, ...rows.flatMap(({ label = '', detail = '' }) => [label, detail])];
  const amounts = rows.flatMap(({ amount }) =>
    amount == null ? [] : Math.abs(toMajorText(amount, ctx.workspace.currency)),
  );
  const plain = [
    ...amounts,
    ...rows.flatMap((row) => PLAIN_FIGURES.map((name) => row[name])),
    ...answers.map(({ result }) => result.rows.length),
    ...quoted('plain', readAs),
  ];
  return {
    amount: amounts,
    plain,
    span: [...plain, ...USUAL_SPANS, ...quoted('span', written)],
    date: [...plain, ...MONTHS, ...quoted('date', written)],
    vague: [],
  };
}

// Names, document numbers and addresses may hold digits and dots of their own.
function namesIn(answers) {
  const rows = rowsOf(answers);
  const labels = rows.flatMap(({ label = '' }) => label.split(' · '));
  return [
    ...labels.filter((name) => /\d/.test(name) && !/\p{Sc}|\d[.,]\d/u.test(name)),
    ...rows.flatMap((row) => (row.type === 'client' && row.detail?.match(/\S+@[\w.-]+\w/g)) || []),
  ];
}

// Whether every figure in a model's reply was returned by one of its queries, and it points nowhere outside the app.
export async function isGrounded(ctx, reply, answers, question) {
  const bare = namesIn(answers).reduce((text, name) => text.replaceAll(name, ' '), reply);
  if (ADDRESS.test(bare)) return false;
  const text = bare.replace(LIST_NUMBER, ' ');
  const lexicons = await Promise.all([...new Set([ctx.language, 'en'])].map(lexiconOf));
  const facts = factsOf(ctx, answers, question, lexicons[0]);
  const unknownTo = (lexicon) => cluesOf(lexicon, tokensOf(text)).filter((clue) => is(clue, 'unknown')).length;
  const [spoken] = lexicons.toSorted((a, b) => unknownTo(a) - unknownTo(b));
  return figuresIn(text, spoken, ctx.workspace.currency).every(({ kind, readings }) =>
    readings.some((it) => facts[kind].includes(it) && !Number.isNaN(it)),
  );
}
