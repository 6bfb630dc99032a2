import { sql } from 'kysely';
import { integer } from '../tables.js';

export async function up({ db, addColumn, index }) {
  await addColumn('workspaces', 'storedBytes', integer());
  // What the operator has granted this workspace, where that is more than the server's limit.
  await addColumn('workspaces', 'storageLimitMb', integer());
  await sql`update workspaces set "storedBytes" =
    (select coalesce(sum(size), 0) from uploads where "workspaceId" = workspaces.id)`.execute(db);
  // A firm that is large already must not find itself full after the upgrade.
  await sql`update workspaces set "storageLimitMb" = 2 * "storedBytes" / 1048576`.execute(db);

  await index('documents', ['attachmentUrl', 'workspaceId'], { where: '"attachmentUrl" is not null' });
}
