import { DOCUMENT_TYPES } from '#domain/documents.js';
import { prefixOn } from '#domain/numbering.js';
import { viewableTypes } from '#server/controllers/invoicing/index.js';
import { Clues, is, rewriteAll } from './clues.js';
import { documentTypeOf } from './intents.js';
import { wordsOf } from './tokens.js';

// An imported invoice keeps the number that it came with, such as "2024/A-17". Bare digits count only by themselves.
async function markExactNumbers(ctx, question, tokens) {
  const typed = [...question.matchAll(/[\p{L}\d][\p{L}\d_./#-]*(?<=[\p{L}\d])/gu)].filter(
    ([text]) => /\d/.test(text) && (/\D/.test(text) || text === question),
  );
  const types = viewableTypes(ctx);
  if (typed.length === 0 || types.length === 0) return;
  const documents = await ctx.db
    .selectFrom('documents')
    .select(['id', 'type', 'number'])
    .where('type', 'in', types)
    .where(
      'number',
      'in',
      typed.flatMap(([text]) => [text, text.toUpperCase()]),
    )
    .orderBy('type', 'desc')
    .execute();
  for (const { 0: text, index } of typed) {
    const { id, type } = documents.find(({ number }) => [text, text.toUpperCase()].includes(number)) ?? {};
    const span = tokens.filter(({ start }) => id && start >= index && start < index + text.length);
    const name = { first: tokens.indexOf(span[0]), last: tokens.indexOf(span.at(-1)), document: { id, type } };
    span.forEach((token) => (token.name = name));
  }
}

// Marks "INV-0012", "inv 12" and "INV0012" in the tokens, by the usual prefixes and the workspace's own.
export async function withNumberPrefixes(ctx, question, tokens) {
  if (!tokens.some(({ word }) => /^\d/.test(word))) return tokens;
  await markExactNumbers(ctx, question, tokens);
  const counters = await ctx.db.selectFrom('documentCounters').select(['type', 'prefix']).execute();
  const prefixes = [...counters, ...Object.entries(DOCUMENT_TYPES).map(([type, { prefix }]) => ({ type, prefix }))];
  const parts = tokens.filter(({ word }) => word !== '–');
  for (const { type, prefix } of prefixes) {
    const words = wordsOf(prefixOn(prefix, ctx.today)).filter((word) => word !== '–');
    parts.forEach((token, at) => {
      const serial = parts[at + words.length];
      const isNumber =
        words.length > 0 &&
        words.every((word, step) => parts[at + step]?.word === word) &&
        /^\d{1,12}$/.test(serial?.word);
      const isJoined = serial?.start - token.end <= 1 || words.length > 1;
      if (!isNumber || !isJoined || token.name) return;
      const [first, last] = [tokens.indexOf(token), tokens.indexOf(serial)];
      const name = { first, last, document: { type, prefix, serial: Number(serial.word) } };
      tokens.slice(first, last + 1).forEach((it) => (it.name = name));
    });
  }
  return tokens;
}

// Those become "document" clues, and so do "invoice 12" and "quote #7".
export function withDocuments(clues, { tokens }) {
  const all = new Clues(clues);
  const isSerial = (number) =>
    Number.isInteger(number.value) && !number.isMoney && (/^\d+$/.test(tokens[number.first].word) || number.value > 20);
  const usualType = all.has('is.accepted is.declined is.expiring is.expired') ? 'proposal' : 'salesInvoice';
  // "When is 0260 due?", "is 260 paid?"
  const standsAsOne = ({ first }, { before, after }) =>
    /^0\d\d/.test(tokens[first].word) ||
    (clues.length <= 4 && is(before, 'yesNo when') && is(after, 'is verb.pay') && !all.has('noun name'));
  return rewriteAll(clues, [
    [['name'], ({ first }) => tokens[first].name?.document && { tag: 'document', ...tokens[first].name.document }],
    [
      ['noun.invoices noun.proposals noun.returns', 'side?', 'hash no?', 'number'],
      (noun, _, hash, number, { after }) =>
        (noun.singular || hash) &&
        isSerial(number) &&
        !is(after, 'unit orBeyond') && { tag: 'document', type: documentTypeOf(all, noun), serial: number.value },
    ],
    [
      ['hash?', 'number'],
      (hash, number, around) =>
        isSerial(number) &&
        (hash || standsAsOne(number, around)) && { tag: 'document', type: usualType, serial: number.value },
    ],
  ]);
}
