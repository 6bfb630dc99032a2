import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { Client } from '@modelcontextprotocol/sdk/client/index.js';
import { StreamableHTTPClientTransport } from '@modelcontextprotocol/sdk/client/streamableHttp.js';
import { unknownTags } from '#server/assistant/planner/checkWords.js';
import { completed, SUBJECTS } from '#server/assistant/query/subjects/index.js';
import { named } from '#server/assistant/query/words/cues.js';
import { askAfresh } from '../../bench/assistant/demo.js';
import { newKeyCaller, newStaff } from './support/caller.js';
import { addClient, addIssued, addProduct, line, pay, send } from './support/records.js';
import { startServer } from './support/server.js';

const server = await startServer({ now: '2027-01-20T12:00:00Z' });
const owner = await server.newOwner();
const [harbour, juniper, kettle] = [
  await addClient(owner, { name: 'Harbour Tools' }),
  await addClient(owner, { name: 'Juniper Bakery' }),
  await addClient(owner, { name: 'Copper Kettle' }),
];
const supplier = await addClient(owner, { name: 'Northwood', kind: 'supplier' });
const lamp = await addProduct(owner, { name: 'Lamp', sku: 'L-1' });
const shelf = await addProduct(owner, { name: 'Oak shelf', sku: 'S-1' });
const service = (name) => owner.post('/items', { name, sku: name, kind: 'service', price: 9000 });
const [installation, design] = [await service('Installation'), await service('Design')];
const invoice = (party, issueDate, dueDate, lines, more) =>
  addIssued(owner, lines, { partyId: party.id, issueDate, dueDate, ...more });

await invoice(harbour, '2026-10-01', '2026-11-10', [line(1, 10_000, 10)]);
await invoice(harbour, '2026-12-05', '2027-02-05', [line(1, 20_000, 10)]);
const third = await invoice(juniper, '2026-12-10', '2026-12-20', [
  line(5, 1000, 0, { itemId: lamp.id }),
  line(2, 8000, 0, { itemId: installation.id }),
]);
await pay(owner, await invoice(kettle, '2026-12-12', '2027-02-12', [line(1, 18_900)]), 18_900);
await pay(owner, await invoice(supplier, '2026-12-01', '2026-12-31', [line(1, 700)], { type: 'purchaseInvoice' }), 700);
await send(
  owner,
  await owner.post(`/documents/${third.id}/return`, { lines: [{ lineId: third.lines[0].id, qty: 3 }] }),
);
await owner.post('/bank-accounts', { name: 'Current account', openingBalance: 555_500 });

const ask = (...questions) => askAfresh(owner, questions);
const resultOf = async (...questions) => (await ask(...questions)).result;
const run = (plan, caller = owner) => caller.post('/assistant', { plan });
const labelsOf = (list) => list.map(({ label }) => label);

test('a follow-up keeps the subject, client, period or document that it does not replace', async () => {
  const paid = await resultOf('How many invoices did I send in December?', 'How many of them were paid?');
  assert.deepEqual([paid.count, labelsOf(paid.rows)], [1, ['INV-0004 · Copper Kettle']]);
  assert.equal((await resultOf('Is INV-0003 paid?', "What's the balance?")).amount, 18_000);
  assert.equal((await resultOf('Sales in December', 'How much VAT?')).amount, 2000);
  assert.deepEqual(labelsOf((await resultOf('How much are people owing me?', "Who's the worst?")).rows), [
    'Harbour Tools',
  ]);

  const overdue = await ask('How much does Harbour owe?', 'How much is overdue?');
  assert.equal(overdue.headline, 'Harbour Tools: 1 invoice, $110.00 outstanding.');
  assert.equal((await run(overdue.suggestions[0].plan)).result.amount, 29_000);
  assert.equal((await resultOf('How much does Harbour owe?', 'How much are we owed?')).amount, 51_000);
});

test('between two whole readings it asks, and each is one tap away', async () => {
  const { result, suggestions } = await ask('How much does Harbour owe?', 'How many invoices are overdue?');
  assert.equal(result, null);
  const counts = [];
  for (const { plan } of suggestions) counts.push((await run(plan)).result.count);
  assert.deepEqual(counts, [1, 2]);
});

test('what is not understood is offered with the fewest words left out, and the next question leans on that', async () => {
  const amountsOf = async (...questions) => {
    const { result, suggestions } = await ask(...questions);
    assert.equal(result, null);
    return Promise.all(suggestions.map(async ({ plan }) => (await run(plan)).result.amount));
  };
  assert.equal((await amountsOf('what does Harbour blatantly owe'))[0], 33_000);
  assert.equal((await amountsOf('what does Harbour blatantly owe', 'how much of that is overdue'))[0], 11_000);
  assert.equal((await amountsOf('what is blatantly left to pay on INV-0003'))[0], 18_000);
});

