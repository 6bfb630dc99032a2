import { useTranslation } from 'react-i18next';
import { printedReport } from '#domain/reportTable.js';
import { useIsWide } from '@/components';
import { useFormat } from '@/store';

// The rows of these are not those of their printed table.
const LAID_OUT_OTHERWISE = ['tax', 'profit'];

// In a wide window a report has the columns of its PDF.
export function useReportColumns(name, { report, items }) {
  const { t } = useTranslation();
  const [{ locale, currency, today }, isWide] = [useFormat(), useIsWide()];
  if (!isWide || !report || LAID_OUT_OTHERWISE.includes(name)) return undefined;
  const printed = printedReport(name, { ...report, rows: items }, { today: today() }, { locale, currency }, t);
  // A statement's table starts with its opening balance, which the summary shows.
  const rows = printed.rows.slice(-items.length);
  return printed.columns.map(({ key, label, align, kind }, at) => ({
    key,
    label,
    align,
    flex: kind === 'text' ? 1.8 : 1,
    cell: (_, index) => printed.cellsOf(rows[index])[at],
    total: printed.footer[at],
  }));
}
