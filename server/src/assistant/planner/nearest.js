import { namesAClient } from './asides.js';
import { ASKING } from './carrying.js';
import { has, is } from './clues.js';
import { rewordings } from './guesses.js';

const STRANGE = 'unknown beyond outlay typed enough others thatTime ended';
const MEANINGFUL = 'noun verb is of rank period days threshold number not no except versus per group unit ask.average';
const MOST_TRIED = 12;

// The clauses that could be the whole question, from where each starts asking. Whom the rest names is their "they".
function clausesOf(clues, question) {
  const followsPause = (clue, at) =>
    at > 0 && /[,;:.!?–—]| - /.test(question.slice(clues[at - 1].start + clues[at - 1].typed.length, clue.start));
  const pauses = clues.flatMap((clue, at) => (followsPause(clue, at) ? [at] : []));
  const asking = clues.flatMap((clue, at) => (is(clue, ASKING) && clues[at - 1]?.first !== clue.first ? [at] : []));
  return [...new Set([...asking, ...pauses.toReversed(), 0])]
    .map((start) =>
      clues.slice(
        start,
        pauses.find((at) => at > start),
      ),
    )
    .filter((clause) => clause.length < clues.length && has(clause, 'noun verb is of field brief attention'))
    .flatMap((clause) => {
      const name = !has(clause, 'name document') && clues.find((it) => is(it, 'document') || namesAClient(it));
      const pronoun = clause.findIndex((it) => is(it, 'they those soft.it'));
      if (!name) return [clause];
      return pronoun < 0
        ? [[...clause, name], clause]
        : [clause.with(pronoun, { ...name, first: clause[pronoun].first, last: clause[pronoun].last })];
    });
}

// What is left of a question that was not understood, each way of leaving out as little as can be, likeliest first.
export async function shortenings(clues, leftover, question, read) {
  const known = (list) => list.filter((it) => !is(it, STRANGE));
  const lacking = (...left) => known(clues).filter((it) => !left.some(({ first }) => first === it.first));
  const stuck = leftover.length < clues.length ? known(leftover) : [];
  const others = known(clues).filter((it) => is(it, MEANINGFUL) && !stuck.includes(it));
  const clauses = clausesOf(clues, question).map(known);
  const isLong = clues.length - known(clues).length > 1;
  // A strange word may have cut a phrase in two: "pays always late".
  const text = clues
    .filter((it) => is(it, STRANGE))
    .reduce(
      (rest, { start, typed }) => rest.slice(0, start) + ' '.repeat(typed.length) + rest.slice(start + typed.length),
      question,
    );
  const [mended] = text !== question && text.trim() ? await read(text) : [clues];
  const odd = clues.filter((it) => is(it, STRANGE) && !it.isProper);
  const reworded = odd.length ? await rewordings(question, odd, odd[0].language) : [];
  const guesses = await Promise.all(reworded.map(async (it) => known((await read(it))[0])));
  const wholes = [...guesses.slice(0, 1), known(mended), ...guesses.slice(1), lacking(...stuck)];
  return [
    ...(isLong ? [...clauses, ...wholes] : [...wholes, ...clauses]),
    ...(stuck.length > 0 || known(clues).length === clues.length ? others.map((it) => lacking(it)) : []),
  ]
    .filter(
      (list, at, all) =>
        list.length > 0 &&
        (list.length < clues.length || guesses.includes(list)) &&
        all.findIndex((other) => other.length === list.length && other.every((it, index) => it === list[index])) === at,
    )
    .slice(0, MOST_TRIED);
}
