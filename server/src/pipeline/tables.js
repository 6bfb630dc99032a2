import { flag, sorting } from '#domain/schemas/fields.js';
import { fields } from './shapes.js';

// What the option `table` adds to a list's declaration: its orders, and its totals if it has sums.
export function withTable({ table, ...options }) {
  if (!table) return options;
  const { indexed = {}, sorted = {}, sums, searchReadsAll } = table;
  const orders = [...new Set([...Object.keys(indexed), ...Object.keys(sorted)])];
  const totals = sums && fields('integer', ['count', ...Object.keys(sums)].join(' '));
  return {
    longRead: ({ sort, withTotals, q }) => Boolean(withTotals || sorted[sort] || (q && searchReadsAll)),
    ...options,
    input: options.input.shape({ ...sorting(orders), ...(sums && { withTotals: flag() }) }),
    output: { ...options.output, ...(sums && { totals }) },
  };
}
