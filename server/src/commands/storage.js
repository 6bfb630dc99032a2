import { InvalidArgumentError } from 'commander';
import { withInstallation } from '../installation/open.js';
import { userByEmail } from '../controllers/accounts/index.js';
import { limitMbOf, MB, remeasure } from '../pipeline/storage.js';

function megabytes(text) {
  if (!/^\d{1,9}$/.test(text)) throw new InvalidArgumentError('Expected a whole number of megabytes.');
  return Number(text);
}

async function storage({ config, database }, email, storageLimitMb) {
  const id = (await userByEmail(database.reader, email.trim().toLowerCase()))?.workspaceId;
  if (!id) throw new Error(`No member of a workspace has the email ${email}.`);
  const workspace = await database.transaction(id, (db) =>
    db.updateTable('workspaces').set({ id, storageLimitMb }).where('id', '=', id).returningAll().executeTakeFirst(),
  );
  const usedMb = Math.ceil((await remeasure(database, id)) / MB);
  console.log(`${JSON.stringify(workspace.name)} uses ${usedMb} of ${limitMbOf(config, workspace)} MB.`);
}

export default (program) =>
  program
    .command('storage <email>')
    .description('show how much the workspace of this account stores')
    .option('--limit <megabytes>', 'let it store more than STORAGE_LIMIT_MB', megabytes)
    .action((email, { limit }) => withInstallation((installation) => storage(installation, email, limit)));
