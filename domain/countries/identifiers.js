import { electronicFormatIBAN, isValidBIC, isValidIBAN } from 'ibantools';
import * as jsvat from 'jsvat-next';
import { EU_COUNTRIES } from './union.js';

// Node gets this package as CommonJS, and the app's bundler as a module.
const { checkVAT, countries } = { ...jsvat, ...jsvat.default };

// Greece writes EL, and Northern Ireland XI.
const VAT_PREFIXES = [...EU_COUNTRIES, 'EL', 'GB', 'XI'];
const compact = (text) => text.toUpperCase().replace(/[\s.-]/g, '');

const hasVatPrefix = (text) => VAT_PREFIXES.includes(compact(text).slice(0, 2));
export const tidyVatId = (text) => (hasVatPrefix(text) ? compact(text) : text);

// Numbers from the EU, the UK and Switzerland are held to their check digits. Others are taken as typed.
export function isVatId(text, country) {
  if (hasVatPrefix(text) || /^CHE/i.test(text)) return checkVAT(text, countries).isValid;
  return country === 'GB' ? isVatId(`GB${text}`) : !EU_COUNTRIES.includes(country);
}

export const tidyIban = (text) => electronicFormatIBAN(text);
export const isIban = (text) => isValidIBAN(text);
export const tidyBic = compact;
export const isBic = (text) => isValidBIC(text);
