import { CountryOffer } from './CountryOffer';

const setting = { area: 'settings', action: 'edit' };
const isOffered = (_can, { workspace }) => workspace.offersCountry && !workspace.country;

export const sections = [{ ...setting, Component: CountryOffer, show: isOffered, order: -2 }];

export const menuRows = [
  {
    ...setting,
    group: 'workspace',
    label: 'country:title',
    icon: 'flag-outline',
    href: '/settings/country',
    order: 10.5,
  },
];
