import { createContext, use } from 'react';

// What a list tells the ListRow of one item: { item, index, table, tick, isOpen, onOpen, id, onFocus }.
export const RowContext = createContext(null);

export const useIsTableRow = () => Boolean(use(RowContext)?.table);
