import { importableKinds } from './kinds';

export const menuRows = [
  {
    group: 'workspace',
    label: 'importing:title',
    icon: 'push-outline',
    href: '/imports',
    order: 79,
    show: (can) => importableKinds(can).length > 0,
  },
];
