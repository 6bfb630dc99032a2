import { nameOfUser } from '#server/controllers/crm/index.js';
import { dayOf } from '../query/subjects/crm.js';
import { details } from '../query/subjects/parts.js';
import { say } from './reading.js';

const joined = (...parts) => parts.filter(Boolean).join(', ');

const FIELDS = {
  reach: (_ctx, { email, phone }) => joined(email, phone),
  contact: (_ctx, { email, phone, address }) => joined(email, phone, address),
  people: (_ctx, { contacts }) => contacts.map((it) => details(it.name, it.jobTitle, it.email, it.phone)).join('; '),
  terms: (ctx, { paymentTerms }) => {
    const count = paymentTerms ?? ctx.workspace.paymentTerms;
    return say(ctx, 'unit.days', { number: count, count });
  },
  owner: (ctx, { ownerId }) => nameOfUser(ctx, ownerId),
  added: (ctx, { createdAt }) => say(ctx, 'on.added', { date: dayOf(ctx, createdAt) }),
};

// What a client's record says under one heading. With none, how to reach them.
export const fieldOf = async (ctx, client, field = 'reach') =>
  FIELDS[field] ? FIELDS[field](ctx, client) : client[field];
