import { fold } from '#domain/text.js';

const NUMBER_SIGN = /^(n|no|nr|nro|num|nbr|number|numbers|numero|nummer)$/;
const FILLER = new Set(['of', 'the', 'de', 'del', 'du', 'des', 'd', 'la', 'le', 'l', 'el', 'der']);

export const wordsOf = (text) =>
  fold(text.replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2').replace(/#|№|\bn\.?\s?[°º]/gi, ' no '))
    .replaceAll('%', ' percent ')
    .split(/[^\p{L}\p{N}]+/u)
    .filter(Boolean)
    // As the last word, "du" is the "dû" of "Montant dû".
    .filter((word, at, words) => !FILLER.has(word) || at === words.length - 1)
    .map((word) => (NUMBER_SIGN.test(word) ? 'no' : word))
    .join(' ');

export const keyOfWords = (words) =>
  words
    .replaceAll(' ', '')
    .replace(/(number|nummer|nr)$/, 'no')
    .replace(/([aou])e/g, '$1');

// "Invoice #", "invoice_number" and "InvoiceNo." all have the key "invoiceno".
export const keyOf = (text) => keyOfWords(wordsOf(text));

export const listed = (text = '') =>
  text
    .split(',')
    .map((entry) => entry.trim())
    .filter(Boolean);

// meanings({ product: 'goods, Ware', service: '…' })('WARE') is 'product'.
export function meanings(lists) {
  const known = new Map(Object.entries(lists).flatMap(([value, list]) => listed(list).map((it) => [keyOf(it), value])));
  return (text) => (text ? known.get(keyOf(text)) : undefined);
}
