import { sql } from 'kysely';
import { between, filtered, matching, page, total } from '#server/db/queries.js';
import { alphabetical, descending, tablePage } from '#server/db/sorting.js';
import { inTurns } from '#server/formats/slices.js';
import { categoryNamer } from '../../expenses/index.js';
import { waitingLines } from './books.js';
import { bookableBy, suggestionsFor } from './suggestions.js';

const NAMED_DOCUMENTS = 10;

async function rowsById(ctx, table, columns, ids) {
  const rows = new Map();
  for await (const slice of inTurns([...new Set(ids.filter(Boolean))])) {
    const found = await ctx.db
      .selectFrom(table)
      .select(['id', ...columns])
      .where('id', 'in', slice)
      .execute();
    for (const row of found) rows.set(row.id, row);
  }
  return rows;
}

// Answers a function that adds the names behind a suggestion's ids.
export async function namer(ctx, plans) {
  const shownOf = ({ documentIds = [] }) => documentIds.slice(0, NAMED_DOCUMENTS);
  const documents = await rowsById(
    ctx,
    'documents',
    ['number', 'balance', 'currency', 'baseBalance'],
    plans.flatMap(shownOf),
  );
  const parties = await rowsById(
    ctx,
    'clients',
    ['name'],
    plans.map(({ partyId }) => partyId),
  );
  const accounts = await rowsById(
    ctx,
    'bankAccounts',
    ['name'],
    plans.map(({ accountId }) => accountId),
  );
  const categoryName = plans.some(({ categoryId }) => categoryId) && (await categoryNamer(ctx));
  return (plan) => ({
    ...plan,
    documents: shownOf(plan).flatMap((id) => documents.get(id) ?? []),
    partyName: parties.get(plan.partyId)?.name,
    accountName: accounts.get(plan.accountId)?.name,
    categoryName: plan.categoryId && categoryName(plan.categoryId),
  });
}

// Who paid, and for what, is shown only to a role that may see the invoice.
export async function presentLines(ctx, lines, suggestions = new Map()) {
  const isVisible = ({ area }) => ctx.can(area);
  const shown = lines.map(({ explanation, partyId, ...line }) => ({
    ...line,
    suggestions: line.explained ? [] : (suggestions.get(line.id) ?? []).filter(isVisible),
    explanation: explanation && (isVisible(explanation) ? { ...explanation, partyId } : { kind: explanation.kind }),
  }));
  const named = await namer(
    ctx,
    shown.flatMap((it) => it.explanation ?? it.suggestions),
  );
  return shown.map((line) => ({
    ...line,
    suggestions: line.suggestions.map((it) => ({ ...named(it), allowed: bookableBy(ctx, it) })),
    explanation: line.explanation && named(line.explanation),
  }));
}

export const LINE_TABLE = {
  indexed: { date: descending('date', 'id') },
  sorted: { name: alphabetical(sql`coalesce(nullif(counterparty, ''), text)`), amount: 'amount' },
  sums: { amount: total('amount') },
};

export async function listLines(ctx, { id, q, explained, from, to, ...paging }) {
  await ctx.db.find('bankAccounts', id);
  const all = explained === false ? waitingLines(ctx) : filtered(ctx.db.selectFrom('bankLines'), { explained });
  const own = between(all.selectAll().where('bankAccountId', '=', id), 'date', from, to);
  const { items, ...found } = await tablePage(ctx, matching(own, q), paging, LINE_TABLE);
  const suggestions = items.some((it) => !it.explained) ? await suggestionsFor(ctx, id) : undefined;
  return { ...found, items: await presentLines(ctx, items, suggestions) };
}

export async function showLine(ctx, { id }) {
  const line = await ctx.db.find('bankLines', id);
  const suggestions = line.explained ? undefined : await suggestionsFor(ctx, line.bankAccountId);
  return (await presentLines(ctx, [line], suggestions))[0];
}

export function bankLinesBetween(ctx, { from, to, ...paging }) {
  const lines = between(ctx.db.selectFrom('bankLines'), 'date', from, to)
    .innerJoin('bankAccounts', 'bankAccounts.id', 'bankLines.bankAccountId')
    .select([
      'bankLines.id',
      'date',
      'bankAccounts.name as bankAccountName',
      'counterparty',
      'text',
      'amount',
      'explained',
      'setAside',
    ]);
  return page(lines, paging, ['bankLines.date', 'bankLines.id']);
}
