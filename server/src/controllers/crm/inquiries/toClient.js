import { LIMITS } from '#domain/limits.js';
import { fold } from '#domain/text.js';
import { conflict } from '#server/errors.js';
import { phoneKeyOf } from '../clients/searchColumns.js';
import { createClient, updateClient } from '../clients/save.js';
import { clientWhoSent } from './knownSender.js';
import { showInquiry } from './read.js';
import { changeInquiry } from './save.js';

// A firm becomes the client, and the person who wrote its contact.
function clientDetailsOf({ senderName, senderCompany, senderEmail: email, senderPhone: phone, language }) {
  const name = senderCompany || senderName || email.slice(0, 200);
  if (!name) throw conflict('crm:noSender');
  const contacts = senderCompany && senderName ? [{ name: senderName, email, phone }] : [];
  return { name, email, phone, contacts, language };
}

// Only ever a contact who gets no invoices: anyone can write to the public form under a client's name.
function newContactOf(client, { senderName, senderEmail: email, senderPhone: phone }) {
  const people = [client, ...client.contacts];
  const isNew = (field, value, keyOf) => keyOf(value) && !people.some((it) => keyOf(it[field] ?? '') === keyOf(value));
  const addsSomething = isNew('email', email, fold) || isNew('phone', phone, phoneKeyOf);
  return addsSomething && client.contacts.length < LIMITS.contacts && { name: senderName || client.name, email, phone };
}

// A known client who asks for an offer is a current customer, and whoever wrote can be reached from their page.
function welcomeBack(ctx, client, inquiry) {
  const contact = newContactOf(client, inquiry);
  const changes = {
    ...(client.archived && { archived: false }),
    ...(client.kind === 'supplier' && { kind: 'both' }),
    ...(contact && { contacts: [...client.contacts, contact] }),
  };
  return Object.keys(changes).length ? updateClient(ctx, { id: client.id, ...changes }) : client;
}

// The client that it is matched to, or else a new one. The sender may have become a client since they wrote.
export async function clientForInquiry(ctx, inquiry) {
  if (inquiry.outcome === 'spam') throw conflict('crm:isSpam');
  const known = await (inquiry.clientId ? ctx.db.find('clients', inquiry.clientId) : clientWhoSent(ctx, inquiry));
  if (known) return welcomeBack(ctx, known, inquiry);
  ctx.demand('crm', 'create');
  return createClient(ctx, { ...clientDetailsOf(inquiry), ownerId: ctx.user.id });
}

export async function makeClientFromInquiry(ctx, { id }) {
  const inquiry = await ctx.db.find('inquiries', id);
  if (inquiry.clientId) throw conflict('crm:hasClient');
  const client = await clientForInquiry(ctx, inquiry);
  return showInquiry(ctx, await changeInquiry(ctx, inquiry, { clientId: client.id }));
}
