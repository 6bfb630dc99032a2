import { notFound } from '#server/errors.js';
import { filesOf } from '../invoicing/index.js';
import { uploadResponse } from '../workspace/index.js';

// A client reaches a file only through the proposal that lists it, so a private attachment has no address here.
export async function proposalFile(ctx, document, fileId, headers) {
  const file = (await filesOf(ctx, document)).find(({ id }) => id === fileId);
  if (!file) throw notFound();
  const response = uploadResponse(ctx, file);
  return { ...response, inline: file.isPhoto, headers: { ...response.headers, ...headers } };
}
