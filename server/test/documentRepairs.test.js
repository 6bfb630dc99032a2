import assert from 'node:assert/strict';
import { test } from 'node:test';
import { INVOICE_TYPE_OF_SIDE } from '#domain/documents.js';
import { up as repairVoidDocuments } from '#server/db/migrations/221-void-documents.js';
import { up as repairImportedCopies } from '#server/db/migrations/222-imported-copies.js';
import { up as rebuildTaxTotals } from '#server/db/migrations/301-tax-totals.js';
import { decimal, integer, requiredText, schemaBuilder } from '#server/db/tables.js';
import { verify } from '#server/verify/verify.js';
import { importFile } from './support/imports.js';
import { act } from './support/proposals.js';
import { addIssued, line, reread, send } from './support/records.js';
import { startServer } from './support/server.js';
import { beforeCurrencies } from './support/upgrades.js';

const NOW = '2026-06-15T10:00:00Z';

const write = (server, work) => server.app.services.database.transaction('migrations', beforeCurrencies(work));
// Puts a document into the state that the first release left it in.
const force = (server, { id }, changes) =>
  write(server, (db) => db.updateTable('documents').set(changes).where('id', '=', id).execute());

// The repair writes to the tax totals as the first release kept them, which a later migration rebuilds.
async function upgradeImportedCopies(db, dialect) {
  const schema = schemaBuilder(db, dialect);
  for (const table of ['bookedTaxes', 'dailyTaxTotals']) await db.schema.dropTable(table).execute();
  const columns = { date: requiredText(), side: requiredText(), taxRate: decimal(), amount: integer(), tax: integer() };
  await schema.table('dailyTaxTotals', columns, { key: ['workspaceId', 'date', 'side', 'taxRate'] });
  await repairImportedCopies(schema);
  await rebuildTaxTotals(schema);
}

for (const [side, type] of Object.entries(INVOICE_TYPE_OF_SIDE)) {
  test(`the upgrade moves copies and returns of an imported ${type} into the right books`, async () => {
    const server = await startServer({ now: NOW });
    const owner = await server.newOwner({ currency: 'EUR' });
    const rows = ['A-1,Harbour Tools,2026-05-01,1190.00', 'A-2,Harbour Tools,2026-06-01,300.00'];
    await importFile(owner, 'invoices', ['Number,Name,Date,Balance', ...rows], { type });
    const [credited, corrected] = (await owner.get('/documents')).items;
    const [copy, creditNote] = [await act(owner, corrected, 'correct'), await act(owner, credited, 'return', {})];
    await force(server, copy, { imported: true });
    await force(server, creditNote, { imported: false });
    const { lines } = await owner.patch(`/documents/${copy.id}`, { lines: [line(2, 250_000, 19)] });
    for (const draft of [copy, creditNote]) await send(owner, draft);
    const ownReturn = await act(owner, copy, 'return', { lines: [{ lineId: lines[0].id, qty: 1 }] });
    await force(server, ownReturn, { imported: false });
    await send(owner, ownReturn);

    await write(server, (db) => upgradeImportedCopies(db, server.app.services.database.dialect));
    const marks = await Promise.all([copy, creditNote, ownReturn, credited].map((it) => reread(owner, it)));
    assert.deepEqual(
      marks.map(({ imported }) => imported),
      [false, true, false, true],
    );
    const report = await owner.get('/reports/tax');
    assert.deepEqual([report[side], report[`${side}Tax`]], [250_000, 47_500]);
    assert.deepEqual(await verify(server.app.services.database), []);
  });
}

test('the upgrade voids a draft credit note whose invoice is void', async () => {
  const server = await startServer({ now: NOW });
  const owner = await server.newOwner();
  const invoice = await addIssued(owner, [line(1, 5000)]);
  const creditNote = await act(owner, invoice, 'return', {});
  const copy = await act(owner, invoice, 'correct');
  await force(server, creditNote, { status: 'draft', balance: 5000 });
  await write(server, (db) => repairVoidDocuments({ db }));
  assert.deepEqual([(await reread(owner, creditNote)).status, (await reread(owner, copy)).status], ['void', 'draft']);
});
