const area = 'inventory';

export const tiles = [{ label: 'terms:module.inventory', icon: 'cube-outline', href: '/items', area, order: 45 }];

export const menuRows = [
  { label: 'inventory:items', icon: 'cube-outline', href: '/items' },
  { label: 'inventory:warehouses', icon: 'business-outline', href: '/warehouses' },
  { label: 'inventory:transfers', icon: 'swap-horizontal-outline', href: '/stock-transfers' },
  { label: 'inventory:movements', icon: 'time-outline', href: '/stock-movements' },
].map((row, order) => ({ ...row, group: 'inventory', area, order }));
