import { ADDRESS_PARTS, addressText } from '#domain/countries/address.js';
import { CUSTOM_KEYS } from '#domain/customFields.js';
import { LANGUAGE_NAMES } from '#domain/languages.js';
import { fold } from '#domain/text.js';
import { translator } from '#server/config/translate.js';
import { distinctTags } from '../crm/index.js';

const NOTED_IF_DIFFERENT = [
  'company',
  'vatId',
  'taxNumber',
  'registerNumber',
  'buyerReference',
  'electronicAddress',
  ...CUSTOM_KEYS,
];
// Not the language or the currency: a client without one gets the workspace's, and that must not change.
const FILLED_IF_BLANK = [...NOTED_IF_DIFFERENT, 'email', 'phone', 'paymentTerms', 'ownerId', 'eInvoiceFormat'];

const isBlank = (value) => value === '' || value == null;
const differs = (a, b, field) => !isBlank(b[field]) && fold(a[field] ?? '') !== fold(b[field]);

// The parts of two different addresses are never mixed.
function isOneAddress(client, duplicate) {
  const agree = (part) => isBlank(client[part]) || !differs(client, duplicate, part);
  return ADDRESS_PARTS.every(agree) && (isBlank(client.address) || !isBlank(duplicate.address));
}

// The duplicate's own name, address and number live on as a contact, so they are still found by search.
function contactsOf(kept, duplicate) {
  const adds = (person, to) => ['name', 'email', 'phone'].some((field) => differs(to, person, field));
  const { name, email, phone } = duplicate;
  const contacts = kept.contacts.map((contact) => ({ ...contact }));
  for (const person of [...(adds(duplicate, kept) ? [{ name, email, phone }] : []), ...duplicate.contacts]) {
    const same = contacts.find((contact) => !adds(person, contact));
    if (!same) contacts.push(person);
    else Object.assign(same, { ...person, ...same }, person.getsInvoices && { getsInvoices: true });
  }
  return contacts;
}

function leftOverOf(kept, duplicate, { defaultLanguage, country, currency }) {
  const t = translator(defaultLanguage);
  const { language, paymentTerms } = duplicate;
  return [
    ...NOTED_IF_DIFFERENT.filter((field) => differs(kept, duplicate, field)).map((field) => duplicate[field]),
    ADDRESS_PARTS.some((part) => differs(kept, duplicate, part)) &&
      addressText(duplicate, { home: country, language: defaultLanguage }),
    language &&
      language !== (kept.language ?? defaultLanguage) &&
      t('crm:hadLanguage', { name: LANGUAGE_NAMES[language] }),
    duplicate.currency && duplicate.currency !== (kept.currency ?? currency) && duplicate.currency,
    !isBlank(paymentTerms) && paymentTerms !== kept.paymentTerms && t('crm:hadTerms', { days: paymentTerms }),
  ].filter(Boolean);
}

// The kept client's details win. The duplicate's fill the blanks, and the rest go to its contacts and notes.
export function mergedDetails(client, duplicate, workspace) {
  const fillable = [...FILLED_IF_BLANK, ...(isOneAddress(client, duplicate) ? ADDRESS_PARTS : [])];
  const filled = Object.fromEntries(
    fillable.map((field) => [field, isBlank(client[field]) ? duplicate[field] : client[field]]),
  );
  const kept = { ...client, ...filled };
  const leftOver = leftOverOf(kept, duplicate, workspace);
  const notes = [client.notes, duplicate.notes, leftOver.length > 0 && [duplicate.name, ...leftOver].join('\n')];
  return {
    ...filled,
    name: client.name,
    language: client.language,
    currency: client.currency,
    kind: client.kind === duplicate.kind ? client.kind : 'both',
    archived: client.archived && duplicate.archived,
    taxIds: client.taxIds.length ? client.taxIds : duplicate.taxIds,
    tags: distinctTags([...client.tags, ...duplicate.tags]),
    contacts: contactsOf(kept, duplicate),
    notes: [...new Set(notes.filter(Boolean))].join('\n\n'),
  };
}
