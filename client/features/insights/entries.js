const insights = { label: 'terms:module.insights', icon: 'bar-chart-outline', href: '/insights', area: 'insights' };

export const tiles = [{ ...insights, order: 90 }];
export const menuRows = [{ ...insights, group: 'insights', order: 10 }];
