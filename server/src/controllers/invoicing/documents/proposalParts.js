import { invalid } from '#server/errors.js';
import { attachUpload, uploadIdOf, uploadUrlOf } from '../../workspace/index.js';

// What only a proposal has: the photos and files that its client sees, and the signature.

export async function filesOf(ctx, { id, type }) {
  if (type !== 'proposal') return [];
  const uploads = await ctx.db
    .selectFrom('proposalFiles')
    .innerJoin('uploads', 'uploads.id', 'proposalFiles.uploadId')
    .selectAll('uploads')
    .where('documentId', '=', id)
    .orderBy('position')
    .execute();
  return uploads.map((it) => ({ ...it, url: uploadUrlOf(it), isPhoto: it.contentType.startsWith('image/') }));
}

export async function signatureOf(ctx, { id, status }) {
  const [signed] = status === 'accepted' ? await ctx.db.rowsWith('proposalSignatures', { documentId: id }) : [];
  return signed?.strokes ?? null;
}

export const proposalPartsOf = async (ctx, proposal) => ({
  files: await filesOf(ctx, proposal),
  signature: await signatureOf(ctx, proposal),
});

// A copy shares its original's uploads, which are therefore stored once.
export async function linkFiles(ctx, draft, urls) {
  await ctx.db.deleteFrom('proposalFiles').where('documentId', '=', draft.id).execute();
  const rows = [...new Set(urls)].map((url, position) => ({
    documentId: draft.id,
    uploadId: uploadIdOf(url),
    position,
  }));
  await ctx.db.insertMany('proposalFiles', rows);
  return filesOf(ctx, draft);
}

// `files` is the whole list, as [{ url }]. Those that are new must be the caller's own uploads.
export async function saveFiles(ctx, draft, files) {
  if (draft.type !== 'proposal') {
    if (files.length) throw invalid({ files: 'proposals:filesOnProposals' });
    return undefined;
  }
  const [urls, kept] = [files, await filesOf(ctx, draft)].map((list) => list.map(({ url }) => url));
  for (const [index, url] of urls.entries()) {
    if (!kept.includes(url)) await attachUpload(ctx, url, { area: 'proposals', field: `files[${index}].url` });
  }
  return linkFiles(ctx, draft, urls);
}
