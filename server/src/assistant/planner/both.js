import { has, is } from './clues.js';
import { bestPlan } from './candidates.js';

const HEAD = 'who noun.clients noun.suppliers';

// The second condition borrows what it does not say from the first: "bought last year but not this year".
function completed(first, link, second) {
  const isDenied = is(link, 'except') || (has(second, 'not no') && !has(second, 'noun verb'));
  const lead = [...first.filter((clue) => is(clue, HEAD)).slice(0, 1), ...(isDenied ? [{ ...link, tag: 'no' }] : [])];
  const own = second.filter((clue) => !isDenied || !is(clue, 'not no'));
  return [
    ...lead,
    ...(has(own, 'noun verb is') ? [] : first.filter((it) => is(it, 'we us verb noun') && !is(it, HEAD))),
    ...own,
  ];
}

// Clients who meet two conditions, joined by one of `links`: one plan, with the other as its `also`.
export function bothConditions(list, setting, links) {
  const head = list.findIndex((clue) => is(clue, HEAD));
  const at = list.findIndex((clue, index) => is(clue, links) && has(list.slice(head + 1, index), 'noun verb is'));
  const [first, second] = [list.slice(0, at), list.slice(at + 1)];
  if (head < 0 || at < 0 || has(second, 'ask which when noun.clients noun.suppliers') || is(second[0], 'who'))
    return null;
  if (!has(second, 'noun verb is period name.item')) return null;
  const made = [first, completed(first, list[at], second)].map((clues) => bestPlan(clues, setting));
  const [plan, also] = made.map((it) => it.leftover.length === 0 && it.plan?.groupBy === 'client' && it.plan);
  const isPlain = also && !also.order && also.thresholds.every((it) => !it.perGroup);
  return plan && !plan.without && isPlain && { plans: [{ ...plan, also }] };
}
