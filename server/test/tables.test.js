import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isUnpaid } from '#domain/documents.js';
import { sumOf } from '#domain/money.js';
import { signedAmountOf } from '#domain/otherMoney.js';
import { fold } from '#domain/text.js';
import { newPortalUser, newStaff } from './support/caller.js';
import { addClient, addIssued, addProduct, creditNote, line, pay } from './support/records.js';
import { startServer } from './support/server.js';
import { importStatement, statementOf } from './support/statements.js';

const server = await startServer({ now: '2027-03-15T10:00Z' });

// Three of everything, made in an order that is no column's, and two with the same amount.
const SAMPLES = [
  { name: 'pine', amount: 300, date: '2027-03-03' },
  { name: 'Zinc', amount: 100, date: '2027-03-01' },
  { name: 'Ébène', amount: 300, date: '2027-03-02' },
];

async function addOneOfEach(owner, first, { name, amount, date }, at) {
  const email = `${fold(name)}@client.example`;
  const { id: partyId } = await addClient(owner, { name, email });
  const account = await owner.post('/bank-accounts', { name, openingBalance: amount });
  const [item, van] = [await addProduct(owner, { name, price: amount }), await owner.post('/warehouses', { name })];
  const role = await owner.post('/roles', { name, permissions: { crm: { view: true } } });
  const service = [line(1, amount)];
  for (const id of [partyId, first.client.id]) {
    const invoice = await addIssued(owner, service, { partyId: id, issueDate: date, dueDate: '2027-03-16' });
    await pay(owner, invoice, amount / 2, { bankAccountId: first.account.id, reference: name, date });
    const proposal = await addIssued(owner, service, { partyId: id, type: 'proposal' });
    await owner.post('/saved-proposals', { name: `${name} ${id}`, documentId: proposal.id });
    await owner.post('/tickets', { subject: name, body: name, clientId: id });
  }
  const [fromAccountId, toAccountId] = at ? [account.id, first.account.id] : [first.account.id, account.id];
  const paid = { amount, date, bankAccountId: first.account.id };
  const records = {
    '/bank-transfers': { fromAccountId, toAccountId, amount, date, note: name },
    '/other-money': { ...paid, kind: at ? 'drawings' : 'ownerDeposit', note: name },
    '/expenses': { ...paid, total: amount, description: name, categoryId: first.category.id },
    '/stock-adjustments': { itemId: item.id, warehouseId: first.store.id, qty: amount, reason: name },
    '/stock-transfers': { itemId: item.id, fromId: first.store.id, toId: van.id, qty: amount / 2 },
    '/recurring-invoices': { partyId, lines: service, frequency: 'monthly', nextDate: `2027-04${date.slice(7)}` },
    [`/clients/${partyId}/interactions`]: { type: 'call', note: name, followUpDate: `2027-04${date.slice(7)}` },
    '/inquiries': { subject: name, body: name, clientId: partyId },
    '/ticket-categories': { name },
    '/employees': { name, jobTitle: name, hireDate: date },
    '/api-keys': { name, roleId: role.id },
    '/invites': { email, roleId: role.id },
    '/webhook-endpoints': { url: `https://${fold(name)}.invalid/hook`, events: ['proposal.accepted'] },
  };
  for (const [path, record] of Object.entries(records)) await owner.post(path, record);
  await importStatement(owner, first.account, statementOf([{ date, amount: amount + 7, counterparty: name }]));
}

const owner = await server.newOwner();
const first = {
  client: await addClient(owner, { name: 'oak' }),
  account: await owner.post('/bank-accounts', { name: 'Current' }),
  store: await owner.post('/warehouses', { name: 'Store' }),
  category: await owner.post('/expense-categories', { name: 'Timber' }),
};
for (const [at, sample] of SAMPLES.entries()) await addOneOfEach(owner, first, sample, at);
const [portalUser, seller] = [await newPortalUser(owner, first.client), await newStaff(owner, { crm: 'view' })];

async function rowsOf(caller, url, limit) {
  const all = [];
  for (let cursor = ''; cursor !== null;) {
    const { items, rows, nextCursor } = await caller.get(`${url}&limit=${limit}${cursor && `&cursor=${cursor}`}`);
    all.push(...(items ?? rows));
    cursor = nextCursor;
  }
  return all;
}

