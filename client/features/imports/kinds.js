export const KINDS = {
  clients: { icon: 'people-outline', areas: ['crm'], list: () => '/clients' },
  items: { icon: 'cube-outline', areas: ['inventory'], list: () => '/items' },
  invoices: {
    icon: 'receipt-outline',
    areas: ['invoices', 'purchases'],
    list: ({ type }) => `/documents?type=${type}`,
  },
};

export const importableKinds = (can) =>
  Object.keys(KINDS).filter((kind) => KINDS[kind].areas.some((area) => can(area, 'create')));
