import { LANGUAGES } from '#domain/languages.js';
import { CURRENCIES } from '#domain/money.js';
import { clientSchema } from '#domain/schemas/clients.js';
import { Namesakes } from '../namesakes.js';
import { holdsOnly } from '#server/formats/sheets/headings.js';
import { parseNumber } from '#server/formats/sheets/numbers.js';
import { bad, skip, textOf } from '#server/formats/sheets/row.js';
import {
  CLIENT_WORDS,
  clientKindOf,
  CODE,
  CUSTOMER_HEADING,
  isNo,
  isYes,
  languageOf,
  SUPPLIER_HEADING,
} from '../vocabulary/clients.js';
import { addressIn, emailsIn, hasForeignLetters, identifiersIn, joined, numbersIn } from './reachable.js';

const PERSONAL_FIELDS = ['person', 'firstName', 'lastName'];
const BUILT_IN_LABEL = /^\*|^system group/i;

function listIn(row, field) {
  const text = row.text(field);
  if (!text.startsWith('[')) return undefined;
  try {
    return JSON.parse(text);
  } catch {
    if (field === 'contacts') throw bad('notAList', { column: row.columnsOf(field)[0].heading });
    return undefined;
  }
}

function tagsIn(row) {
  const tags = row.text('tags').split(row.file.isOurs ? ',' : /[,;]|:::/);
  const isTag = (tag) => tag && (row.file.isOurs || !BUILT_IN_LABEL.test(tag));
  return listIn(row, 'tags') ?? tags.map((tag) => tag.trim()).filter(isTag);
}

// "Net 30", "30 Tage" and "30" are a number of days. Other terms are kept in the notes.
function daysIn(terms) {
  if (!terms) return null;
  const { value } = parseNumber(terms.replace(/^net(to)?|(days?|d[ií]as|jours|tage)( net(to|s)?)?$/gi, ''));
  return value?.round(0).eq(value) && value.gte(0) ? value.toNumber() : null;
}

function namesIn(row) {
  const [company, named] = [row.line('company'), row.line('name')];
  const people = [row.line('person'), joined(['firstName', 'middleName', 'lastName'].map((it) => row.line(it)))];
  const [person] = people.filter(Boolean);
  // An address book starts with the person, and a list of customers with the firm.
  const place = (fields) => Math.min(...fields.flatMap((it) => row.columnsOf(it).map(({ index }) => index)));
  const name = named || (place(['company']) < place(PERSONAL_FIELDS) ? company || person : person || company) || '';
  const contact = people.find((it) => it && it !== name);
  return {
    name,
    company: company === name ? '' : company,
    contacts: contact ? [{ name: contact, jobTitle: row.text('jobTitle') }] : listIn(row, 'contacts'),
  };
}

function fromOtherTool(row) {
  const [addresses, numbers] = [[...new Set(emailsIn(row))], numbersIn(row)];
  const email = addresses.find((it) => !hasForeignLetters(it));
  if (!email && addresses.length) row.notice('emailInNotes', { value: addresses[0] });
  const [phone, ...phones] = new Set(numbers.phones);
  const terms = row.text('paymentTerms');
  const unplaced = [
    ...addresses.filter((it) => it !== email),
    ...phones,
    ...numbers.others,
    daysIn(terms) === null && terms,
  ];
  const names = namesIn(row);
  // A shop or an address book, which has no one column for the name, may know someone by their email address alone.
  if (!names.name && addresses.length && row.columnsOf('firstName').length && !row.columnsOf('name').length) {
    row.notice('namedByEmail', { value: addresses[0] });
    names.name = addresses[0];
  }
  return { ...names, email, phone, notes: joined([...row.all('notes'), ...unplaced], '\n') };
}

const fromOurExport = (row) => ({
  ...Object.fromEntries(['name', 'company', 'email', 'phone', 'notes'].map((field) => [field, row.text(field)])),
  contacts: listIn(row, 'contacts'),
  ownerId: row.text('ownerId') || null,
});

