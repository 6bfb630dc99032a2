import { nameOf } from '#domain/numbering.js';
import { safeName, zipOf } from '#server/formats/zip.js';
import { documentPdf, findDocument } from '../invoicing/index.js';
import { pdfEntry } from './archive.js';

async function* entriesOf(ctx, documents) {
  const times = new Map();
  for (const document of documents) {
    // Drafts, and the numbers of different types, may be alike.
    const name = safeName(nameOf(document, ctx.t));
    times.set(name, (times.get(name) ?? 0) + 1);
    const unique = times.get(name) > 1 ? `${name} (${times.get(name)})` : name;
    yield await pdfEntry(ctx, unique, () => documentPdf(ctx, document));
  }
}

// All are looked up first, so that a refusal is still an ordinary error.
export async function exportChosenPdfs(ctx, { ids }) {
  const documents = [];
  for (const id of new Set(ids.split(','))) documents.push(await findDocument(ctx, id));
  return { body: zipOf(entriesOf(ctx, documents), ctx.now), type: 'application/zip', fileName: 'documents.zip' };
}
