import { isVatId } from '#domain/countries/identifiers.js';
import { countryNamed } from '#domain/countries/names.js';
import { email } from '#domain/schemas/fields.js';
import { ADDRESS_FIELDS, NO_GROUP } from '../vocabulary/address.js';

// Outlook writes this in place of a colleague's email address.
const EXCHANGE_ADDRESS = /^\/o=/i;
const NOT_A_PHONE = /fax|pager|beeper|bipeur|buscapersonas|telecopie|télécopie/i;

const emailSchema = email();
export const isEmailAddress = (text) => emailSchema.isValidSync(text);

export const joined = (parts, between = ' ') => parts.filter(Boolean).join(between);

// One cell may hold several addresses, or "Name <address>".
export const emailsIn = (row) =>
  row.all('email').flatMap((text) => {
    if (EXCHANGE_ADDRESS.test(text)) return [];
    const words = text.replaceAll('mailto:', '').split(/[\s,;<>]+|:::/);
    const found = words.filter((word) => /.@./.test(word));
    const isList = found.length > 1 || /[<>;,]|mailto:/.test(text);
    return isList && found.length ? found : [text];
  });

// Mail cannot be sent to "łukasz@example.com", but it is no reason to lose its owner.
export const hasForeignLetters = (address) =>
  /\P{ASCII}/u.test(address) && isEmailAddress(address.replace(/[\p{L}\p{M}]/gu, 'a'));

// Google says what a number is in the column before it.
function labelOf(row, { index, heading }) {
  const before = row.file.columns[index - 1];
  if (before && /phone.*(label|type)$/.test(before.key)) return row.textAt(before);
  return /\/|&/.test(heading) ? '' : heading;
}

// { phones, others }: nobody answers a pager or a fax, so those are among the others, with their label.
// Google puts ":::" between numbers, and QuickBooks writes "Phone: 1 Fax: 2".
export function numbersIn(row) {
  const found = { phones: [], others: [] };
  for (const column of row.columnsOf('phone')) {
    const parts = row.textAt(column).split(/:::|\n|\b(?:phone|mobile|other):|\b(?=(?:fax|pager):)/i);
    const label = labelOf(row, column);
    for (const number of parts.flatMap((text) => text.trim() || [])) {
      if (NOT_A_PHONE.test(label)) found.others.push(`${label}: ${number}`);
      else found[NOT_A_PHONE.test(number) ? 'others' : 'phones'].push(number);
    }
  }
  return found;
}

// Answers the address's parts, and as `unplaced` a country that is none that we know.
export function addressIn(row, { name }) {
  const filled = Object.keys(ADDRESS_FIELDS).flatMap((field) => row.columnsOf(field).filter((it) => row.textAt(it)));
  // Exports fill in a country by themselves, so one alone does not make an address.
  const places = filled.filter(({ field }) => field !== 'country');
  const group = Math.min(...(places.length ? places : filled).map((it) => it.group));
  const [chosen, part] = [filled.filter((it) => [group, NO_GROUP].includes(it.group)), {}];
  for (const column of chosen) part[column.field] ??= row.textAt(column);
  const further = chosen.filter(({ field }) => field === 'street3').map((column) => row.textAt(column));
  const { address, street, houseNumber, street2, city, region, postalCode, country } = part;
  const isWhole = !row.file.isOurs && address && city && address.includes(street ?? '\n') && address.includes(city);
  if (isWhole) return { address };

  // A printout puts the name above the address itself.
  const lines = [!(street && address === name) && address, joined([street, houseNumber]), street2, ...further];
  const code = country && countryNamed(country);
  const streetLines = joined([...new Set(lines)], '\n');
  return { address: streetLines, postcode: postalCode, city, region, country: code, unplaced: !code && country };
}

// A number under a VAT heading that fails its check digits is kept all the same, as a tax number or else as `unplaced`.
export function identifiersIn(row, country) {
  const [given, taxNumber] = [row.text('vatId'), row.text('taxNumber')];
  const others = Object.fromEntries(
    ['registerNumber', 'buyerReference', 'electronicAddress'].map((it) => [it, row.text(it)]),
  );
  if (!given || isVatId(given, country)) return { ...others, vatId: given, taxNumber };
  row.notice('notAVatId', { value: given });
  return { ...others, taxNumber: taxNumber || given, unplaced: taxNumber && given };
}
