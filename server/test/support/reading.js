import assert from 'node:assert/strict';
import { readImport } from '#server/controllers/imports/read.js';

export async function read(kind, content, options, currency = 'USD') {
  const bytes = Buffer.from(Array.isArray(content) ? content.join('\r\n') : content);
  const prefixes = { salesInvoice: 'INV-', purchaseInvoice: 'BILL-' };
  const { batches, layout } = await readImport({
    bytes,
    kind,
    language: 'en',
    currency,
    today: '2027-04-15',
    options: { ...options, prefixes, customFields: [] },
  });
  const [records, errors, notices] = [batches.records, batches.errors, batches.notices].map((it) =>
    it.flatMap((batch) => JSON.parse(batch)),
  );
  return { ...layout, values: records.map(({ values }) => values), errors, notices };
}

// Each expected record names only the fields that it is about.
export async function assertReads(kind, content, expected, options) {
  const { values, errors } = await read(kind, content, options);
  const named = values.map((it, at) =>
    Object.fromEntries(Object.keys(expected[at] ?? it).map((key) => [key, it[key]])),
  );
  assert.deepEqual([named, errors], [expected, []]);
}
