import { is } from './clues.js';
import { DATE_CUES, datesNamedBy, UNDATED } from './timing.js';

const DEADLINE = 'is.due is.expiring';
const AHEAD = `${DEADLINE} soft.byDue soft.starts`;

// The word that says by which date something is first or last: "expires first", "the last one accepted".
export function dateCueOf(clues, rank) {
  const cues = clues.list.filter((it) => is(it, `${DATE_CUES} soft.starts`) && !clues.negationOf(it));
  const distance = (clue) => Math.abs(clues.list.indexOf(clue) - clues.list.indexOf(rank));
  const [cue] = cues.toSorted((a, b) => distance(a) - distance(b));
  // "The due date of the last invoice" and "the newest invoice due in May" pick a record by its own age.
  const asksAboutIt = clues.has('when yesNo soft.date') || clues.precedes(cue, rank);
  const picksRecord = is(rank, 'rank.newest') && is(clues.after(rank, 'number is name'), 'noun') && asksAboutIt;
  const isByAge = is(rank, 'rank.oldest.age rank.newest.age');
  return is(cue, `${DEADLINE} ${UNDATED}`) && (picksRecord || isByAge) ? undefined : cue;
}

// Orders by the date that the question names. `by` is undefined where no such date is kept: "closed last".
export function dateOrderOf(clues, plan, subject, rank) {
  const names = Object.keys(subject.dates);
  const cue = dateCueOf(clues, rank);
  // "Has Harbour paid its last invoice?" leaves the state out, and so its date.
  const named = (plan.states.length > 0 || is(cue, AHEAD)) && datesNamedBy(cue).find((name) => names.includes(name));
  if (is(rank, 'rank.next')) {
    const by = (named ? [named] : names).find((name) => subject.dates[name].looksAhead);
    return { by, direction: 'asc', fromToday: true, looksAhead: true };
  }
  const looksAhead = is(cue, AHEAD) && !clues.has('tense.past');
  return {
    by: named || (is(cue, `${UNDATED} is.won is.lost soft.byDue`) ? undefined : names[0]),
    direction: is(rank, 'rank.oldest') ? 'asc' : 'desc',
    fromToday: looksAhead && is(cue, 'soft.starts'),
    looksAhead,
  };
}
