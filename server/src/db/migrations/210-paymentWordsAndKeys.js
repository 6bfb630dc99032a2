import { searchTextOf } from '#domain/text.js';
import { text } from '../tables.js';

export async function up({ db, addColumn, index }) {
  await addColumn('paymentConnections', 'keyState', text('untested'));

  // The note and the provider's reference, folded for searching.
  await addColumn('payments', 'ownWords', text());
  const worded = db
    .selectFrom('payments')
    .select(['id', 'note', 'providerRef'])
    .where((eb) => eb('note', '<>', '').or('providerRef', 'is not', null));
  for (const { id, note, providerRef } of await worded.execute()) {
    const ownWords = searchTextOf(note, providerRef);
    await db.updateTable('payments').set({ ownWords }).where('id', '=', id).execute();
  }
  await index('payments', ['workspaceId', 'date', 'id'], { name: 'worded', where: `"ownWords" <> ''` });
}
