import { reportFileName } from '#domain/reportTable.js';
import { safeName, zipOf } from '#server/formats/zip.js';

// An archive is for leaving with, so a file that the disk has lost is named in it and stops nothing.
export async function uploadEntry(ctx, upload, name) {
  try {
    return { name, content: await ctx.providers.files.read(upload), compress: false };
  } catch (error) {
    if (error.code !== 'ENOENT') throw error;
    return { name: `${name}.missing.txt`, content: ctx.t('exports:missingFile') };
  }
}

// Likewise a document that was issued with more text than can be printed.
export async function pdfEntry(ctx, name, print) {
  try {
    return { name: `${name}.pdf`, content: (await print()).body, compress: false };
  } catch (error) {
    if (error.status !== 413) throw error;
    return { name: `${name}.missing.txt`, content: ctx.t(error.key) };
  }
}

// So much leaves at once that the audit log should know.
export async function sendArchive(ctx, { recordType, module }, entries, period) {
  const fileName = reportFileName(safeName(ctx.workspace.name), { ...period, today: ctx.today }, 'zip');
  await ctx.transact((tx) => tx.audit('export', recordType, ctx.workspace, { module, label: fileName }));
  return { body: zipOf(entries, ctx.now), type: 'application/zip', fileName };
}
