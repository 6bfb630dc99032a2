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

// Where a bank does not know who paid, it may put the way of paying in the name's place: "MOBILE DEPOSIT".
const WAY_OF_PAYING = new Set(
  allWordsOf(`deposit dep mobile remote online atm branch counter teller cash check checks cheque cheques chq credit transfer
  incoming wire ach eft direct payment interac e zelle venmo paid in at id number no ref dépôt remise chèque virement espèces
  guichet au comptoir einzahlung bareinzahlung scheck gutschrift überweisung ingreso efectivo transferencia`),
);
const namesSomeone = (words) => words.some((word) => !WAY_OF_PAYING.has(word) && /\D/.test(word));

// What a payer or payee is remembered by: the name, or else "~" and the line's first words, which stand for no party.
export function payerKeyOf({ counterparty, text }) {
  const { words } = nameOf(counterparty ?? '');
  if (namesSomeone(words)) return words.join(' ');
  const first = [...words, ...allWordsOf(text)].filter((word) => /^\D{3}/.test(word)).slice(0, 5);
  return first.length ? `~${first.join(' ')}` : '';
}

export function nameOf(text) {
  const all = allWordsOf(text);
  const words = [...new Set(meaningful(all))];
  return { words, letters: words.join(''), spelled: all.join('') };
}
