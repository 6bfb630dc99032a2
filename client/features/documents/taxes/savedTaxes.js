import sortBy from 'lodash/sortBy';
import { rateOf } from '#domain/pricing/index.js';
import { useTaxRates } from '../queries';

const NONE = [];

export const useSavedTaxes = () => useTaxRates().items ?? NONE;

export const idsOf = (taxes) => taxes.flatMap(({ id }) => id ?? []);
export const withIds = (saved, ids) => (ids ?? []).flatMap((id) => saved.find((tax) => tax.id === id) ?? []);
export const keyOf = (ids) => [...(ids ?? [])].sort().join();

// Taxes that apply together are always in one order, as the tax report counts a line's net under its first.
export const inOrder = (taxes) => sortBy(taxes, 'rate');
export const defaultsOf = (saved) => inOrder(saved.filter((tax) => tax.isDefault));

// A typed rate means the defaults, or the one saved tax that has it. Otherwise a tax would get two rows in the totals.
export function meantBy(saved, rate) {
  if (rate > 0 && rateOf(defaultsOf(saved)) === rate) return defaultsOf(saved);
  const same = saved.filter((tax) => rate > 0 && tax.rate === rate);
  return same.length === 1 ? same : [];
}
