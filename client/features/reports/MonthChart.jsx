import { formatMonth, formatShortMonth } from '#domain/dates.js';
import { ColumnChart } from '@/components';
import { useFormat } from '@/store';

// `months` is [{ month, amount }], with no gaps.
export function MonthChart({ months, format, label }) {
  const { locale } = useFormat();
  const bars = months.map(({ month, amount }) => ({
    label: formatShortMonth(month, locale),
    name: formatMonth(month, locale),
    value: amount,
  }));
  return <ColumnChart {...{ bars, format, label }} />;
}
