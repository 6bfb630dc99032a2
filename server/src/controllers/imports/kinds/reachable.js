import { ADDRESS_FIELDS, NO_GROUP } from '../vocabulary/address.js';

export const joined = (parts, between = ' ') => parts.filter(Boolean).join(between);

// One cell may hold several addresses, or "Name <address>".
export const emailsIn = (row) =>
  row.all('email').flatMap((text) => {
    const words = text.replaceAll('mailto:', '').split(/[\s,;<>]+|:::/);
    const found = words.filter((word) => /.@./.test(word));
    const isList = found.length > 1 || /[<>;,]|mailto:/.test(text);
    return isList && found.length ? found : [text];
  });

// Google puts ":::" between numbers, and QuickBooks writes "Phone: 1 Fax: 2".
export const phonesIn = (row) =>
  row
    .all('phone')
    .flatMap((text) => text.replace(/fax:[^a-z]*/gi, '').split(/:::|\n|\b(?:phone|mobile|other):/i))
    .flatMap((text) => text.trim() || []);

export function addressIn(row) {
  const filled = Object.keys(ADDRESS_FIELDS).flatMap((field) => row.columnsOf(field).filter((it) => row.textAt(it)));
  // Exports fill in a country by themselves, so one alone does not make an address.
  const places = filled.filter(({ field }) => field !== 'country');
  const group = Math.min(...(places.length ? places : filled).map((it) => it.group));
  const part = {};
  for (const column of filled) if ([group, NO_GROUP].includes(column.group)) part[column.field] ??= row.textAt(column);
  const { address, street, houseNumber, street2, street3, city, region, postalCode, country } = part;
  if (address && city && address.includes('\n') && address.includes(city)) return address;

  const isCodeFirst = !region && /^([A-Z]{1,2}-)?\d[\d -]*$/.test(postalCode ?? '');
  const town = isCodeFirst ? joined([postalCode, city]) : joined([joined([city, region], ', '), postalCode]);
  const lines = [address, joined([street, houseNumber]), street2, street3, town, country];
  return joined([...new Set(lines)], '\n');
}
