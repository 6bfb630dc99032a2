const expenses = { label: 'expenses:title', icon: 'card-outline', href: '/expenses', area: 'purchases' };

export const tiles = [{ ...expenses, order: 38 }];
export const menuRows = [{ ...expenses, group: 'money', order: 8 }];
