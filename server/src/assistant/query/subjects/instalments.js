import { sql } from 'kysely';
import { addDays } from '#domain/dates.js';
import { between } from '#server/db/queries.js';
import { notYetDue } from '#server/controllers/crm/index.js';

// The part of a split invoice's balance that falls due before a day.
const dueBefore = (date) =>
  sql`(case when "baseBalance" > ${notYetDue(date)} then "baseBalance" - ${notYetDue(date)} else 0 end)`;

const NEXT_INSTALMENT = sql`("baseBalance" - (select "baseLater" from instalments
  where instalments."documentId" = documents.id and instalments."dueDate" = documents."dueDate"))`;

// What is overdue, or due in a period, leaves out the instalments that fall outside it.
export function balanceAskedAbout(ctx, { states = [], periods = [], order, limit, inOwnCurrency: isOwn } = {}) {
  if (states.includes('split') && limit && order?.by === 'due') return NEXT_INSTALMENT;
  const { from, to } = periods.find(({ date }) => date === 'due') ?? {};
  const [before] = [states.includes('overdue') && ctx.today, to && addDays(to, 1)].filter(Boolean).sort();
  const all = sql.ref(isOwn ? 'balance' : 'baseBalance');
  if (!before && !from) return all;
  const part = sql`(${before ? dueBefore(before) : sql`"baseBalance"`} - ${from ? dueBefore(from) : sql`0`})`;
  const asked = isOwn ? sql`cast(round(1.0 * ${part} * balance / nullif("baseBalance", 0)) as bigint)` : part;
  return sql`(case when documents.id in ${splitInvoices(ctx)} and "baseBalance" > 0 then ${asked} else ${all} end)`;
}

const splitInvoices = (ctx) => ctx.db.selectFrom('instalments').select('documentId');

// A split invoice's own due date is that of its first open instalment, so all after it are open too.
// The earliest such date keeps the search to a range of the index.
export function dueSince(ctx, { from, to }) {
  const hasPart = sql`documents.id in ${between(splitInvoices(ctx), 'dueDate', from, to)}`;
  const earliest = ctx.db
    .selectFrom('documents')
    .select(sql`min("dueDate" || '')`.as('date'))
    .where(sql`${hasPart} and "baseBalance" > 0 and "dueDate" || '' < ${from}`);
  return sql`"dueDate" >= coalesce(${earliest}, ${from}) and ("dueDate" >= ${from} or (${hasPart} and "baseBalance" > 0))`;
}