const lists = Object.entries((await owner.get('/openapi.json')).paths).flatMap(([path, { get }]) => {
  const parameter = (name) => get?.parameters.find((it) => it.name === name);
  if (!parameter('sort') || !parameter('cursor')) return [];
  const caller = path.startsWith('/portal') ? portalUser : owner;
  const url = path.replace('{id}', first.account.id);
  return { path, caller, url, orders: parameter('sort').schema.enum, hasTotals: Boolean(parameter('withTotals')) };
});

// What the app shows in a column, where that is not the field itself.
const owed = (document) => (isUnpaid(document) ? document.balance : 0);
const SHOWN = {
  '/other-money amount': signedAmountOf,
  '/payments amount': ({ side, amount }) => (side === 'purchases' ? -amount : amount),
};

const shownIn = (path, key) =>
  SHOWN[`${path} ${key}`] ?? ((row) => (key === 'balance' && row.type ? owed(row) : row[key]));

// These go by rank and in the bytes' order, as numbers go by length first.
const OWN_ORDER = ['/tickets priority', '/roles name'];
const MAY_BE_EMPTY = ['/reports/eu-sales', '/reports/payables'];

test('every order of every table goes through all pages without a gap or a repeat', async () => {
  assert.ok(lists.length > 30);
  for (const { path, caller, url, orders } of lists) {
    const { length } = await rowsOf(caller, `${url}?`, 100);
    assert.ok(length > 0 || MAY_BE_EMPTY.includes(path), path);
    for (const [sort, direction] of orders.flatMap((it) => ['asc', 'desc'].map((way) => [it, way]))) {
      const asked = `${url}?sort=${sort}&direction=${direction}`;
      const rows = await rowsOf(caller, asked, 100);
      assert.equal(rows.length, length, asked);
      assert.deepEqual(await rowsOf(caller, asked, Math.ceil(length / 2) || 1), rows, asked);
      if (sort === 'number' || OWN_ORDER.includes(`${path} ${sort}`)) continue;
      const shown = rows.map(shownIn(path, sort)).filter((it) => it != null);
      const keys = shown.map((it) => (typeof it === 'string' ? fold(it) : it));
      const rising = keys.toSorted((a, b) => (a < b ? -1 : Number(a > b)));
      assert.deepEqual(keys, direction === 'asc' ? rising : rising.toReversed(), asked);
    }
  }
});

test("a table's totals cover every row that matches, and come only when they are asked for", async () => {
  for (const { path, url } of lists.filter(({ hasTotals }) => hasTotals)) {
    assert.equal((await owner.get(url)).totals, undefined);
    for (const filter of ['', 'q=pine']) {
      const rows = await rowsOf(owner, `${url}?${filter}`, 100);
      const { count, ...sums } = (await owner.get(`${url}?${filter}&withTotals=true&limit=1`)).totals;
      assert.equal(count, rows.length, path);
      for (const [key, sum] of Object.entries(sums)) {
        const shown = rows.map((row) => ({ value: shownIn(path, key)(row) }));
        assert.equal(sum, sumOf(shown, 'value'), `${path} ${key} ${filter}`);
      }
    }
  }
});

test('no total tells a role what its rows hide, or adds up two currencies', async () => {
  assert.deepEqual((await seller.get('/clients?withTotals=true')).totals, { count: 4, balance: null });
  const abroad = { partyId: first.client.id, lines: [line(1, 100)], currency: 'JPY', exchangeRate: 0.01 };
  await owner.post('/recurring-invoices', { ...abroad, frequency: 'monthly', nextDate: '2027-05-01' });
  assert.deepEqual((await owner.get('/recurring-invoices?withTotals=true')).totals, { count: 4, total: null });
});

test('a credit note sorts as the negative amount that it shows', async () => {
  const note = await creditNote(owner, await addIssued(owner, [line(1, 5000)]), 1);
  assert.equal((await owner.get('/documents?sort=total&direction=asc&limit=1')).items[0].id, note.id);
});
