import { fold } from '#domain/text.js';
import { nameFinder } from '../query/directories.js';
import { PLAIN_TRADE, TRADES } from '../vocabulary/trades.js';
import { has, is } from './clues.js';
import { wordsOf } from './tokens.js';
import { areasOf, mayViewAll, planOf } from '../query/plan.js';
import { runPlan } from '../query/run.js';

const ARTICLE =
  /(?:^|\s)(?:the|that|those|our|my|d(?:er|ie|as|e[mn])|[bv]\w+m|zu[mr]|unser\w*|mein\w*|[ae]l|del|l[ae]|mi|ce|cette|du|au|mon|notre) $|\bl['’]$/i;
const STEM = 5;

// "The dentist" or "our foreman" names nobody, but may describe a client by their trade or a colleague by their job.
// Answers the clues with those records as a name, which the user must confirm unless the word is plain.
export async function withDescribed(ctx, clues, question) {
  const at = clues.findIndex(
    (it) =>
      (is(it, 'unknown') || it.matches?.[0].kind === 'warehouse') &&
      (ARTICLE.test(question.slice(0, it.start)) || PLAIN_TRADE.test(fold(it.typed))),
  );
  const word = at >= 0 && fold(clues[at].typed);
  if (!word || !/^\p{L}{3,}$/u.test(word)) return undefined;
  const starts = TRADES.find((row) => row.some((start) => word.startsWith(start))) ?? [word.slice(0, STEM)];
  const wordsIn = ({ kind, name, aliases, detail }) =>
    wordsOf([name, kind === 'employee' ? detail : aliases[0]].join(' '));
  const found = await nameFinder(ctx).holdingAny(starts);
  const isJob = !is(clues[at], 'unknown');
  const matches = found.filter(
    (match) =>
      (!isJob || match.kind === 'employee') &&
      wordsIn(match).some((it) => starts.some((start) => it.startsWith(start))),
  );
  if (matches.length === 0) return undefined;
  // "The bike shop", "the workshop lead"
  const next = clues[at + 1];
  const goesOn =
    next?.first === clues[at].last + 1 &&
    (is(next, 'unknown noun.clients') || wordsIn(matches[0]).includes(fold(next.typed)));
  const name = {
    ...clues[at],
    tag: 'name',
    matches: matches.map(({ aliases: _aliases, ...match }) => match),
    isDescribed: !PLAIN_TRADE.test(word) || isJob,
  };
  return clues.toSpliced(at, goesOn ? 2 : 1, name);
}

const RANKINGS = {
  'rank.best rank.biggest': { subject: 'revenue', groupBy: 'client', order: { by: 'net', direction: 'desc' } },
  'rank.newest.age': { subject: 'clients', order: { by: 'added', direction: 'desc' } },
};

// "What does our best client owe?" is not about who owes the most. Who that is must be confirmed, like any description.
export async function withRanked(ctx, clues) {
  const at = clues.findIndex(
    (it, index) => is(it, 'rank') && is(clues[index + 1], 'noun.clients') && clues[index + 1].singular,
  );
  const [rank, noun, next] = at < 0 ? [] : clues.slice(at);
  const ranking = Object.entries(RANKINGS).find(([tags]) => is(rank, tags))?.[1];
  const isObject =
    is(
      clues.slice(0, at).findLast((it) => !is(it, 'our')),
      'to for from with',
    ) && has(clues.slice(0, at), 'noun verb field');
  const acts =
    next?.first > noun?.last && (is(next, 'verb.owe verb.pay verb.buy is.overdue field') || next.follows === 's');
  if (!ranking || has(clues, 'who name by') || !(isObject || acts)) return clues;
  const plan = planOf({ ...ranking, limit: 1 });
  const [top] = mayViewAll(ctx, areasOf(plan)) ? (await runPlan(ctx, plan)).rows : [];
  const match = top && (await nameFinder(ctx).withId(top.id ?? top.key));
  const name = match
    ? { tag: 'name', matches: [{ ...match, aliases: undefined }], isDescribed: true }
    : { tag: 'beyond' };
  return clues.toSpliced(at, 2, { ...rank, last: noun.last, typed: `${rank.typed} ${noun.typed}`, ...name });
}
