import { useTranslation } from 'react-i18next';
import { REPORTS } from '#domain/reports.js';
import { printedReport } from '#domain/reportTable.js';
import { useIsWide } from '@/components';
import { useFormat } from '@/store';
import { VIEWS } from './views';

// In a wide window a report has the columns of its PDF, unless its view has `columnsOf`.
// A view's `linkedCell` may make a figure a link.
export function useReportColumns(name, { report, items }, period) {
  const { t } = useTranslation();
  const [{ locale, currency, today, money }, isWide] = [useFormat(), useIsWide()];
  if (!isWide || !report) return undefined;
  const { columnsOf, linkedCell } = VIEWS[name];
  if (columnsOf) return columnsOf(report, { t, money });
  const printed = printedReport(name, { ...report, rows: items }, { today: today() }, { locale, currency }, t);
  // A statement's table starts with its opening balance, which the summary shows.
  const rows = printed.rows.slice(-items.length);
  return printed.columns.map(({ key, label, align, kind }, at) => ({
    key,
    label,
    align,
    sorts: REPORTS[name].sortedBy && (kind === 'text' ? 'asc' : 'desc'),
    flex: kind === 'text' ? 1.8 : 1,
    minWidth: kind === 'text' ? 0 : 104,
    cell(row, index) {
      const text = printed.cellsOf(rows[index])[at];
      return linkedCell?.({ key, label, text, row, report, period, locale }) ?? text;
    },
    total: printed.footer[at],
  }));
}
