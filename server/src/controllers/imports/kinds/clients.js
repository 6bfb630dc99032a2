import { LANGUAGES } from '#domain/languages.js';
import { clientSchema } from '#domain/schemas/clients.js';
import { Namesakes } from '../namesakes.js';
import { parseNumber } from '../reading/numbers.js';
import { bad, skip } from '../reading/row.js';
import { CLIENT_WORDS, clientKindOf, isYes, languageOf, SUPPLIER_HEADING } from '../vocabulary/clients.js';
import { addressIn, emailsIn, joined, phonesIn } from './reachable.js';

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
  const [[email, ...emails], [phone, ...phones]] = [new Set(emailsIn(row)), new Set(phonesIn(row))];
  const terms = row.text('paymentTerms');
  const unplaced = [...emails, ...phones, daysIn(terms) === null && terms];
  return { ...namesIn(row), email, phone, notes: joined([...row.all('notes'), ...unplaced], '\n') };
}

const fromOurExport = (row) => ({
  ...Object.fromEntries(['name', 'company', 'email', 'phone', 'notes'].map((field) => [field, row.text(field)])),
  contacts: listIn(row, 'contacts'),
  ownerId: row.text('ownerId') || null,
});

function clientIn(row, usualKind) {
  const language = row.text('language');
  const code = language.toLowerCase().split(/[-_]/)[0];
  return row.checked(clientSchema, {
    ...(row.file.isOurs ? fromOurExport(row) : fromOtherTool(row)),
    kind: row.all('kind').map(clientKindOf).find(Boolean) ?? usualKind,
    address: addressIn(row),
    taxNumber: row.text('taxNumber'),
    language: LANGUAGES.includes(code) ? code : languageOf(language),
    paymentTerms: daysIn(row.text('paymentTerms')),
    tags: tagsIn(row),
    archived: Boolean(isYes(row.text('archived'))),
  });
}

export const clients = {
  ...CLIENT_WORDS,

  reconsider(columns) {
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
