import { describe, expect, it } from '@jest/globals';
import { SEND_QUESTIONS } from '#domain/sending.js';
import { priceDocument } from '#domain/pricing/index.js';
import { LINE_MERGERS, newLine } from '@/features/documents/editor/lineValues';
import { keepSignedIn, launchApp, OWNER, page, pass, press, screen, startStandIn, type } from './app';

const CLIENT = { id: 'client-1', name: 'Harbour Tools', paymentTerms: 14 };
const VALVE = { id: 'item-1', sku: 'VALVE', name: 'Valve', kind: 'product', unit: '', price: 1000, taxRate: 10 };
const AMOUNTS = { subtotal: 2000, taxTotal: 200, total: 2200, balance: 2200, paidAmount: 0, creditedAmount: 0 };

function startBooks() {
  const invoice = { id: 'doc-1', number: 'INV-0001', status: 'draft', version: 1, partyName: CLIENT.name, ...AMOUNTS };
  return startStandIn({
    'GET /me': { ...OWNER, workspace: { ...OWNER.workspace, paymentTerms: 30, defaultNotes: '' } },
    'GET /pickers/parties': page([CLIENT]),
    'GET /pickers/items': page([VALVE, { ...VALVE, id: 'item-2', name: 'Pump', taxRate: null }]),
    'POST /documents': ({ body }) => ({
      ...Object.assign(invoice, body, { lines: priceDocument(body.lines).lines, status: body.send ? 'sent' : 'draft' }),
    }),
    'GET /documents/doc-1': () => ({ ...invoice }),
  });
}

describe('the document editor', () => {
  it('writes and sends an invoice', async () => {
    const server = startBooks();
    keepSignedIn();
    await launchApp({ url: '/documents/new' });
    for (const name of [/^Client:/, /Harbour Tools/, 'Add item', /^Valve/]) {
      await press(name);
      await pass(200);
    }
    type('Quantity', '2');
    await pass(100);
    expect(screen.getByText('Total $22.00')).toBeOnTheScreen();
    await press('Send');
    await pass(500);
    await press('Only issue');
    for (let step = 0; step < 4; step++) await pass(500);
    expect(server.sent('POST /documents')[0].body.lines).toMatchObject([{ itemId: VALVE.id, qty: 2, taxRate: 10 }]);
    expect(server.sent('POST /documents').map(({ body }) => body.send)).toEqual([{ askAbout: SEND_QUESTIONS }]);
    expect(screen.getByText('INV-0001 is issued')).toBeOnTheScreen();
  });

  it('gives an item with no tax rate that of the line before', async () => {
    startBooks();
    keepSignedIn();
    await launchApp({ url: '/documents/new' });
    for (const name of ['Add item', /^Valve/, 'Add item', /^Pump/]) {
      await press(name);
      await pass(500);
    }
    expect(screen.getByText('Total $22.00')).toBeOnTheScreen();
  });

  it.each([
    ['different lines', 'a B c', 'a b C', 'a B C'],
    ['the same line', 'a B c', 'a X c', 'a B c X'],
    ['the same addition', 'a b c d', 'a b c d', 'a b c d'],
    ['a line that they removed', 'a B c', 'a c', 'a B c'],
    ['a repeated line', 'a b', 'a b c a', 'a b a'],
  ])('merges two people’s changes to %s', (_, mine, theirs, wanted) => {
    const linesOf = (words) => words.split(' ').map((description) => newLine({ description }));
    const merged = LINE_MERGERS.lines(linesOf(mine), linesOf('a b c'), linesOf(theirs));
    expect(merged.map(({ description }) => description).join(' ')).toBe(wanted);
  });
});
