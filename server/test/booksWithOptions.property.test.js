import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DOCUMENT_TYPES } from '#domain/documents.js';
import { sumOf } from '#domain/money.js';
import { verify } from '#server/verify/verify.js';
import { addClient, reread } from './support/records.js';
import { startServer } from './support/server.js';

const YEAR = 'from=2027-01-01&to=2027-12-31';
const TAXES = [
  { name: 'GST', rate: 5 },
  { name: 'QST', rate: 9.975 },
  { name: 'PST', rate: 5, recoverable: false },
  { name: 'Export', rate: 0, category: 'export' },
];
const server = await startServer({ now: '2027-06-15T12:00:00Z' });

const whole = (min, max) => fc.integer({ min, max });
const anyLine = fc.record({
  qty: fc.constantFrom(2, 3, 2.5, 1200),
  unitPrice: whole(300, 9999),
  per: fc.constantFrom(1, 1, 10),
  discount: fc.constantFrom(0, 0, 12.5),
  taxes: fc.subarray([0, 1, 2, 3], { maxLength: 3 }),
});
const anyDocument = fc.record({
  type: fc.constantFrom('salesInvoice', 'salesInvoice', 'purchaseInvoice'),
  pricesIncludeTax: fc.boolean(),
  taxRounding: fc.constantFrom('line', 'total'),
  discount: fc.constantFrom({}, {}, { discountPercent: 7.5 }, { discountAmount: 33 }),
  lines: fc.array(anyLine, { minLength: 1, maxLength: 3 }),
});

const sendMade = async (owner, made) =>
  made.status < 300 ? owner.call('POST', `/documents/${made.body.id}/send`) : made;
const on = (action, bodyOf) => (owner, it) => owner.call('POST', `/documents/${it.id}/${action}`, bodyOf?.(it));
const sending = (act) => async (owner, it) => sendMade(owner, await act(owner, it));
const partOfLine = (part) => sending(on('return', ({ lines }) => ({ lines: [{ lineId: lines[0].id, ...part }] })));

const STEPS = {
  pay: on('payments', ({ balance }) => ({ amount: Math.ceil(balance * 0.6) || 1, method: 'cash' })),
  giveBack: partOfLine({ qty: 1 }),
  credit: partOfLine({ amount: 17 }),
  creditWithTax: partOfLine({ amountWithTax: 19 }),
  creditWithNoInvoice: sending((owner, { type, partyId, pricesIncludeTax, lines }) =>
    owner.call('POST', '/documents', { type: DOCUMENT_TYPES[type].returnType, partyId, pricesIncludeTax, lines }),
  ),
  creditAll: sending(on('return')),
  correct: sending(on('correct')),
  writeOff: on('write-off', () => ({ reason: 'Lost' })),
  async reverse(owner, { id }) {
    const [payment] = (await owner.get(`/documents/${id}/payments`)).items;
    return payment ? owner.call('POST', `/payments/${payment.id}/reverse`) : { status: 409 };
  },
};

async function issue({ owner, party, taxes }, { lines, discount, ...options }) {
  const typed = lines.map(({ taxes: at, ...line }) => ({
    ...line,
    description: 'Work',
    taxIds: at.map((it) => taxes[it].id),
  }));
  const draft = await owner.post('/documents', { ...options, ...discount, partyId: party.id, lines: typed });
  const afterDiscount = sumOf(draft.lines, 'lineTotal') - sumOf(draft.lines, 'discountShare');
  assert.equal(options.pricesIncludeTax ? draft.total : draft.subtotal, afterDiscount);
  return owner.post(`/documents/${draft.id}/send`);
}

// The reports against the documents themselves.
async function assertBooks({ owner, party }) {
  const listed = (await owner.get('/documents?limit=200')).items.filter(
    ({ status }) => !['void', 'draft'].includes(status),
  );
  const documents = await Promise.all(listed.map((it) => reread(owner, it)));
  for (const { subtotal, taxTotal, total, taxes } of documents) {
    assert.deepEqual([subtotal + taxTotal, sumOf(taxes, 'amount')], [total, taxTotal]);
  }
  const signed = (side, valueOf) =>
    documents
      .filter(({ type }) => type.startsWith(side))
      .reduce((sum, it) => sum + (it.type.endsWith('Return') ? -1 : 1) * valueOf(it), 0);
  const lost = ({ taxes }) =>
    sumOf(
      taxes.filter(({ name }) => name === 'PST'),
      'amount',
    );
  const report = (name) => owner.get(`/reports/${name}?${YEAR}`);
  assert.equal(
    (await report('revenue')).total,
    signed('sales', (it) => it.subtotal),
  );
  assert.equal(
    (await report('expenses')).total,
    signed('purchase', (it) => it.subtotal + lost(it)),
  );
  assert.equal(
    (await report('tax')).due,
    signed('sales', (it) => it.taxTotal) - signed('purchase', (it) => it.taxTotal - lost(it)),
  );
  const { balance, credit } = await owner.get(`/clients/${party.id}`);
  assert.equal(
    balance - credit,
    signed('sales', (it) => it.total - it.paidAmount - it.writtenOff),
  );
}

test('with any taxes, prices and discounts, the reports stay the sum of the documents', async () => {
  const done = new Set();
  const anyStory = fc.tuple(
    anyDocument,
    fc.array(fc.constantFrom('pay', 'pay', 'reverse', ...Object.keys(STEPS)), { minLength: 2, maxLength: 5 }),
  );
  const property = fc.asyncProperty(fc.array(anyStory, { minLength: 6, maxLength: 8 }), async (stories) => {
    const owner = await server.newOwner({ currency: 'CAD' });
    const firm = { owner, party: await addClient(owner, { kind: 'both' }), taxes: [] };
    for (const tax of TAXES) firm.taxes.push(await owner.post('/tax-rates', tax));
    for (const [document, steps] of stories) {
      const invoice = await issue(firm, document);
      for (const step of steps) {
        const { status, body } = await STEPS[step](owner, await reread(owner, invoice));
        assert.ok(status < 300 || status === 409, `${step}: ${JSON.stringify(body)}`);
        if (status < 300) done.add(step);
      }
    }
    await assertBooks(firm);
  });
  await fc.assert(property, { seed: 1414, numRuns: Number(process.env.PROPERTY_RUNS ?? 6), endOnFailure: true });
  assert.deepEqual([...done].sort(), Object.keys(STEPS).sort(), 'every step succeeded at least once');
  assert.deepEqual(await verify(server.app.services.database), []);
});
