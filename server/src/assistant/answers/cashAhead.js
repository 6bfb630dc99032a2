import { formatDate } from '#domain/dates.js';
import { readReport } from '#server/controllers/reports/index.js';
import { say } from './reading.js';

// The estimate for the week in which the plan's period ends, or for the last week that the report covers.
export async function answerCashAhead(ctx, { periods: [{ to } = {}] }) {
  const report = await readReport(ctx, 'cashAhead', {});
  const week = report.rows.find((row) => row.to >= to) ?? report.rows.at(-1);
  const standing = (row) => ({ figure: ctx.money(row.balance), date: formatDate(row.to, ctx.language) });
  const rows = report.rows.map((row) => ({
    ...{ label: standing(row).date, shortLabel: String(Number(row.to.slice(8))) },
    ...{ amount: row.balance, size: row.balance, figure: ctx.money(row.balance) },
  }));
  return {
    headline: `${say(ctx, 'ahead.balance', standing(week))} ${say(ctx, 'ahead.lowest', standing(report.lowest))}`,
    reading: [say(ctx, 'subject.cashAhead')],
    figure: ctx.money(week.balance),
    view: 'chart',
    seeAll: '/reports/cashAhead',
    result: { amount: week.balance, rows },
  };
}
