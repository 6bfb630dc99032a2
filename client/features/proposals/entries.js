const pipeline = {
  label: 'terms:types.proposal',
  icon: 'ribbon-outline',
  href: '/pipeline',
  area: 'proposals',
  order: 15,
};

export const tiles = [{ ...pipeline, types: ['proposal'] }];

export const menuRows = [
  { ...pipeline, group: 'sales' },
  {
    group: 'sales',
    label: 'proposals:saved.title',
    icon: 'bookmarks-outline',
    href: '/saved-proposals',
    area: 'proposals',
    order: 70,
  },
];
