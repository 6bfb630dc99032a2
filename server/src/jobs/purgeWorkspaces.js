import { emptyWorkspace } from '../db/emptyWorkspace.js';
import { closedWorkspaceIds } from '../db/workspaceRows.js';

async function chore({ database, providers, jobs }) {
  for (const id of await closedWorkspaceIds(database.reader)) {
    const pages = emptyWorkspace(database, id);
    while (!(await pages.next()).done) if (jobs.isStopping()) return;
    await providers.files.removeWorkspace(id);
    // Its row goes last, since that is what brings the job back after a restart.
    await database.transaction(id, (db) => db.deleteFrom('workspaces').where('id', '=', id).execute());
  }
}

export default { name: 'purgeWorkspaces', schedule: '*/10 * * * *', chore };
