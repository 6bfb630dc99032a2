import { sql } from 'kysely';
import { optionalText } from '../tables.js';

// For a ticket that is resolved already, its last change is the best that is known.
export async function up({ db, addColumn }) {
  await addColumn('tickets', 'resolvedAt', optionalText());
  await db
    .updateTable('tickets')
    .set('resolvedAt', sql.ref('updatedAt'))
    .where('status', 'in', ['resolved', 'closed'])
    .execute();
}
