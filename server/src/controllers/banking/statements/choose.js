import { sumOf } from '#domain/money.js';
import { invalid, Refusal } from '#server/errors.js';
import { groupedBy } from '#server/matching/lists.js';
import { knownNumbers } from '../lines/books.js';

const MOST_OFFERED = 200;

export const plainNumber = (number) => number.replace(/[\s.]/g, '').toUpperCase();

const countOf = (statements) => statements.reduce((count, { lines }) => count + lines.length, 0);

function inOurCurrency({ workspace: { currency } }, statements) {
  const ours = statements.filter((it) => (it.currency ?? currency) === currency);
  if (ours.length > 0 || statements.length === 0) return ours;
  throw new Refusal(400, 'statements:otherCurrency', { params: { value: statements[0].currency, currency } });
}

function doubtsAbout(statements, ours, { isNewNumber, isElsewhere, number }) {
  const isUnbalanced = ({ opening, closing, lines }) =>
    opening && closing && opening.amount + sumOf(lines, 'amount') !== closing.amount;
  const [foreign, pending] = [
    countOf(statements) - countOf(ours),
    ours.reduce((sum, it) => sum + (it.pending ?? 0), 0),
  ];
  return [
    isNewNumber && [isElsewhere ? 'elsewhere' : 'otherAccount', { number }],
    ours.some(isUnbalanced) && ['unbalanced'],
    foreign && ['foreign', { lines: foreign }],
    pending && ['pending', { lines: pending }],
  ].filter(Boolean);
}

// Which of a file's accounts is this one: the only one, the one that the user names, or the one that it was before.
export async function chooseStatements(ctx, bankAccountId, all, wanted) {
  const ofAccount = groupedBy(all, ({ account }) => plainNumber(account));
  const known = await knownNumbers(ctx);
  const [own, others] = [true, false].map((isOwn) =>
    known.filter((it) => (it.bankAccountId === bankAccountId) === isOwn).map((it) => it.accountNumber),
  );
  const numbers = [...ofAccount.keys()];
  const [remembered, another] = numbers.length > 1 ? numbers.filter((it) => own.includes(it)) : numbers;
  const number = wanted ? plainNumber(wanted) : another === undefined ? remembered : undefined;
  if (wanted && !ofAccount.has(number)) throw invalid({ account: 'choice' });
  const accounts = [...ofAccount.values()]
    .slice(0, MOST_OFFERED)
    .map((it) => ({ number: it[0].account, currency: it[0].currency, count: countOf(it) }));
  const statements = ofAccount.get(number) ?? [];
  const ours = inOurCurrency(ctx, number === undefined ? all : statements);
  if (number === undefined) return { accounts, isOpen: numbers.length > 1, statements: [], doubts: [] };
  const isNewNumber = number && !own.includes(number) && (own.length > 0 || others.includes(number));
  const doubts = doubtsAbout(statements, ours, {
    isNewNumber,
    isElsewhere: others.includes(number),
    number: statements[0].account,
  });
  return { accounts, account: statements[0].account, statements: ours, doubts };
}
