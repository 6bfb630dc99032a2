import { fold } from '#domain/text.js';

const NO_NAME = new Set(
  `ltd limited llc llp inc incorporated corp corporation co company plc pty gmbh mbh ug ag kg ohg gbr ek ev sa sas sarl eurl
  sl slu srl spa bv nv ab oy the and und et of de la le mr mrs ms miss dr herr frau mme sr sra`.split(/\s+/),
);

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

export function nameOf(text) {
  const all = allWordsOf(text);
  const words = [...new Set(meaningful(all))];
  return { words, letters: words.join(''), spelled: all.join('') };
}
