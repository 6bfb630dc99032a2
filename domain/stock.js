export const keepsStock = ({ kind, counted }) => kind === 'product' && counted !== false;

// What moved before a product was counted is already in its opening count.
export const keptStockAt = (item, instant) => keepsStock(item) && !(item.countedSince && instant < item.countedSince);
