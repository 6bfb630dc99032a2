import { isFiller } from './lexicon.js';

const KEYBOARD = ['qwertyuiop', 'asdfghjkl', 'zxcvbnm'];
const KEYS = new Map(KEYBOARD.flatMap((row, y) => [...row].map((key, x) => [key, [x + y / 2, y]])));

function areNeighbours(a, b) {
  const [[ax, ay], [bx, by]] = [KEYS.get(a) ?? [0, -9], KEYS.get(b) ?? [0, 9]];
  return Math.abs(ax - bx) <= 1 && Math.abs(ay - by) <= 1;
}

const commonStart = (a, b) => {
  let at = 0;
  while (at < a.length && a[at] === b[at]) at += 1;
  return at;
};

// What is left of both words after each slip that could explain their first difference.
function slipsAt(typed, meant) {
  const at = commonStart(typed, meant);
  const [a, b] = [typed.slice(at), meant.slice(at)];
  const isVowelSwap = /^[aeiou]{2}$/.test(a[0] + b[0]);
  return [
    ...(a[0] === b[1] && a[1] === b[0] ? [['swapped', a.slice(2), b.slice(2)]] : []),
    [b[0] === meant[at - 1] ? 'undoubled' : 'dropped', a, b.slice(1)],
    [a[0] === typed[at - 1] ? 'doubled' : 'added', a.slice(1), b],
    [areNeighbours(a[0], b[0]) || isVowelSwap ? 'near' : 'far', a.slice(1), b.slice(1)],
  ];
}

export function isWithinSlips(typed, meant, most, barred) {
  if (typed === meant) return true;
  if (most === 0 || Math.abs(typed.length - meant.length) > most) return false;
  return slipsAt(typed, meant).some(([slip, a, b]) => slip !== barred && isWithinSlips(a, b, most - 1, barred));
}

// A finger brushes the key beside the one that it means. So "Shell" is no slip of "sell".
const isBrushed = (typed, at) => [typed[at - 1], typed[at + 1]].some((key) => areNeighbours(key, typed[at]));

// The likeliest slips come first. A short word is corrected less freely, or "rent" would be read as "sent".
// A far key is no slip: "genommen" is not "gekommen".
const SHORTEST_FOR = { swapped: 3, undoubled: 3, doubled: 4, dropped: 4, near: 5, added: 5 };
const SLIPS = Object.keys(SHORTEST_FOR);
const SHORTEST_FOR_TWO_SLIPS = 8;

function unlikeliness(typed, meant) {
  if (Math.abs(typed.length - meant.length) > 2) return Infinity;
  const [slip] = slipsAt(typed, meant).find(([, a, b]) => a === b) ?? [];
  const keepsStart = typed[0] === meant[0] || (slip === 'swapped' && typed.length !== 4) || typed.length > 5;
  if (slip === 'added' && typed.length === SHORTEST_FOR.added && !isBrushed(typed, commonStart(typed, meant)))
    return Infinity;
  if (slip) return keepsStart && typed.length >= SHORTEST_FOR[slip] ? SLIPS.indexOf(slip) : Infinity;
  const isClose =
    typed.length >= SHORTEST_FOR_TWO_SLIPS && commonStart(typed, meant) >= 2 && isWithinSlips(typed, meant, 2, 'far');
  return isClose && meant.length >= SHORTEST_FOR_TWO_SLIPS ? SLIPS.length : Infinity;
}

export const isSlipOf = (typed, meant) => unlikeliness(typed, meant) < Infinity;

function runTogether(lexicon, typed) {
  for (let at = 2; at <= typed.length - 2; at += 1) {
    // German joins its words with an "s".
    const start = typed.slice(0, at);
    const parts = [lexicon.phrases.has(start) ? start : start.replace(/(?<=.{5})s$/, ''), typed.slice(at)];
    const areLong = parts.every((part) => part.length > 3 && lexicon.phrases.has(part));
    if (areLong || lexicon.phrases.has(parts.join(' '))) return parts;
  }
  return null;
}

// The words of the vocabulary that a mistyped word stands for, or null when that is not clear.
export function correctionOf(lexicon, typed, next) {
  if (lexicon.words.has(typed)) return null;
  const near = [...lexicon.words].map((word) => [word, unlikeliness(typed, word)]).filter(([, it]) => it < Infinity);
  const least = Math.min(...near.map(([, it]) => it));
  const best = near.filter(([, it]) => it === least).map(([word]) => word);
  const leadingOn = best.filter((word) => lexicon.phrases.get(`${word} ${next}`)?.tags.length);
  if (leadingOn.length === 1) return leadingOn;
  const joined = least >= SLIPS.length && runTogether(lexicon, typed);
  if (joined) return joined;
  const meaningful = best.filter((word) => lexicon.phrases.has(word) && !isFiller(lexicon, word));
  const meanings = new Set(meaningful.map((word) => lexicon.phrases.get(word).tags.join()));
  if (best.length === 0 || meanings.size > 1) return null;
  // A word that may matter is not lightly turned into one that is ignored.
  if (isFiller(lexicon, meaningful[0] ?? best[0]) && least > SLIPS.indexOf('dropped')) return null;
  return [meaningful.find((word) => word.at(-1) === typed.at(-1)) ?? meaningful[0] ?? best[0]];
}
