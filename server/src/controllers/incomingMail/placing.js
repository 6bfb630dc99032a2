import { validate, version } from 'uuid';
import { areaOf } from '#domain/documents.js';
import { TEMPLATE_EVENTS } from '#domain/templateEvents.js';
import { clientWhoSent } from '../crm/index.js';

const outboxIdIn = (messageId) => messageId.split('@')[0];

// The app's own mails, which some providers copy among the sent ones. They may hold an invitation's code.
export function isFromApp({ messageId, from }) {
  const id = outboxIdIn(messageId);
  return validate(id) && version(id) === 7 && messageId.toLowerCase() === `${id}@${from.address.split('@').at(-1)}`;
}

// The nearest of these that this workspace sent. Its id is random, so only those who saw the mail can name it.
export async function sentMailAmong(ctx, messageIds) {
  for (const id of messageIds.map(outboxIdIn).filter(validate)) {
    const mail = await ctx.db.get('outbox', id);
    if (mail?.channel === 'mail') return mail;
  }
  return undefined;
}

// A place is { area, partyId } and the one column that ties a mail to its record.
const PLACES = {
  documents: (it) => ({ documentId: it.id, clientId: it.partyId, partyId: it.partyId, area: areaOf(it) }),
  inquiries: (it) => ({ inquiryId: it.id, partyId: it.clientId, area: 'crm', isSpam: it.outcome === 'spam' }),
  tickets: (it) => ({ ticketId: it.id, partyId: it.clientId, area: 'helpdesk' }),
  clients: (it, area) => ({ clientId: it.id, partyId: it.id, area }),
};

async function placeOfRecord(ctx, id, area) {
  for (const [table, placeOf] of Object.entries(PLACES)) {
    const record = await ctx.db.get(table, id);
    if (record) return placeOf(record, area);
  }
  return undefined;
}

async function threadsOf(ctx, references) {
  if (references.length === 0) return [];
  const sent = await sentMailAmong(ctx, references);
  const kept = ctx.db.selectFrom('receivedMails').selectAll().where('messageId', 'in', references);
  const earlier = (await kept.orderBy('at', 'desc').limit(references.length).execute()).map((mail) => ({
    recordId: mail.documentId ?? mail.inquiryId ?? mail.ticketId ?? mail.clientId,
    area: mail.area,
    addresses: [mail.address],
  }));
  if (!sent || TEMPLATE_EVENTS[sent.event].secret) return earlier;
  const { area, about } = sent.details;
  return [{ recordId: about?.documentIds?.[0] ?? sent.recordId, area, addresses: sent.recipients }, ...earlier];
}

// Headers alone place nothing: the person must be one whom that mail went to, or belong to the record's client.
async function answerTo(ctx, { recordId, area, addresses }, people) {
  const place = await placeOfRecord(ctx, recordId, area);
  const client = place?.partyId && (await ctx.db.get('clients', place.partyId));
  const ofClient = client ? [client, ...client.contacts].map(({ email }) => email) : [];
  const allowed = [...addresses, ...ofClient].map((address) => address?.toLowerCase());
  const person = place && people.find(({ address }) => allowed.includes(address));
  return person && { ...place, person, isAnswer: true };
}

// Where a mail from or to these people belongs, with the `person` who decided it. Undefined for a stranger's.
export async function placeOf(ctx, references, people) {
  for (const thread of await threadsOf(ctx, references)) {
    const place = await answerTo(ctx, thread, people);
    if (place) return place;
  }
  for (const person of people) {
    const client = await clientWhoSent(ctx, { senderEmail: person.address, senderName: person.name });
    if (client) return { ...PLACES.clients(client, 'crm'), person };
  }
  return undefined;
}
