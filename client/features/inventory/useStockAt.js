import { useStockLevels } from './queries';

// The quantity of one item in one warehouse. Undefined until both are chosen and the answer is there.
export function useStockAt(itemId, warehouseId) {
  const { items } = useStockLevels({ itemId, warehouseId }, { enabled: Boolean(itemId && warehouseId), save: false });
  return itemId && warehouseId && items ? (items[0]?.quantity ?? 0) : undefined;
}
