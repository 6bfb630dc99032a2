import { forEachCustomKey } from '#domain/customFields.js';
import { newId } from '#server/db/scope.js';
import { removeUnused } from '../../workspace/index.js';
import { clientColumnsOf } from './save.js';

const TEXTS = `company email phone address postcode city vatId taxNumber registerNumber buyerReference electronicAddress
  notes`.split(/\s+/);
const BLANK = {
  ...forEachCustomKey(''),
  ...Object.fromEntries(TEXTS.map((field) => [field, ''])),
  ...{ region: null, country: null },
  ...{ kind: 'customer', archived: false, language: null, paymentTerms: null, ownerId: null, tags: [], contacts: [] },
};

// For an import, which has checked the values and looked for duplicates.
export async function createClients(ctx, list) {
  const given = (values) => Object.fromEntries(Object.entries(values).filter(([, value]) => value !== undefined));
  const rows = list.map((values) => ({
    id: newId(),
    createdAt: ctx.now,
    ...clientColumnsOf({ ...BLANK, ...given(values) }),
  }));
  await ctx.db.insertTogether('clients', rows);
  return rows;
}

// An invitation to the portal, or their mail, would silently go with its client.
export const removeUnusedClients = (ctx, ids) =>
  removeUnused(ctx, 'clients', ids, async () => {
    const naming = (table) => ctx.db.selectFrom(table).select('clientId').where('clientId', 'in', ids);
    return (await naming('invites').union(naming('receivedMails')).execute()).map(({ clientId }) => clientId);
  });