test('a second grouping comes as the parts of each row', async () => {
  const { rows } = await resultOf('sales by client by month');
  const { parts } = rows.find(({ label }) => label === 'Harbour Tools');
  assert.deepEqual(
    parts.map(({ label, amount }) => [label, amount]),
    [
      ['October 2026', 10_000],
      ['December 2026', 20_000],
    ],
  );
});

test('a ticket counts from its opening to when it was last resolved', async () => {
  const { id } = await owner.post('/tickets', { subject: 'Leak' });
  const resolvedWhen = async (status) => (await owner.patch(`/tickets/${id}`, { status })).resolvedAt;
  const resolvedAt = await resolvedWhen('resolved');
  assert.equal(await resolvedWhen('closed'), resolvedAt);
  const { days, count } = await resultOf('how long do tickets take to resolve');
  assert.deepEqual([days, count], [0, 1]);
  assert.equal(await resolvedWhen('open'), undefined);
});

test('lines, returned units and clients who were never late are not taken for their documents', async () => {
  const charged = await ask('What did I charge Juniper for installation last time?');
  assert.equal(charged.result.amount, 16_000);
  assert.match(charged.headline, /2 × \$80\.00/);
  assert.equal((await resultOf('How many lamps were returned?')).quantity, 3);
  const punctual = await ask('Who has never paid late?');
  assert.deepEqual(labelsOf(punctual.result.rows), ['Copper Kettle']);
  for (let times = 0; times < 30; times += 1) {
    const again = await owner.post('/assistant', { question: 'Who has never paid late?' });
    assert.deepEqual(again.result, punctual.result);
  }
});

test('every chip can be removed or changed, and the next question goes on from the change', async () => {
  const { chips } = await ask('revenue from Harbour in December');
  assert.deepEqual(labelsOf(chips), ['Revenue', 'Harbour Tools', 'issue date: December 2026', 'Group']);
  for (const { plan } of chips.flatMap(({ options }) => options)) assert.equal((await run(plan)).kind, 'answer');
  assert.equal((await run(chips[1].without)).result.amount, 59_900);
  assert.equal((await owner.post('/assistant', { question: 'and in October?' })).result.amount, 10_000);
  assert.equal((await owner.get('/assistant/messages')).items.filter((it) => it.chips).length, 1);
});

test('a plan that is sent is checked against its subject and the role', async () => {
  for (const [part, plan] of Object.entries({
    subject: { subject: 'constructor' },
    states: { subject: 'revenue', states: ['unpaid'] },
    groupBy: { subject: 'invoices', groupBy: 'constructor' },
    refs: { subject: 'invoices', refs: [{ kind: 'client', id: lamp.id }] },
    also: { subject: 'invoices', also: { subject: 'payments' } },
  })) {
    assert.deepEqual(Object.keys((await owner.refused(400, 'POST', '/assistant', { plan })).fields), [`plan.${part}`]);
  }
  const staff = await newStaff(owner, { assistant: 'view', invoices: 'view' });
  assert.equal((await run({ subject: 'bills' }, staff)).kind, 'refused');
  assert.equal((await askAfresh(staff, ['what do I owe suppliers?', 'is any of it overdue?'])).kind, 'refused');
  const { chips } = await run({ subject: 'revenue' }, staff);
  assert.deepEqual(
    chips[0].options.filter(({ plan }) => SUBJECTS[plan.subject].areas.join() !== 'invoices'),
    [],
  );
});

test('an order or a statement opens a filled form, and saves nothing', async () => {
  const audited = (await owner.get('/audit-entries')).items;
  async function formOf(question) {
    const { result, headline, action } = await ask(question);
    assert.deepEqual([result, /^Nothing is saved/.test(headline)], [null, true]);
    const { pathname, searchParams } = new URL(action.href, 'http://app');
    return { pathname, ...Object.fromEntries(searchParams) };
  }
  assert.deepEqual(await formOf('Harbour paid 189 by check today'), {
    ...{ pathname: '/payments/new', side: 'sales', partyId: harbour.id },
    ...{ amount: '18900', date: '2027-01-20', method: 'cheque' },
  });
  const { partyId, lines } = await formOf('Invoice Harbour for 3 hours of design and 2 oak shelves');
  assert.equal(partyId, harbour.id);
  assert.deepEqual(JSON.parse(lines), [
    { itemId: design.id, qty: 3 },
    { itemId: shelf.id, qty: 2 },
  ]);
  assert.deepEqual(await formOf('I spent $42.50 on fuel yesterday'), {
    ...{ pathname: '/expenses/new', amount: '4250', date: '2027-01-19', description: 'fuel' },
  });
  assert.deepEqual((await owner.get('/audit-entries')).items, audited);
});

