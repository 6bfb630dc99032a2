import { fold } from '#domain/text.js';
import { eachInTurns } from '../formats/slices.js';
import { addTo } from './lists.js';
import { PAYER } from './weights.js';

const NO_NAME = new Set(
  `ltd limited llc llp inc incorporated corp corporation co company plc pty gmbh mbh ug ag kg ohg gbr ek ev sa sas sarl eurl
  sl slu srl spa bv nv ab oy the and und et of de la le mr mrs ms miss dr herr frau mme sr sra`.split(/\s+/),
);
const MOST_WORDS = 40;
const SHORTEST_CUT = 10;

// Banks write Müller as MUELLER or MULLER, and B.V. as BV.
const allWordsOf = (text) =>
  fold(text)
    .replace(/'|(?<=\b\p{L})\.(?=\p{L}\b)/gu, '')
    .replace(/([aou])e/g, '$1')
    .match(/\p{L}+|\d+/gu) ?? [];

const meaningful = (words) => words.filter((word) => !NO_NAME.has(word));

// What a payer or payee is remembered by: the name, or else the first words of the text.
export const payerKeyOf = ({ counterparty, text }) =>
  counterparty
    ? nameOf(counterparty).words.join(' ')
    : `~${allWordsOf(text)
        .filter((word) => /^\D{3}/.test(word))
        .slice(0, 5)
        .join(' ')}`.replace(/^~$/, '');

function nameOf(text) {
  const all = allWordsOf(text);
  const words = [...new Set(meaningful(all))];
  return { words, letters: words.join(''), spelled: all.join('') };
}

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

function weightInPhrases(name, text) {
  const [first, ...rest] = name.words;
  const at = text.words.indexOf(rest[0]);
  const hasInitial = rest.length === 1 && [text.words[at - 1], text.words[at + 1]].includes(first[0]);
  const from = text.words.indexOf(first);
  const isCut = (count) => {
    const letters = text.words.slice(from, from + count).join('');
    return letters.length >= SHORTEST_CUT + 4 && name.letters.startsWith(letters);
  };
  return (at >= 0 && hasInitial) || (from >= 0 && [2, 3].some(isCut)) ? PAYER.shortened : 0;
}

const countShared = (name, words) => name.words.reduce((count, word) => count + words.has(word), 0);

// The names that the line spells out or cuts short. "Harbour Marine" is not also the client called "Harbour".
function namedIn(field, text, words, byWord) {
  const [found, hasField, all] = [new Map(), field.words.length > 0, [...words]];
  const isBegun = (word) => all.some((it) => word.startsWith(it));
  for (const word of [...all, field.letters]) {
    for (const name of byWord.get(word) ?? []) {
      const isPossible = name.letters === word || (isBegun(name.words[0]) && isBegun(name.words[1] ?? word));
      if (found.has(name) || !isPossible) continue;
      const inField = hasField ? weightInField(name, field) : weightInPhrases(name, text);
      const weight = Math.max(inField, weightInText(name, text, hasField));
      if (weight) found.set(name, { id: name.id, weight, shared: name.words.filter((it) => words.has(it)) });
    }
  }
  const named = [...found.values()];
  const isOutdone = ({ shared }) =>
    shared.length > 0 &&
    named.some((it) => it.shared.length > shared.length && shared.every((word) => it.shared.includes(word)));
  return named.filter((it) => !isOutdone(it));
}

// `parties` are { id, names }. `habits` are earlier lines, { partyId, payerKey, counterpartyAccount }.
// Answers a function from a line to { knownIds, of(partyId) → { weight, reason } }.
export async function payerIndex(parties, habits) {
  const [byWord, ofParty, remembered] = [new Map(), new Map(), new Map()];
  await eachInTurns(parties, ({ id, names }) => {
    for (const name of names.filter(Boolean).map(nameOf)) {
      addTo(ofParty, id, Object.assign(name, { id }));
      for (const word of new Set([...name.words, name.letters])) if (word.length > 1) addTo(byWord, word, name);
    }
  });
  for (const { partyId, payerKey, counterpartyAccount } of habits.filter((it) => it.partyId)) {
    if (counterpartyAccount) addTo(remembered, `#${counterpartyAccount}`, partyId);
    if (/^[^~]/.test(payerKey)) addTo(remembered, payerKey, partyId);
  }

  return (line) => {
    const [field, text] = [nameOf(line.counterparty), nameOf(line.text)];
    const words = new Set([...field.words, ...text.words.slice(0, MOST_WORDS)]);
    const known = new Map();
    const note = (id, weight, reason) => weight > (known.get(id)?.weight ?? 0) && known.set(id, { weight, reason });
    for (const { id, weight } of namedIn(field, text, words, byWord)) note(id, weight, 'name');
    for (const id of remembered.get(field.words.join(' ')) ?? []) note(id, PAYER.shortened, 'paidBefore');
    for (const id of remembered.get(`#${line.counterpartyAccount}`) ?? []) note(id, PAYER.account, 'account');
    const stranger = { weight: known.size ? PAYER.someoneElse : 0 };
    const telling = new Set([...words].filter((word) => /^\D{3}/.test(word)));
    // A relative shares a family name.
    function resemblanceOf(id) {
      const shareOf = (most, name) => Math.max(most, countShared(name, telling) / name.words.length || 0);
      const share = ofParty.get(id)?.reduce(shareOf, 0);
      return share ? { weight: PAYER.partly + 2 * share, reason: 'similarName' } : stranger;
    }
    return { knownIds: [...known.keys()], of: (id) => known.get(id) ?? resemblanceOf(id) };
  };
}
