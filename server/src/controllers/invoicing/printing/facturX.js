import { issuedFormatOf } from '#domain/eInvoices.js';
import { writeEInvoice } from '#server/formats/eInvoices/write/index.js';

// What an e-invoice stated when it was issued.
export async function issuedRecordOf(ctx, { id, parties }) {
  const stored = () => ctx.db.selectFrom('issuedEInvoices').select('record').where('documentId', '=', id);
  return parties?.eInvoiceFormat && (await stored().executeTakeFirst())?.record;
}

export async function facturXOf(ctx, document) {
  const record = issuedFormatOf(document) && (await issuedRecordOf(ctx, document));
  return record ? { xml: writeEInvoice(record, 'facturx'), issuedAt: document.sentAt } : undefined;
}
