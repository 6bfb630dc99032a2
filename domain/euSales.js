import { EU_COUNTRIES } from './countries/union.js';

// The kinds of sale that a firm in the EU declares by its client's VAT ID.
export const EU_CATEGORIES = ['intraEu', 'reverseCharge'];

export const listsEuSales = ({ country, currency }) => (country ? EU_COUNTRIES.includes(country) : currency === 'EUR');

// How the other members' countries are spelt, and how their VAT IDs begin. Greek ones begin with EL.
export function otherMembersOf({ country }) {
  return EU_COUNTRIES.filter((code) => code !== country).flatMap((code) => (code === 'GR' ? [code, 'EL'] : code));
}
