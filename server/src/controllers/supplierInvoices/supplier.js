import { tidyVatId } from '#domain/countries/identifiers.js';
import { nameKeyOf } from '#domain/firmNames.js';
import { clientSchema } from '#domain/schemas/clients.js';
import { checkInput } from '#domain/validation.js';
import { matching } from '#server/db/queries.js';
import { createClient, updateClient } from '../crm/index.js';

// A detail that the client form would refuse is left out.
function detailsOf(seller) {
  const given = Object.entries(seller).filter(([, value]) => value);
  const { problems = {} } = checkInput(clientSchema, Object.fromEntries(given));
  return checkInput(clientSchema, Object.fromEntries(given.filter(([name]) => !problems[name]))).value;
}

async function knownSupplier(ctx, { name, vatId }) {
  const clients = ctx.db.selectFrom('clients').selectAll().orderBy('archived').orderBy('id');
  const byVatId = vatId && (await clients.where('vatId', '=', tidyVatId(vatId)).limit(1).executeTakeFirst());
  if (byVatId) return byVatId;
  const key = nameKeyOf(name);
  const [longestWord] = name
    .split(/[^\p{L}\p{N}]+/u)
    .filter((word) => key.includes(nameKeyOf(word)))
    .sort((a, b) => b.length - a.length);
  const candidates = await matching(clients, longestWord || name)
    .limit(500)
    .execute();
  const isNamesake = (client) => [client.name, client.company].some((it) => it && nameKeyOf(it) === key);
  return candidates.find((client) => isNamesake(client) && !(vatId && client.vatId));
}

// Found by VAT ID, or by name where no VAT ID says otherwise. A file never changes a known supplier's details.
export async function supplierFor(ctx, seller) {
  const details = detailsOf(seller);
  const known = await knownSupplier(ctx, details);
  if (!known) return createClient(ctx, { ...details, kind: 'supplier' });
  // One that came by mail, with nobody at hand, changes nothing.
  if (!ctx.user || (known.kind !== 'customer' && !known.archived)) return known;
  return updateClient(ctx, { id: known.id, kind: known.kind === 'supplier' ? known.kind : 'both', archived: false });
}

// { account, former } if the invoice names an account that the supplier's earlier ones did not.
// One that was itself a change counts only once its bill has been accepted.
export async function changeOfAccount(ctx, supplier, accounts) {
  const earlier = await ctx.db
    .selectFrom('receivedEInvoices')
    .innerJoin('documents', 'documents.id', 'receivedEInvoices.documentId')
    .select(['accounts', 'accountChange', 'status'])
    .where('partyId', '=', supplier.id)
    .where('status', '<>', 'void')
    .orderBy('documents.id', 'desc')
    .execute();
  const known = earlier.filter((it) => it.status !== 'draft' || !it.accountChange).flatMap((it) => it.accounts);
  const account = known.length > 0 && accounts.find((it) => !known.includes(it));
  return account ? { account, former: known[0] } : null;
}
