import { flawOf } from '../query/plan.js';
import { SUBJECTS } from '../query/subjects/index.js';
import { STRENGTH } from '../query/words/cues.js';
import { Clues, is } from './clues.js';
import { compose } from './compose.js';
import { sideOf } from './sides.js';
import { asksForRecords, TRAITS } from './traits.js';

// A word that is left over costs more than the step from one strength of cue to the next.
const LEFT_OVER = 15;
const ANCHORS = 'noun verb';

function holds(clues, { role, tags }) {
  if (role === 'may') return true;
  const found = tags.split(' ').some((tag) => (tag.startsWith('asks.') ? TRAITS[tag.slice(5)](clues) : clues.has(tag)));
  return found !== (role === 'lacks');
}

// Takes the words of a cue, and answers the one that the question is about.
function anchorOf(clues, { terms }) {
  const [anchor] = terms.flatMap(({ role, tags }, at) => {
    if (role === 'takes') return clues.take(tags) ?? [];
    if (role === 'may') return clues.takeAll(tags).filter((it) => is(it, 'noun.clients noun.suppliers noun.items'));
    return at === 0 && role === 'sees' ? (clues.all(tags).find((it) => is(it, 'verb.owe')) ?? []) : [];
  });
  // "The account at the bank" names one thing twice.
  if (is(anchor, 'noun')) clues.takeAll(anchor.tag);
  return is(anchor, ANCHORS) ? anchor : undefined;
}

function candidateOf(list, setting, { name, cue, side, toRecords }) {
  const clues = new Clues(list);
  const anchor = anchorOf(clues, cue);
  const { records, isFigure, words } = SUBJECTS[name];
  // "Did we make over 5,000?" is answered by the figure.
  if (isFigure && clues.has('yesNo') && is(anchor, 'noun verb.earn verb.spend') && !clues.has('who noun.clients unit'))
    clues.takeAll('threshold');
  const isMeant =
    !records || clues.has('of.tax') ? !toRecords : asksForRecords(clues, SUBJECTS[name], anchor) === toRecords;
  const subject = toRecords ? records : name;
  const topic = { ...structuredClone(cue.gives), subject, anchor };
  const made = compose(clues, setting.carried?.(topic, list) ?? topic, { ...setting, side: words.side ?? side });
  const strength = isMeant && (words.side ?? side) === side ? cue.strength : STRENGTH.guessed;
  const own = cue.terms.filter(({ role }) => role === 'takes' || role === 'sees').length;
  const doubt = (isMeant ? 0 : 1) + ((words.side ?? side) === side ? 0 : LEFT_OVER);
  // A customer has no bills, so those are not even offered.
  const isFarFetched = (words.side ?? side) !== side && clues.has('name.client us side.sales side.purchases');
  return { ...made, strength, isFarFetched, score: strength + own - doubt - LEFT_OVER * made.leftover.length };
}

export const isSamePlan = (one, other) => JSON.stringify(partsOf(one)) === JSON.stringify(partsOf(other));
const partsOf = (plan) =>
  Object.entries({ ...plan, states: plan.states.toSorted() })
    .filter(([, value]) => value)
    .sort();

// Every plan that some subject's words point at, the best first. Each is { plan, leftover, strength, score }.
export function candidatesFor(list, setting) {
  const clues = new Clues(list);
  const side = sideOf(clues, setting.side);
  const made = Object.entries(SUBJECTS).flatMap(([name, { words, records }]) =>
    words.cues
      .filter((cue) => cue.terms.every((term) => holds(clues, term)))
      .flatMap((cue) =>
        (records ? [false, true] : [false]).map((toRecords) =>
          candidateOf(list, setting, { name, cue, side, toRecords }),
        ),
      ),
  );
  return made.sort((a, b) => b.score - a.score);
}

// The plan that is clearly best and leaves no word over, as { plan, leftover: [] }. Otherwise `leftover` is not empty.
// `near` has the sound plans in order, to be offered as readings.
export function bestPlan(list, setting) {
  const candidates = setting.continued ? setting.continued(list) : candidatesFor(list, setting);
  const near = candidates.filter(({ plan, isFarFetched }) => !isFarFetched && !flawOf(plan));
  const [best, ...others] = near.filter((it) => it.leftover.length === 0 && it.strength > STRENGTH.guessed);
  const rivals = best ? others.filter((it) => it.score === best.score && !isSamePlan(it.plan, best.plan)) : [];
  if (best && rivals.length === 0) return { ...best, near };
  const [closest] = candidates;
  const leftover = closest?.leftover ?? new Clues(list).leftover();
  return {
    plan: closest?.plan,
    leftover: leftover.length ? leftover : list,
    isTorn: closest?.leftover.length === 0,
    near,
  };
}
