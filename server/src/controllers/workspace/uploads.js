import { newId } from '#server/db/scope.js';
import { notFound } from '#server/errors.js';

export const urlOf = ({ id }) => `/api/uploads/${id}`;
export const uploadIdOf = (url) => url.split('/').at(-1);

// Browsers run no script from these. Anything else is only ever offered as a download.
const SHOWN_INLINE = ['image/png', 'image/jpeg', 'image/gif', 'image/webp', 'application/pdf'];

// `use(tx, upload)` runs in the transaction that records the file, and gives the call's answer. Call this outside one.
export async function storeFile(ctx, { bytes, name: givenName, type, area }, use) {
  const [id, size] = [newId(), bytes.length];
  await ctx.providers.files.save({ workspaceId: ctx.workspace.id, id }, bytes);
  return ctx.conclude(async (tx) => {
    const name =
      givenName
        .replace(/\p{Cc}/gu, '')
        .slice(-200)
        .toWellFormed() || 'file';
    const contentType = SHOWN_INLINE.includes(type) ? type : 'application/octet-stream';
    const upload = await tx.db.create('uploads', { id, userId: ctx.user?.id, name, contentType, size, area });
    tx.db.bytesWritten += size;
    tx.audit('create', 'upload', upload);
    return use(tx, { ...upload, url: urlOf(upload) });
  });
}

export function storeUpload(ctx) {
  const { originalname: name, mimetype: type, buffer: bytes } = ctx.request.file;
  return storeFile(ctx, { bytes, name, type }, (_tx, upload) => upload);
}

// Call this when a record takes a URL from a user. From then on the file is as visible as that record.
export async function attachUpload(ctx, url, { area, clientId = null, field }) {
  const upload = await ctx.db.find('uploads', uploadIdOf(url), field);
  const isTakenElsewhere = upload.area && (upload.area !== area || upload.clientId !== clientId);
  if (upload.userId !== ctx.user.id || isTakenElsewhere) throw notFound(field);
  return ctx.db.update('uploads', upload, { area, clientId });
}

// For when their record passes to another client. `ids` is a list, or a query for one.
export const moveUploads = (ctx, ids, clientId) =>
  ctx.db.updateTable('uploads').set({ clientId }).where('id', 'in', ids).execute();

// The files go once the rows are gone for good.
export async function removeUploads(ctx, ids) {
  for (const id of ids) {
    await ctx.db.remove('uploads', id);
    const file = { workspaceId: ctx.workspace.id, id };
    ctx.afterCommit(() => ctx.providers.files.remove(file).catch((error) => ctx.log.warn(error.message)));
  }
}

function mayDownload(ctx, upload) {
  if (!upload.area) return upload.userId === ctx.user.id;
  if (urlOf(upload) === ctx.workspace.logoUrl) return true;
  if (ctx.user.kind === 'staff') return ctx.can(upload.area);
  const { enabledModules } = ctx.workspace;
  return upload.clientId === ctx.user.clientId && ['portal', upload.area].every((it) => enabledModules.includes(it));
}

export async function downloadUpload(ctx, { id }) {
  const upload = await ctx.db.find('uploads', id);
  if (!mayDownload(ctx, upload)) throw notFound();
  return uploadResponse(ctx, upload);
}

// Checks no permission.
export function uploadResponse(ctx, upload) {
  return {
    body: ctx.providers.files.stream(upload),
    type: upload.contentType,
    fileName: upload.name,
    headers: { 'Content-Security-Policy': "sandbox; default-src 'none'", 'Content-Length': upload.size },
  };
}
