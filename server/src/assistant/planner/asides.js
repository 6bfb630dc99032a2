import { FIGURE_NOUNS, has, is } from './clues.js';
import { opensAside, says } from './lexicon.js';
import { lexiconFor } from './read.js';
import { LEADS_IN } from './fragments.js';
import { tokensOf, wordsOf } from './tokens.js';

const ASKING = 'ask which who when';
const CONDITIONS = [
  'period days',
  'is verb.owe verb.pay',
  'threshold',
  'only except',
  'rank',
  'of.gross',
  'side.purchases side.usuallyPurchases noun.suppliers',
];
export const THEY = 'they soft.he soft.orThey';
const TOPIC = 'noun verb is of field brief attention';

// Each remark as { start, end }. It runs from its opening words to the next pause, or to where the question begins.
// A whole sentence of strange words needs no such opening.
async function remarksIn(question, clues, language) {
  const tokens = tokensOf(question);
  const lexicon = await lexiconFor(tokens, language);
  const lastClause = tokens.findLast((it) => it.opensClause) ?? { start: 0 };
  const asking = clues.find((it) => is(it, ASKING)) ?? clues.find((it) => it.start >= lastClause.start);
  // "A lady is asking how much…" only says who wants to know.
  const told = tokens.find((_, at) => says(lexicon, 'reported', tokens.slice(0, at)));
  const asked = told && clues.find((it) => is(it, ASKING) && it.start >= told.start);
  const begins =
    asked && (tokens.find((it) => it.opensClause && it.start >= told.start && it.start < asked.start) ?? asked);
  if (begins && !clues.some((it) => is(it, 'ask which when') && it.start < told.start))
    return [{ start: 0, end: begins.start, isReport: true }];
  return tokens.flatMap(({ start, opensClause }, at) => {
    const pause = tokens.find((token, index) => index > at && token.opensClause)?.start ?? question.length;
    const end =
      asking?.start > start && asking.start < pause && has(cluesIn(clues, { start, end: asking.start }), 'unknown')
        ? asking.start
        : pause;
    const own = cluesIn(clues, { start, end });
    const standsApart = asking && (end <= asking.start || /\? *$/.test(question.slice(0, start)));
    const isStatement = /[.!] *$/.test(question.slice(start, end));
    const isSpoken =
      isStatement || has(own, 'we us our they soft.it') || (is(own[0], 'unknown') && own.some(namesAClient));
    const isSentence =
      opensClause &&
      standsApart &&
      isSpoken &&
      wordsOf(question.slice(start, end)).length > 3 &&
      (has(own, 'unknown') || isStatement) &&
      !has(own, 'those') &&
      !is(own[0], `${LEADS_IN} about`);
    return isSentence || opensAside(lexicon, tokens, at) ? [{ start, end }] : [];
  });
}

const cluesIn = (clues, { start, end }) => clues.filter((clue) => start <= clue.start && clue.start < end);

// "I'm meeting the bank tomorrow" says nothing about which records are meant.
const isAnAppointment = (clue, today) =>
  is(clue, 'is.call is.meeting is.email') ||
  (is(clue, 'period') && clue.value.unit === 'day' && clue.value.from >= today);

// A remark matters when it sets a kind of condition that the question does not, or names what the question is about.
function matters(aside, asked, today) {
  const conditions = aside.filter((clue) => !isAnAppointment(clue, today));
  const namesRecords = (clue) => clue.start < asked[0].start && is(clue, 'noun') && !is(clue, FIGURE_NOUNS);
  return (
    CONDITIONS.some((tags) => has(conditions, tags) && !has(asked, `${tags} attention`)) ||
    (aside.some(namesRecords) && !has(asked, TOPIC))
  );
}

export const namesAClient = (clue) => Boolean(clue.matches?.some(({ kind }) => kind === 'client'));

const namesIn = (aside, isReport) =>
  aside.filter(
    (clue, at) =>
      is(clue, 'name document') ||
      (is(clue, 'unknown') &&
        (clue.isProper ||
          is(aside[at - 1], 'in from') ||
          (isReport && clue.first === 0 && aside[1]?.first === 1 && is(aside[1], 'noun')))),
  );

// "I'm doing my tax return, what were sales in March?" is a remark and a question. Answers { question, aside; name },
// where the name is whom the question calls "they", or nothing where the remark could change the answer.
export async function withoutAside(ctx, question, clues) {
  const remarks = (await remarksIn(question, clues, ctx.language)).filter(
    (remark) => remark.isReport || !has(cluesIn(clues, remark), ASKING),
  );
  const aside = [...new Set(remarks.flatMap((remark) => cluesIn(clues, remark)))];
  const asked = clues.filter((clue) => !aside.includes(clue));
  if (aside.length === 0 || asked.length === 0) return null;
  // "It has been a slow week" is no ranking, most likely, while "I am closing August" does set the period.
  const told = remarks[0].isReport ? aside.filter((it) => !is(it, 'is.call is.byPhone noun.interactions')) : aside;
  const isDoubtful = matters(told, asked, ctx.today);
  if (isDoubtful && !has(aside, 'rank of')) return null;
  // Beside a client, "the van" is no warehouse.
  const names = namesIn(aside, remarks[0].isReport);
  const [name, ...others] = names.some(namesAClient)
    ? names.filter((it) => namesAClient(it) || !it.matches?.every(({ kind }) => kind === 'warehouse'))
    : names;
  if (name && !(is(name, 'name') && others.length === 0 && has(asked, THEY))) return null;
  const texts = remarks.map(({ start, end }) => question.slice(start, end));
  return {
    isDoubtful,
    hasTopic: has(aside, 'noun name document unknown period'),
    question: texts.reduce((rest, text) => rest.replace(text, ''), question),
    aside: texts.join('').replace(/[\s\p{P}]+$/u, ''),
    name,
  };
}
