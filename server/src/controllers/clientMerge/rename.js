import { filtered } from '#server/db/queries.js';
import { changeDocument } from '../books/index.js';
import { reindexDocumentsOf } from '../invoicing/index.js';
import { reindexInquiriesOf, updateClient } from '../crm/index.js';
import { reindexTicketsOf } from '../helpdesk/index.js';

// Drafts, inquiries and tickets are listed and found under the client's present name.
// An issued document keeps the parties that were printed on it, and is found under both names.
export async function renameRecordsOf(ctx, { id, name }) {
  const drafts = filtered(ctx.db.selectFrom('documents').selectAll(), { partyId: id, status: 'draft' });
  for (const draft of await drafts.execute()) await changeDocument(ctx, draft, { partyName: name });
  await reindexDocumentsOf(ctx, { id, name });
  await reindexInquiriesOf(ctx, { id, name });
  await reindexTicketsOf(ctx, { id, name });
}

export async function editClient(ctx, changes) {
  const before = await ctx.db.find('clients', changes.id);
  const client = await updateClient(ctx, changes);
  if (client.name !== before.name) await renameRecordsOf(ctx, client);
  return client;
}
