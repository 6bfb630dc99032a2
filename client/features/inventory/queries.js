import { del, post, save, usePagedList, useRecord, useWrite } from '@/api';

export const useItems = (filters) => usePagedList('/items', filters);
export const useProducts = ({ q }) => useItems({ q, kind: 'product', counted: true });
export const useItem = (id) => useRecord(id && `/items/${id}`);
export const useSaveItem = (options) => useWrite((item) => save('/items', item), options);
export const useDeleteItem = () => useWrite((id) => del(`/items/${id}`));

export const useWarehouses = (filters) => usePagedList('/warehouses', filters);
export const useWarehouse = (id) => useRecord(id && `/warehouses/${id}`);
export const useSaveWarehouse = () => useWrite((warehouse) => save('/warehouses', warehouse));
export const useDeleteWarehouse = () => useWrite((id) => del(`/warehouses/${id}`));

export const useStockLevels = (filters, options) => usePagedList('/stock-levels', filters, options);
export const useMovements = (filters) => usePagedList('/stock-movements', filters);
export const useAdjustStock = () => useWrite((adjustment) => post('/stock-adjustments', adjustment));
export const useTransfers = (filters) => usePagedList('/stock-transfers', filters);
export const useTransferStock = () => useWrite((transfer) => post('/stock-transfers', transfer));
