import { mentionOf, nameFinder } from '../query/directories.js';
import { SUBJECTS } from '../query/subjects/index.js';
import { isOfSales } from './categories.js';
import { is } from './clues.js';
import { withoutPlural } from './tokens.js';

const SHORTEST = 3;
const WITH_LINES = ['revenue', 'expenses', 'sold', 'bought', 'invoices', 'bills', 'proposals', 'paidOut'];

function kindOf(run, before, after, { subject }) {
  if (is(before, 'in') || is(after, 'noun.clients') || SUBJECTS[subject].lists)
    return 'place' in SUBJECTS[subject].refs && (run[0].isProper || is(before, 'in')) && 'place';
  const standsLikeAnItem =
    is(before, 'on for from ask.sum ask.count verb.buy verb.sell') || is(after, 'noun.revenue noun.expenses');
  return standsLikeAnItem && WITH_LINES.includes(subject) && 'wording';
}

// Words that name no record may be a place ("clients in Leeds") or the wording of lines ("what did we spend on rent").
// Answers the clues with those words as a name, if the workspace has such an address or line.
export async function withMention(ctx, { clues, leftover, partial }) {
  const isStrange = (clue) => is(clue, 'unknown outlay name.client name.tag') && leftover.includes(clue);
  const touches = (one, other) => one?.last + 1 === other?.first;
  // In "logo design", the second word may have been taken for a part of a client's name.
  const run = clues.filter(
    (clue, at) => isStrange(clue) || (is(clue, 'name') && isStrange(clues[at - 1]) && touches(clues[at - 1], clue)),
  );
  if (run.length === 0 || !run.slice(1).every((clue, at) => touches(run[at], clue))) return null;
  const at = clues.indexOf(run[0]);
  const kind = partial && kindOf(run, clues[at - 1], clues[at + run.length], partial);
  const typed = run.map((clue) => clue.typed).join(' ');
  const text = kind === 'wording' ? withoutPlural(typed) : typed;
  const isSought = kind && text.length >= SHORTEST;
  // "Tools" may have been taken for a part of a client's name.
  const category =
    kind !== 'place' && !isOfSales(clues) && typed.length > SHORTEST && (await mentionOf(ctx, 'costs', typed));
  // A category that no bill has gives way to lines that mention the word.
  const isUsed = category && (await nameFinder(ctx).isInUse(category));
  const found = !isUsed && (isSought || category) && (await mentionOf(ctx, kind || 'wording', text));
  const match = found || category;
  return match && clues.toSpliced(at, run.length, { ...run[0], tag: `name.${match.kind}`, match, typed });
}
