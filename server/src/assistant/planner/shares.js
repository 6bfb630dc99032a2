import { SUBJECTS } from '../query/subjects/index.js';
import { FIGURE_NOUNS, is } from './clues.js';
import { bestPlan } from './candidates.js';

// What a narrower plan may be about, besides the subject of the whole.
const PARTS_OF = { revenue: 'sold', expenses: 'bought' };

const areSame = (one, other) => JSON.stringify(one) === JSON.stringify(other);

function isWithin(part, whole) {
  if (SUBJECTS[whole.subject].lists === 'client' && part.groupBy === 'client') return true;
  return (
    [whole.subject, PARTS_OF[whole.subject]].includes(part.subject) &&
    areSame(part.periods, whole.periods) &&
    (part.ask === 'count' || part.measure === whole.measure) &&
    (!part.groupBy || part.limit) &&
    !part.states.some((name) => name === 'draft' || name === 'void') &&
    !areSame(part, whole)
  );
}

// "What share of unpaid invoices are overdue?" is two plans. The whole is named first, and the rest narrows it.
export function sharePlans(list, setting) {
  const at = list.findIndex((clue) => is(clue, 'share'));
  const later = list.slice(at + 1);
  const head = later.find((clue) => is(clue, 'noun')) ?? later.find((clue) => is(clue, 'is verb.owe'));
  if (at < 0 || !head) return null;
  const ask = { ...list[at], tag: is(head, 'noun') && !is(head, FIGURE_NOUNS) ? 'ask.count' : 'ask.sum' };
  const isOfWhole = (clue, index) =>
    index <= later.indexOf(head) || is(clue, is(head, 'noun.clients') ? 'side' : 'side us period');
  const made = [list.with(at, ask), [ask, ...later.filter(isOfWhole)]].map((clues) => bestPlan(clues, setting));
  const [part, whole] = made.map(({ plan, leftover }) => leftover.length === 0 && plan);
  return part && whole && isWithin(part, whole) && { plans: [part, whole], joined: 'share' };
}
