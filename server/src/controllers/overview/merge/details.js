import { fold } from '#domain/text.js';
import { distinctTags } from '../../crm/index.js';

const FILLED_IF_BLANK = ['company', 'email', 'phone', 'address', 'taxNumber', 'language', 'paymentTerms', 'ownerId'];
const NOTED_IF_DIFFERENT = ['company', 'address', 'taxNumber'];

const isBlank = (value) => value === '' || value == null;
const differs = (a, b, field) => !isBlank(b[field]) && fold(a[field] ?? '') !== fold(b[field]);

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

// The kept client's details win. The duplicate's fill the blanks, and the rest go to its contacts and notes.
export function mergedDetails(client, duplicate) {
  const filled = Object.fromEntries(
    FILLED_IF_BLANK.map((field) => [field, isBlank(client[field]) ? duplicate[field] : client[field]]),
  );
  const kept = { ...client, ...filled };
  const leftOver = NOTED_IF_DIFFERENT.filter((field) => differs(kept, duplicate, field)).map((it) => duplicate[it]);
  const notes = [client.notes, duplicate.notes, leftOver.length > 0 && [duplicate.name, ...leftOver].join('\n')];
  return {
    ...filled,
    name: client.name,
    kind: client.kind === duplicate.kind ? client.kind : 'both',
    archived: client.archived && duplicate.archived,
    tags: distinctTags([...client.tags, ...duplicate.tags]),
    contacts: contactsOf(kept, duplicate),
    notes: [...new Set(notes.filter(Boolean))].join('\n\n'),
  };
}
