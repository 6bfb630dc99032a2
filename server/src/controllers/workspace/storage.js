import { sql } from 'kysely';
import { addSeconds } from '#domain/dates.js';
import { DOCUMENT_AREAS } from '#domain/documents.js';
import { limitMbOf, MB } from '#server/pipeline/storage.js';
import { removeUploads } from './uploads.js';

// Long enough for a form that was left half filled in.
const KEPT_UNUSED_SECONDS = 7 * 24 * 3600;
const MOST_PER_RUN = 5000;

export const showStorage = async (ctx) => ({
  usedBytes: await ctx.bytesStored(),
  limitBytes: limitMbOf(ctx.config, ctx.workspace) * MB,
});

// Files that no record ever took, and those that their documents or mails have let go of. Clients' and tickets' files go with
// their records, and a replaced logo stays, as issued documents still show it.
export const unusedUploads = (db, now) =>
  db
    .selectFrom('uploads')
    .select(['workspaceId', 'id'])
    .where('createdAt', '<', addSeconds(now, -KEPT_UNUSED_SECONDS))
    .where((eb) => eb.or([eb('area', 'is', null), eb('area', 'in', DOCUMENT_AREAS), eb('mailId', 'is not', null)]))
    .where(sql`not exists (select 1 from "receivedMails" where "receivedMails".id = uploads."mailId")`)
    .where(sql`not exists (select 1 from documents where "attachmentUrl" = '/api/uploads/' || uploads.id)`)
    .where(sql`not exists (select 1 from "proposalFiles" where "uploadId" = uploads.id)`)
    .limit(MOST_PER_RUN);

export async function sweepUpload(ctx, { id }) {
  if (await unusedUploads(ctx.db, ctx.now).where('id', '=', id).executeTakeFirst()) await removeUploads(ctx, [id]);
}
