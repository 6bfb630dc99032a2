import sortBy from 'lodash/sortBy';
import { useTaxRates } from '../queries';

const NONE = [];

export const useSavedTaxes = () => useTaxRates().items ?? NONE;

export const idsOf = (taxes) => taxes.flatMap(({ id }) => id ?? []);
export const withIds = (saved, ids) => (ids ?? []).flatMap((id) => saved.find((tax) => tax.id === id) ?? []);
export const keyOf = (ids) => [...(ids ?? [])].sort().join();

// Taxes that apply together are always in one order, as the tax report counts a line's net under its first.
export const inOrder = (taxes) => sortBy(taxes, 'rate');
export const defaultsOf = (saved) => inOrder(saved.filter((tax) => tax.isDefault));

// A typed rate means the saved tax that has it, if only one does. Otherwise one tax would get two rows in the totals.
export function meantBy(saved, rate) {
  const same = saved.filter((tax) => rate > 0 && tax.rate === rate);
  return same.length === 1 ? same : [];
}
