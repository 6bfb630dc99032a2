import { nameKeyOf } from '#domain/firmNames.js';
import { fold } from '#domain/text.js';
import { matching } from '#server/db/queries.js';
import { phoneKeyOf } from './searchColumns.js';

const MOST_CANDIDATES = 30;
const MOST_LOOKALIKES = 5;

const keysOf = (values, keyOf) => [...new Set(values.filter(Boolean).map(keyOf).filter(Boolean))];
const ofEveryone = (client, field) => [client, ...(client.contacts ?? [])].map((person) => person[field]);

// The strongest sign first.
const SIGNS = {
  email: (client) => keysOf(ofEveryone(client, 'email'), fold),
  phone: (client) => keysOf(ofEveryone(client, 'phone'), phoneKeyOf),
  name: (client) => keysOf([client.name, client.company], nameKeyOf),
};

// Clients who share an email address, a phone number or a name with these details, each with its `sharedField`.
// Archived ones count, as a client who comes back is the likeliest duplicate. Naming both values keeps to the index.
export async function lookalikesOf(ctx, { id, name, company, email, phone }) {
  const clients = ctx.db.selectFrom('clients').selectAll().where('archived', 'in', [false, true]);
  const first = (query) => query.limit(MOST_CANDIDATES).execute();
  const found = new Map();
  for (const [sharedField, signsOf] of Object.entries(SIGNS)) {
    for (const key of signsOf({ name, company, email, phone })) {
      // A short name is part of too many others to be sure of finding its twin by search.
      const namesakes = sharedField === 'name' && name ? await first(clients.where('sortName', '=', fold(name))) : [];
      for (const other of [...namesakes, ...(await first(matching(clients, key)))]) {
        const isAlike = other.id !== id && signsOf(other).includes(key);
        if (isAlike && !found.has(other.id)) found.set(other.id, { ...other, sharedField });
      }
    }
  }
  return [...found.values()].slice(0, MOST_LOOKALIKES);
}

export const listLookalikes = async (ctx, details) => ({ items: await lookalikesOf(ctx, details), nextCursor: null });

export async function warnOfLookalike(ctx, client) {
  const [other] = await lookalikesOf(ctx, client);
  if (other) ctx.warn('crm:duplicateClient', { name: other.name });
}
