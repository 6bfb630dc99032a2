const templates = { label: 'terms:module.templates', icon: 'mail-open-outline', href: '/templates', area: 'templates' };

export const tiles = [{ ...templates, order: 95 }];

export const menuRows = [{ ...templates, group: 'workspace' }];
