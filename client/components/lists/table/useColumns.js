import { useTranslation } from 'react-i18next';
import { useRecord } from '@/api';
import { useFormat } from '@/store';

const asText = (value) => value;
const FIGURE = { flex: 1.3, minWidth: 116, align: 'right', sorts: 'desc' };

// How a column of each kind looks, which way it sorts first, and how it writes a value.
const KINDS = {
  name: { flex: 2.4, strong: true, lines: 2, sorts: 'asc', write: asText },
  text: { flex: 2, lines: 2, sorts: 'asc', write: asText },
  date: { flex: 1.2, minWidth: 116, sorts: 'desc', write: (value, { date }) => date(value) },
  time: { flex: 1.8, minWidth: 184, sorts: 'desc', write: (value, { instant }) => instant(value) },
  money: { ...FIGURE, write: (value, { money }, item) => money(value, item?.currency) },
  quantity: { ...FIGURE, write: (value, { decimal }) => decimal(value) },
  badge: { flex: 1.5, part: 'badge' },
};

const PARTS = ['title', 'subtitle', 'detail', 'badge', 'figure'];

// The sums of all that the list's filters match. They come by a call of their own, so the rows do not wait for them.
function useTotals({ url, params } = {}, enabled) {
  const filters = { ...params, sort: null, direction: null, withTotals: true, limit: 1 };
  return useRecord(url, filters, { enabled, save: false }).data?.totals;
}

// Fills in what a column leaves to its `kind`, and its total.
export function useColumns(columns, { source }, isSorted) {
  const [{ t }, formats] = [useTranslation(), useFormat()];
  const totals = useTotals(source, Boolean(columns?.some(({ sums }) => sums)));
  const written = ({ write }, value, item) =>
    value === null || value === undefined ? null : write(value, formats, item);

  return columns?.map((own, at) => {
    const { key, kind, heading = key, sums } = own;
    const [look, part] = [KINDS[kind], PARTS.includes(key) ? key : undefined];
    const total = totals && sums && written(look, totals[key]);
    const count =
      totals && at === 0 && t('table.rows', { count: totals.count, formatted: formats.decimal(totals.count) });
    const usual = look && {
      label: own.label ?? (heading && t(`table.heading.${heading}`)),
      ...look,
      cell: (item) => written(look, item[key], item),
      ...((part || !isSorted) && { sorts: null }),
    };
    return { part, ...usual, ...own, total: own.total || total || count };
  });
}
