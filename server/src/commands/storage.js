import { InvalidArgumentError } from 'commander';
import { withInstallation } from '../installation/open.js';
import { accountBy, usersOf } from '../controllers/accounts/index.js';
import { limitMbOf, MB, remeasure } from '../pipeline/storage.js';

function megabytes(text) {
  if (!/^\d{1,9}$/.test(text)) throw new InvalidArgumentError('Expected a whole number of megabytes.');
  return Number(text);
}

async function workspaceIdOf(db, email, wanted) {
  const account = await accountBy(db, 'email', email.trim().toLowerCase());
  const memberships = account ? (await usersOf(db, account.id)).filter(({ workspaceId }) => workspaceId) : [];
  if (memberships.length === 0) throw new Error(`No member of a workspace has the email ${email}.`);
  const matches = memberships.filter(({ workspaceId }) => !wanted || workspaceId === wanted);
  if (matches.length === 1) return matches[0].workspaceId;
  const choices = memberships.map((it) => `--workspace ${it.workspaceId} for ${JSON.stringify(it.workspaceName)}`);
  throw new Error(`Say which workspace:\n${choices.join('\n')}`);
}

async function storage({ config, database }, email, { limit: storageLimitMb, workspace: wanted }) {
  const id = await workspaceIdOf(database.reader, email, wanted);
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
    .option('--workspace <id>', 'which one, if the account has several')
    .action((email, options) => withInstallation((installation) => storage(installation, email, options)));
