import { text } from '../tables.js';

export async function up({ db, addColumn, index }) {
  // A payment with no invoice is money in advance, or what was left over of a receipt.
  await db.schema
    .alterTable('payments')
    .alterColumn('documentId', (column) => column.dropNotNull())
    .execute();
  await addColumn('payments', 'reference', text());
  await index('payments', ['workspaceId', 'date', 'id', 'ownWords'], { name: 'referenced', where: `reference <> ''` });
}
