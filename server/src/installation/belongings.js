import { existsSync } from 'node:fs';
import { uploadFileIn, uploadsFolderIn } from '../providers/files.js';
import { keyFor, secretFileIn, sign } from '../config/secret.js';

const UPLOADS_TRIED = 20;
const ADVICE = 'If the loss is for good, or you mean the change, run the "adopt" command.';

const checkOf = (secret) => sign(keyFor(secret, 'secret check'), '');

const newestUploads = (db) => db.selectFrom('uploads').select(['workspaceId', 'id']).orderBy('id', 'desc');

async function hasAccounts(db) {
  const isSetUp = (await db.introspection.getTables()).some(({ name }) => name === 'appSettings');
  return isSetUp && Boolean(await db.selectFrom('users').select('id').limit(1).executeTakeFirst());
}

function secretMismatch({ secret, dataDir, hasFixedSecret }, secretCheck) {
  const file = secretFileIn(dataDir);
  if (!secret) return `This database's secret is missing: APP_SECRET is not set, and there is no ${file}.`;
  if (!secretCheck || secretCheck === checkOf(secret)) return null;
  return hasFixedSecret
    ? "APP_SECRET is not this database's secret."
    : `APP_SECRET is not set, and ${file} is not this database's secret.`;
}

async function uploadsMismatch({ dataDir }, db, lastLostUploadId = '') {
  const uploads = await newestUploads(db).where('id', '>', lastLostUploadId).limit(UPLOADS_TRIED).execute();
  if (uploads.length === 0 || uploads.some((upload) => existsSync(uploadFileIn(dataDir, upload)))) return null;
  return `This database's uploaded files are not in ${uploadsFolderIn(dataDir)}.`;
}

// With another secret every sent link is dead, and a backup is worthless. This runs before any migration, so that a
// refusal changes nothing.
export async function demandOwnBelongings({ config, database: { reader } }) {
  if (!(await hasAccounts(reader))) return;
  const { secretCheck, lastLostUploadId } = await reader.selectFrom('appSettings').selectAll().executeTakeFirst();
  const causes = [secretMismatch(config, secretCheck), await uploadsMismatch(config, reader, lastLostUploadId)];
  if (!causes.some(Boolean)) return;
  throw new Error([...causes.filter(Boolean), "Use the server's own DATA_DIR and APP_SECRET.", ADVICE].join(' '));
}

const record = (database, changes) =>
  database.transaction('appSettings', (db) => db.updateTable('appSettings').set(changes).execute());

// Writes only a change, so that a server still starts on a full disk.
export async function recordSecret({ config, database }) {
  const secretCheck = checkOf(config.secret);
  const stored = await database.reader.selectFrom('appSettings').select('secretCheck').executeTakeFirst();
  if (stored.secretCheck !== secretCheck) await record(database, { secretCheck });
}

export async function adoptBelongings({ config, database }) {
  await recordSecret({ config, database });
  if (!(await uploadsMismatch(config, database.reader))) return;
  const { id } = await newestUploads(database.reader).limit(1).executeTakeFirst();
  await record(database, { lastLostUploadId: id });
}
