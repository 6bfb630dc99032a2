import { formatAddress } from 'localized-address-format';
import { countryName } from './names.js';

// `address` holds the street lines, or a whole address that was typed as one text.
export const ADDRESS_PARTS = ['address', 'postcode', 'city', 'region', 'country'];

// An address as its country writes it. The country is named unless it is `home`, the sender's.
export function addressText({ address, postcode, city, region, country }, { home, language }) {
  const postalCountry = country ?? home ?? (region ? 'US' : 'DE');
  const town = { postalCode: postcode, locality: city, administrativeArea: region ?? '' };
  const lines = city || postcode ? formatAddress({ postalCountry, ...town }, 'latin') : [];
  // Some countries' layouts have no place for one of these.
  const unplaced = [city, postcode].filter((part) => part && !lines.some((line) => line.includes(part)));
  const abroad = country && country !== home && countryName(country, language);
  return [address, unplaced.join(' '), ...lines, abroad].filter(Boolean).join('\n');
}