// Each side is marked by a tick, or by an account number.
function markedKindIn(row) {
  const [isCustomer, isSupplier] = ['isCustomer', 'isSupplier'].map((it) => row.text(it) && !isNo(row.text(it)));
  if (isSupplier) return isCustomer ? 'both' : 'supplier';
  return isCustomer ? 'customer' : undefined;
}

// "Customer" may hold a name, a tick or an account number.
function reconsiderNames(columns) {
  const isTick = (value) => isYes(value) || isNo(value) || /^\d$/.test(value);
  const named = columns.filter(({ field }) => ['name', 'company', ...PERSONAL_FIELDS].includes(field));
  for (const column of named.filter(({ field }) => field === 'name' && named.length > 1)) {
    const side =
      (SUPPLIER_HEADING.test(column.key) && 'isSupplier') || (CUSTOMER_HEADING.test(column.key) && 'isCustomer');
    if (side && column.values.length && column.values.map(textOf).every(isTick)) column.field = side;
    else if (side && holdsOnly(column, CODE)) column.field = undefined;
  }
  const [customer, supplier] = ['isCustomer', 'isSupplier'].map((side) =>
    columns.filter(({ field }) => field === side),
  );
  if (!supplier.length) for (const column of customer) column.field = undefined;
}

function clientIn(row, usualKind) {
  const language = row.text('language');
  const code = language.toLowerCase().split(/[-_]/)[0];
  const client = row.file.isOurs ? fromOurExport(row) : fromOtherTool(row);
  const { unplaced: country, ...address } = addressIn(row, client);
  const { unplaced: vatId, ...identifiers } = identifiersIn(row, address.country);
  return row.checked(clientSchema, {
    ...client,
    kind: row.all('kind').map(clientKindOf).find(Boolean) ?? markedKindIn(row) ?? usualKind,
    ...address,
    ...identifiers,
    ...Object.fromEntries(row.file.options.customFields.map(({ key }) => [key, row.text(key)])),
    notes: joined([client.notes, country, vatId], '\n'),
    language: LANGUAGES.includes(code) ? code : languageOf(language),
    currency: CURRENCIES.find((it) => it === row.text('currency').toUpperCase() && it !== row.file.currency),
    paymentTerms: daysIn(row.text('paymentTerms')),
    tags: tagsIn(row),
    archived: Boolean(isYes(row.text('archived'))),
  });
}

export const clients = {
  ...CLIENT_WORDS,

  reconsider(columns) {
    reconsiderNames(columns);
    const [bareFirst, bareLast] = ['first', 'last'].map((word) => columns.find(({ key }) => key === word));
    if (bareFirst && bareLast) [bareFirst.field, bareLast.field] = ['firstName', 'lastName'];
    const holding = (field) => columns.find((it) => it.field === field);
    // "Nom" beside "Prénom" is a last name, and "Nombre" beside "Apellidos" a first name.
    const bare = columns.find(({ key }) => ['name', 'nom', 'nombre'].includes(key));
    const [first, last] = [holding('firstName'), holding('lastName')];
    if (bare && Boolean(first) !== Boolean(last)) bare.field = first ? 'lastName' : 'firstName';
    for (const column of columns) {
      // Our German export has its list of contacts under the usual word for one.
      const isList = column.values.length > 0 && column.values.every((it) => /^\[\{/.test(it));
      if (column.field === 'person' && isList) column.field = 'contacts';
      else if (column.field === 'contacts' && column.values.length && !isList) column.field = 'person';
    }
  },

  needs: () => [['name', 'company', ...PERSONAL_FIELDS]],

  readerFor({ byField, options, isOurs }) {
    const listsSuppliers = SUPPLIER_HEADING.test(byField.name?.[0].key);
    const clientKind = options.clientKind ?? (listsSuppliers ? 'supplier' : 'customer');
    const seen = new Namesakes();
    return {
      facts: { clientKind },
      group: (rows) => rows.map((row) => [row]),
      read(row) {
        const values = clientIn(row, clientKind);
        const earlier = !isOurs && seen.find(values);
        if (earlier) throw skip('repeated', { name: values.name, earlier: earlier.row });
        seen.add({ ...values, row: row.number });
        return { values };
      },
    };
  },
};
