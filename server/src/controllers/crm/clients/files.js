import { page } from '#server/db/queries.js';
import { conflict } from '#server/errors.js';
import { attachUpload, removeUploads } from '../../workspace/index.js';

const withUrl = (file) => ({ ...file, url: `/api/uploads/${file.uploadId}` });

export async function listClientFiles(ctx, input) {
  await ctx.db.find('clients', input.id);
  const files = ctx.db
    .selectFrom('clientFiles')
    .innerJoin('uploads', 'uploads.id', 'clientFiles.uploadId')
    .select(['clientFiles.id', 'clientFiles.createdAt', 'uploadId', 'name', 'contentType', 'size'])
    .where('clientFiles.clientId', '=', input.id);
  const { items, nextCursor } = await page(files, input, ['clientFiles.id'], 'desc');
  return { items: items.map(withUrl), nextCursor };
}

export async function addClientFile(ctx, { id, url }) {
  const client = await ctx.db.find('clients', id);
  // The upload is not marked with the client, as that would open it to their portal users.
  const upload = await attachUpload(ctx, url, { area: 'crm', field: 'url' });
  const earlier = ctx.db.selectFrom('clientFiles').select('id').where('uploadId', '=', upload.id);
  if (await earlier.executeTakeFirst()) throw conflict('crm:fileAttached', {}, 'url');
  const file = await ctx.db.create('clientFiles', { clientId: id, uploadId: upload.id });
  ctx.audit('create', 'clientFile', file, { label: `${client.name}: ${upload.name}` });
  return withUrl({ ...upload, ...file });
}

export async function removeClientFile(ctx, { id }) {
  const file = await ctx.db.find('clientFiles', id);
  const upload = await ctx.db.find('uploads', file.uploadId);
  await removeUploads(ctx, [upload.id]);
  ctx.audit('delete', 'clientFile', file, { label: upload.name });
}
