import iso from 'i18n-iso-countries';
import { LANGUAGES } from '../languages.js';
import { COUNTRY_CODES } from './codes.js';

// The server has every language. The app registers its own in config/countries.js.
export const countryName = (code, language) => iso.getName(code, language) ?? code;

// With short ones, such as "UK" and "USA".
export const namesOf = (code, language) => iso.getName(code, language, { select: 'all' }) ?? [];

// "de", "DEU", "Germany" and "Allemagne" are all DE.
export function countryNamed(text) {
  const byName = () => LANGUAGES.map((language) => iso.getSimpleAlpha2Code(text, language)).find(Boolean);
  return (
    [text.toUpperCase(), iso.alpha3ToAlpha2(text.toUpperCase())].find((it) => COUNTRY_CODES.includes(it)) ?? byName()
  );
}
