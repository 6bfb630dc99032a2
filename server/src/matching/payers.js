import { addTo } from './lists.js';
import { nameOf } from './names.js';
import { PAYER } from './weights.js';

const MOST_WORDS = 40;
const SHORTEST_CUT = 10;
const SHORTEST_CUT_IN_TEXT = 14;
// A name that fits more clients than this tells none of them apart.
const MOST_NAMESAKES = 50;

// What ties a line to earlier ones of the same payer or payee.
export const payerKeysOf = ({ counterpartyAccount, payerKey }) =>
  [counterpartyAccount && `#${counterpartyAccount}`, payerKey].filter(Boolean);

// Against the field that holds only the name. Every word on either side has to be accounted for.
function weightInField(name, field) {
  if (name.letters === field.letters || name.spelled === field.spelled) return PAYER.name;
  const missing = name.words.filter((word) => !field.words.includes(word));
  const extra = field.words.filter((word) => !name.words.includes(word));
  if (missing.length + extra.length === 0) return PAYER.name;
  if (field.spelled.length >= SHORTEST_CUT && name.spelled.startsWith(field.spelled)) return PAYER.shortened;
  const isShortened = (word) => extra.some((it) => word.startsWith(it));
  const shared = name.words.length - missing.length;
  if (shared > 0 && missing.length === extra.length && missing.every(isShortened)) return PAYER.shortened;
  return missing.length === 0 && shared > 1 ? PAYER.shortened : 0;
}

// Among other words, a name counts where it stands in one piece.
function weightInText(name, text, hasField) {
  if (name.letters.length < 4 || !name.words.every((word) => text.words.includes(word))) return 0;
  if (name.words.length === 1) return hasField ? 0 : PAYER.shortened;
  const places = name.words.map((word) => text.words.indexOf(word));
  return Math.max(...places) - Math.min(...places) <= name.words.length ? PAYER.mentioned : 0;
}

// What a name that begins at this word of the text may have been cut to.
const cutsFrom = (text, from) =>
  [2, 3]
    .map((count) => text.words.slice(from, from + count).join(''))
    .filter((letters) => letters.length >= SHORTEST_CUT_IN_TEXT);

function weightInPhrases(name, text) {
  const [first, ...rest] = name.words;
  const at = text.words.indexOf(rest[0]);
  const hasInitial = rest.length === 1 && [text.words[at - 1], text.words[at + 1]].includes(first[0]);
  const from = text.words.indexOf(first);
  const isCut = from >= 0 && cutsFrom(text, from).some((letters) => name.letters.startsWith(letters));
  return (at >= 0 && hasInitial) || isCut ? PAYER.shortened : 0;
}

const countShared = (name, words) => name.words.reduce((count, word) => count + words.has(word), 0);

// Either each word of the name is begun in the line, or the line has the start of the name.
function possibleNames(field, text, words, names) {
  const all = [...words];
  const isBegun = (word) => all.some((it) => word.startsWith(it));
  const starts = field.words.length ? [field.letters] : text.words.flatMap((_word, at) => cutsFrom(text, at));
  const found = new Set([
    ...all.flatMap(names.byRarestWord).filter((name) => name.words.every(isBegun)),
    ...starts.flatMap(names.byLetters),
    ...(field.words.length ? names.bySpelling(field.spelled) : []),
  ]);
  const isInLine = (word) => word.length > 1 && (words.has(word) || word === field.letters);
  const isPossible = (name) =>
    isInLine(name.letters) || (name.words.some(isInLine) && name.words.slice(0, 2).every(isBegun));
  return [...found].filter(isPossible);
}

// The names that the line spells out or cuts short. "Harbour Marine" is not also the client called "Harbour".
function namedIn(field, text, words, names) {
  const hasField = field.words.length > 0;
  const named = possibleNames(field, text, words, names).flatMap((name) => {
    const inField = hasField ? weightInField(name, field) : weightInPhrases(name, text);
    const weight = Math.max(inField, weightInText(name, text, hasField));
    return weight ? { id: name.id, weight, shared: name.words.filter((it) => words.has(it)) } : [];
  });
  const distinct = [...new Map(named.map(({ shared }) => [shared.join(), shared])).values()];
  const isOutdone = ({ shared }) =>
    shared.length > 0 && distinct.some((it) => it.length > shared.length && shared.every((word) => it.includes(word)));
  const best = named.filter((it) => !isOutdone(it));
  return new Set(best.map(({ id }) => id)).size > MOST_NAMESAKES ? [] : best;
}

// `names` is a nameIndex. `habits` are earlier lines, { partyId, payerKey, counterpartyAccount }.
// Answers a function from a line to { knownIds, of(partyId) → { weight, reason } }.
export function payerFinder(names, habits) {
  const remembered = new Map();
  for (const { partyId, payerKey, counterpartyAccount } of habits.filter((it) => it.partyId)) {
    if (counterpartyAccount) addTo(remembered, `#${counterpartyAccount}`, partyId);
    if (/^[^~]/.test(payerKey)) addTo(remembered, payerKey, partyId);
  }

  return (line) => {
    const [field, text] = [nameOf(line.counterparty), nameOf(line.text)];
    const words = new Set([...field.words, ...text.words.slice(0, MOST_WORDS)]);
    const known = new Map();
    const note = (id, weight, reason) => weight > (known.get(id)?.weight ?? 0) && known.set(id, { weight, reason });
    for (const { id, weight } of namedIn(field, text, words, names)) note(id, weight, 'name');
    for (const id of remembered.get(field.words.join(' ')) ?? []) note(id, PAYER.shortened, 'paidBefore');
    for (const id of remembered.get(`#${line.counterpartyAccount}`) ?? []) note(id, PAYER.account, 'account');
    const stranger = { weight: known.size ? PAYER.someoneElse : 0 };
    const telling = new Set([...words].filter((word) => /^\D{3}/.test(word)));
    // A relative shares a family name.
    function resemblanceOf(id) {
      const shareOf = (most, name) => Math.max(most, countShared(name, telling) / name.words.length || 0);
      const share = names.ofParty.get(id)?.reduce(shareOf, 0);
      return share ? { weight: PAYER.partly + 2 * share, reason: 'similarName' } : stranger;
    }
    return { knownIds: [...known.keys()], of: (id) => known.get(id) ?? resemblanceOf(id) };
  };
}