test('“how do I” is answered from the guide, with its screen', async () => {
  assert.equal((await ask('How do I get paid?')).result, null);
  for (const question of [
    'How do I void an invoice?',
    'Wie storniere ich eine Rechnung?',
    '¿Cómo anulo una factura?',
  ]) {
    const { headline, action, steps } = await ask(question);
    assert.deepEqual([headline, action.href], ['From the guide: Cancel an invoice.', '/documents?type=salesInvoice']);
    assert.doesNotMatch(steps, /\*\*|<!--/);
  }
  assert.equal((await ask('How do I knit a jumper?')).kind, 'unclear');
});

test('categories, named taxes, fiscal years and other currencies give the figures of the reports', async () => {
  const firm = await server.newOwner();
  await firm.patch('/workspace', { fiscalYearStart: '04-01' });
  const { id: partyId } = await addClient(firm);
  const taxIds = [];
  for (const [name, rate] of Object.entries({ GST: 5, PST: 7 }))
    taxIds.push((await firm.post('/tax-rates', { name, rate })).id);
  await addIssued(firm, [{ description: 'Work', qty: 1, unitPrice: 10_000, taxIds }], {
    partyId,
    issueDate: '2026-06-01',
  });
  await addIssued(firm, [line(1, 1000)], { partyId, issueDate: '2026-02-01', currency: 'EUR', exchangeRate: 1.5 });
  await firm.post('/expenses', { total: 4000, date: '2026-07-01', description: 'July', categoryId: 'rent' });
  await firm.post('/expenses', { total: 500, date: '2026-07-02', description: 'Glue', categoryId: 'materials' });
  const expected = {
    'how much GST did we charge': 500,
    'how much tax did we charge': 1200,
    'profit this financial year': 5500,
    'revenue last fiscal year': 1500,
    'unpaid invoices in euros': 1500,
    'how much were we owed at the end of March': 1500,
    'how much did we spend on rent': 4000,
    'what is our biggest cost': 4000,
    'cash forecast': (await firm.get('/reports/cash-ahead')).balance,
  };
  for (const [question, amount] of Object.entries(expected))
    assert.equal((await askAfresh(firm, question)).result?.amount, amount, question);
  assert.deepEqual(labelsOf((await askAfresh(firm, 'tax by rate')).result.rows), ['PST 7%', 'GST 5%']);
  assert.equal((await askAfresh(firm, 'unexplained bank lines')).result.count, 0);
});

test('two periods of a breakdown stand side by side in each row', async () => {
  const { rows } = await resultOf('revenue by client in December vs October');
  assert.equal(rows.find(({ id }) => id === harbour.id).detail, 'October 2026: $100.00');
});

test('a tag that nothing declares is found', () => {
  const subject = completed({ words: { cues: [named('noun.tikets ~is.open')] }, states: { open: {} } });
  assert.deepEqual(unknownTags([subject], ['noun.tickets', 'is.open']), ['noun.tikets', 'noun.tickets']);
});

async function mcpWith(permissions) {
  const role = await owner.post('/roles', { name: Object.keys(permissions).join(), permissions });
  const { session } = await newKeyCaller(owner, role.id);
  const requestInit = { headers: { Authorization: `Bearer ${session.accessToken}` } };
  const client = new Client({ name: 'test', version: '1' });
  await client.connect(new StreamableHTTPClientTransport(new URL(`${server.url}/api/mcp`), { requestInit }));
  after(() => client.close());
  const call = async (name, given) => JSON.parse((await client.callTool({ name, arguments: given })).content[0].text);
  return { client, call, role };
}

test('over MCP, a key reads what its role may view, and learns nothing else', async () => {
  const view = { view: true };
  const { client, call, role } = await mcpWith({ assistant: view, invoices: view });
  const { tools } = await client.listTools();
  assert.ok(tools.every(({ annotations }) => annotations.readOnlyHint));
  assert.doesNotMatch(tools[0].description, /^(bills|accounts|clients)\b/m);
  const owed = { subject: 'invoices', states: ['unpaid'], refs: [{ kind: 'client', name: 'harbour' }] };
  assert.equal((await call('query', owed)).amount, 33_000);

  for (const subject of Object.keys(SUBJECTS)) {
    for (const plan of [{ subject }, { subject: 'invoices', beside: [{ subject }] }])
      assert.doesNotMatch(JSON.stringify(await call('query', plan)), /Northwood|BILL-|Current account|555500/, subject);
  }
  assert.deepEqual(
    await call('client_brief', { client: 'Northwood' }),
    await call('client_brief', { client: 'Zebra' }),
  );

  await owner.patch(`/roles/${role.id}`, { permissions: { assistant: view } });
  assert.deepEqual(await call('query', owed), { error: 'There is no such subject' });
  await assert.rejects(mcpWith({ invoices: view }), { code: 403 });
});
