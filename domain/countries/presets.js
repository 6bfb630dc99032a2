import { memoize } from '../memoize.js';
import { EUROPE } from './europe.js';
import { OVERSEAS } from './overseas.js';

export const COUNTRIES = { ...EUROPE, ...OVERSEAS };

const textIn = (language, text = '') => (typeof text === 'string' ? text : (text[language] ?? Object.values(text)[0]));

const textsOf = memoize((country) => {
  const national = COUNTRIES[country] ?? {};
  return [national, ...Object.values(national.regions ?? {})]
    .flatMap(({ labels = {}, taxes = [] }) => [...Object.values(labels), ...taxes.map(({ name }) => name)])
    .filter((text) => typeof text !== 'string');
});

// A name that the country has in several languages reads in the client's: TVH is HST in English. Others stay as typed.
export const officialNameIn = (language, country, name) =>
  textsOf(country).find((text) => Object.values(text).includes(name))?.[language] ?? name;

// The provinces of a country whose taxes depend on them, as { code, name }.
export const regionsOf = (country, language) =>
  Object.entries(COUNTRIES[country]?.regions ?? {}).map(([code, { name }]) => ({ code, name: textIn(language, name) }));

export const lacksRegion = ({ country, region }) =>
  regionsOf(country).length > 0 && !regionsOf(country).some(({ code }) => code === region);

export const isUnknownIn = (country, field) => COUNTRIES[country]?.unknown?.includes(field) ?? false;

// A country's row of the table, with its region's. Of a country that is not in the table nothing is known.
export function rulesOf({ country, region }) {
  const national = COUNTRIES[country] ?? {};
  const local = national.regions?.[region] ?? {};
  return {
    ...national,
    labels: { ...national.labels, ...local.labels },
    taxes: [...(local.taxes ?? []), ...(national.taxes ?? [])],
    needs: [...(national.needs ?? []), ...(local.needs ?? [])],
  };
}

// What a country fills in: the workspace's `settings`, and its saved `taxes`.
export function presetOf(workspace) {
  const { country, taxRegistered = true, defaultLanguage } = workspace;
  const rules = rulesOf(workspace);
  const text = (words) => textIn(defaultLanguage, words);
  const taxes = taxRegistered ? rules.taxes : rules.unregistered ? [{ ...rules.unregistered, isDefault: true }] : [];
  return {
    settings: {
      vatIdLabel: text(rules.labels.vatId),
      taxNumberLabel: text(rules.labels.taxNumber),
      registerNumberLabel: text(rules.labels.registerNumber),
      invoiceTitle: taxRegistered ? text(rules.title) : '',
      invoiceWording: text(rules.wording),
      fiscalYearStart: rules.fiscalYearStart ?? '01-01',
      ...(COUNTRIES[country] && { paperSize: rules.paperSize ?? 'A4' }),
    },
    taxes: taxes.map(({ name, reason, ...tax }) => ({
      category: tax.rate > 0 ? 'standard' : 'zero',
      isDefault: false,
      ...tax,
      name: text(name),
      reason: text(reason),
    })),
  };
}

// Where every invoice must say when the work was done, one that names no other day says its own date.
export function serviceFromOf({ type, status, isDeposit, issueDate, serviceFrom }, workspace) {
  const isOpen = type === 'salesInvoice' && !isDeposit && (status ?? 'draft') === 'draft';
  return serviceFrom || (isOpen && rulesOf(workspace).statesServiceDate && issueDate) || null;
}

// Dates and amounts are spelled the country's way, where the language is its own and the reader lives there too.
export function localeOf({ language, firm: { country }, party }) {
  const isAtHome = COUNTRIES[country]?.languages?.includes(language) && (party.country ?? country) === country;
  return isAtHome ? `${language}-${country}` : language;
}
