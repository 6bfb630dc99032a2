import { useQuery } from '@tanstack/react-query';
import { BLANK_LINE } from '#domain/pricing/index.js';
import { convertedPrice } from '@/features/currencies/terms';
import { readLineItem } from '../queries';
import { linePriceOf } from './itemPrices';
import { usualTaxFor, withPartyTaxes } from './lineTaxes';
import { savedLine } from './lineValues';

// A link may bring `lines` as JSON, each { itemId, description, qty, amount }, or one line's `description` and `amount`.
function linesIn({ lines, description, amount }) {
  if (!lines) return description || amount ? [{ description, amount }] : [];
  try {
    return JSON.parse(lines).filter(Boolean);
  } catch {
    return [];
  }
}

// Those lines with their items. An item that is gone leaves a line without one.
export function useLinkedLines(params) {
  const lines = linesIn(params);
  const ids = lines.flatMap(({ itemId }) => (/^[\w-]{36}$/.test(itemId) ? itemId : []));
  const items = useQuery({
    queryKey: ['/pickers/items', ids, 'linked'],
    queryFn: () => Promise.all(ids.map((id) => readLineItem(id).catch(() => null))),
    enabled: ids.length > 0,
    gcTime: 0,
  });
  const itemOf = ({ itemId }) => items.data?.find((item) => item?.id === itemId);
  return { lines: lines.map((line) => ({ ...line, item: itemOf(line) })), isLoading: items.isLoading };
}

export const linkedLines = (lines, { party, taxes, pricing, base, isPurchase }) =>
  lines.map(({ item, description = '', qty = 1, amount }, at) => {
    const tax = withPartyTaxes(usualTaxFor(item, taxes), party?.taxIds, taxes);
    const rates = { itemRate: (tax.usualTax ?? tax).taxRate, lineRate: tax.taxRate };
    const listed = item && linePriceOf(isPurchase ? { price: item.cost } : item, pricing, rates);
    const details = {
      ...{ description: String(description), qty: Number(qty) || 1 },
      ...(item && { itemId: item.id, description: item.name, unit: item.unit }),
    };
    // A link's amounts are in the workspace's currency too.
    const price = convertedPrice(/^\d{1,13}$/.test(amount) ? Number(amount) : listed?.unitPrice, pricing, base);
    return { ...savedLine({ ...BLANK_LINE, ...details, ...tax }, at), ...tax, ...price };
  });
