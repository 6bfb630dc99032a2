import { fold } from '#domain/text.js';
import { addTo } from './lists.js';
import { isKnown, PAYER } from './weights.js';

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
    ? meaningful(allWordsOf(counterparty)).join(' ')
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

// `parties` are { id, names }. `habits` are earlier lines, { partyId, payerKey, counterpartyAccount }.
// Answers a function from a line to the weight of each party that may be behind it.
export function payerIndex(parties, habits) {
  const [byWord, remembered] = [new Map(), new Map()];
  for (const { id, names } of parties) {
    for (const name of names.filter(Boolean).map(nameOf)) {
      name.id = id;
      for (const word of new Set([...name.words, name.letters])) if (word.length > 1) addTo(byWord, word, name);
    }
  }
  for (const { partyId, payerKey, counterpartyAccount } of habits.filter((it) => it.partyId)) {
    if (counterpartyAccount) addTo(remembered, `#${counterpartyAccount}`, partyId);
    if (/^[^~]/.test(payerKey)) addTo(remembered, payerKey, partyId);
  }

  return (line) => {
    const [field, text] = [nameOf(line.counterparty ?? ''), nameOf(line.text ?? '')];
    const hasField = field.words.length > 0;
    const shared = new Map();
    for (const word of new Set([...field.words, field.letters, ...text.words.slice(0, MOST_WORDS)])) {
      for (const name of byWord.get(word) ?? []) shared.set(name, [...(shared.get(name) ?? []), word]);
    }
    const found = [];
    for (const [name, words] of shared) {
      const inField = hasField ? weightInField(name, field) : weightInPhrases(name, text);
      const weight = Math.max(inField, weightInText(name, text, hasField));
      if (weight || words.some((word) => /^\D{3}/.test(word))) found.push({ name, words, weight });
    }
    // "Harbour Marine" is not also the client called "Harbour".
    const known = found.filter(({ weight }) => weight);
    const isOutdone = ({ words }) =>
      known.some((it) => it.words.length > words.length && words.every((word) => it.words.includes(word)));
    const payers = new Map();
    const note = (id, weight, reason) => weight > (payers.get(id)?.weight ?? 0) && payers.set(id, { weight, reason });
    for (const it of found) {
      if (it.weight && !isOutdone(it)) note(it.name.id, it.weight, 'name');
      else
        note(
          it.name.id,
          PAYER.partly + (2 * Math.min(it.words.length, it.name.words.length)) / it.name.words.length,
          'similarName',
        );
    }
    for (const id of remembered.get(payerKeyOf(line)) ?? []) note(id, PAYER.shortened, 'paidBefore');
    for (const id of remembered.get(`#${line.counterpartyAccount}`) ?? []) note(id, PAYER.account, 'account');
    const knownIds = [...payers].flatMap(([id, { weight }]) => (isKnown(weight) ? [id] : []));
    const stranger = { weight: knownIds.length ? PAYER.someoneElse : 0 };
    return { knownIds, of: (id) => payers.get(id) ?? stranger };
  };
}
