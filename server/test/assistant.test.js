import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { LANGUAGES } from '#domain/languages.js';
import { translator } from '#server/config/translate.js';
import { lexiconOf } from '#server/assistant/planner/lexicon.js';
import { newStaff } from './support/caller.js';
import { importFile } from './support/imports.js';
import { addClient, addDraft, addIssued, addProduct, line, pay, send } from './support/records.js';
import { startServer } from './support/server.js';

const server = await startServer({ now: '2026-05-20T12:00:00Z' });
const ask = (caller, question, more) => caller.post('/assistant', { question, ...more });
const amountOf = async (...asked) => (await ask(...asked)).result?.amount;

// Each named client gets one unpaid invoice: 100 for the first, 200 for the second, and so on.
async function firmOwedBy(...names) {
  const owner = await server.newOwner();
  const clients = [];
  for (const [at, name] of names.entries()) {
    clients.push(await addClient(owner, { name }));
    await addIssued(owner, [line(1, 100 * (at + 1))], { partyId: clients.at(-1).id });
  }
  return { owner, clients };
}

test('the unpaid total is that of all 500 invoices, not of the first page', async () => {
  const owner = await server.newOwner();
  const { id: partyId } = await addClient(owner);
  for (let batch = 0; batch < 10; batch += 1) {
    await Promise.all(
      Array.from({ length: 50 }, (_, at) => addIssued(owner, [line(1, batch * 50 + at + 1)], { partyId })),
    );
  }
  const { result, links, seeAll } = await ask(owner, 'unpaid total');
  assert.deepEqual([result.amount, result.count, links.length], [125_250, 500, 50]);
  assert.equal(seeAll, '/documents?type=salesInvoice&status=unpaid');
});

test('a name that fits two clients asks which, and takes a tap or a typed name', async () => {
  const { owner, clients } = await firmOwedBy('Harbour Tools', 'Harbour Marine', 'Twin', 'Twin');
  const asked = await ask(owner, 'what does Harbour owe');
  assert.equal(asked.text, 'Which “Harbour” do you mean? Harbour Marine, Harbour Tools.');
  assert.equal(asked.result, null);
  assert.equal(await amountOf(owner, 'harbour marine'), 200);
  assert.equal(await amountOf(owner, 'what does Harbour owe', { chosenIds: [clients[0].id] }), 100);
  assert.equal((await ask(owner, 'what does Twin owe')).choices.length, 2);
  assert.equal(await amountOf(owner, 'what does Twin owe', { chosenIds: [clients[3].id] }), 400);
});

test('names made of everyday words, digits and punctuation are names', async () => {
  const names = [
    'Best Buy Ltd',
    'May Chen',
    'Total',
    'Client 12',
    'Client 123',
    "O'Brien & Sons, Inc.",
    'Bill Turner',
    '3M',
    '株式会社山田',
    'First Choice Plumbing',
    'The Paid Piper',
  ];
  const { owner } = await firmOwedBy(...names);
  for (const [at, name] of names.entries())
    assert.equal(await amountOf(owner, `how much does ${name} owe?`), 100 * (at + 1), name);
  const partial = {
    'what does best buy owe': 100,
    'what does may owe': 200,
    "unpaid invoices for o'brien and sons": 600,
    'how much does Bill owe us': 700,
    'obrien balance': 600,
    'first choice unpaid': 1000,
  };
  for (const [question, amount] of Object.entries(partial))
    assert.equal(await amountOf(owner, question), amount, question);
  for (const question of ['total unpaid', 'revenue in May', 'Total Unpaid Invoices'])
    assert.equal(await amountOf(owner, question), 6600, question);
});

test('figures are those of the reports, with returns, drafts, voids and reversed payments', async () => {
  const owner = await server.newOwner();
  const item = await addProduct(owner);
  const invoice = await addIssued(owner, [line(4, 1000, 10, { itemId: item.id }), line(1, 500)]);
  const credit = await owner.post(`/documents/${invoice.id}/return`, {
    lines: [{ lineId: invoice.lines[0].id, qty: 1 }],
  });
  await send(owner, credit);
  await addDraft(owner, [line(1, 70_000)], { partyId: invoice.partyId });
  await owner.post(`/documents/${(await addIssued(owner, [line(1, 900)], { partyId: invoice.partyId })).id}/void`);
  await pay(owner, invoice, 1000);
  await owner.post(`/payments/${(await pay(owner, invoice, 300)).id}/reverse`);

  const { revenueThisMonth, unpaidTotal } = await owner.get('/dashboard');
  assert.deepEqual([revenueThisMonth, unpaidTotal], [3500, 2800]);
  const expected = {
    'revenue this month': 3500,
    'revenue from Harbour this month': 3500,
    'revenue by item': 3500,
    'revenue including tax': 3800,
    'sales of valves': 3000,
    'what are we owed': 2800,
    'how much did we collect': 1000,
    'how much has Harbour paid': 1000,
    'list payments': 1000,
  };
  for (const [question, amount] of Object.entries(expected))
    assert.equal(await amountOf(owner, question), amount, question);
});

test('days past due, and days in the workspace’s own zone and currency, are counted exactly', async () => {
  const owner = await server.newOwner({ currency: 'JPY', timeZone: 'Pacific/Auckland' });
  const { id: partyId } = await addClient(owner);
  for (const [dueDate, price] of [
    ['2026-04-20', 1000],
    ['2026-04-21', 2000],
    ['2026-05-21', 4000],
  ]) {
    await addIssued(owner, [line(1, price)], { partyId, issueDate: '2026-04-01', dueDate });
  }
  await owner.post(`/clients/${partyId}/interactions`, { type: 'call', note: 'Late', at: '2026-05-20T11:59:00Z' });
  const expected = {
    'unpaid invoices over 30 days': 1000,
    'at least 30 days overdue': 3000,
    'due today': 4000,
    'invoices over ¥2,000': 4000,
  };
  for (const [question, amount] of Object.entries(expected))
    assert.equal(await amountOf(owner, question), amount, question);
  assert.equal((await ask(owner, 'calls yesterday')).result.count, 1);
  assert.equal((await ask(owner, 'calls today')).result.count, 0);
});

test('a word that could change the answer is named, not dropped', async () => {
  const { owner } = await firmOwedBy('Harbour Tools');
  const { text, result, suggestions } = await ask(owner, 'unpaid invoices in Portland');
  assert.match(text, /^I did not understand “Portland”/);
  assert.equal(result, null);
  assert.equal(await amountOf(owner, undefined, { plan: suggestions[0].plan }), 100);
});

test('a record is found by its code, by an imported number, and by a name that reads as a question', async () => {
  const { owner, clients } = await firmOwedBy('Harbour Tools', 'Revenue');
  await addProduct(owner, { sku: 'SKU-545', price: 777 });
  await importFile(owner, 'invoices', [
    'Number,Client,Issue date,Balance',
    '2025/A-17,Harbour Tools,2025-11-20,12.50',
    '1001,Harbour Tools,2025-11-21,13.50',
  ]);
  assert.equal(await amountOf(owner, 'price of sku-545'), 777);
  assert.equal(await amountOf(owner, 'what is left on 2025/A-17?'), 1250);
  assert.equal(await amountOf(owner, 'is invoice 1001 paid'), 1350);
  const brief = await ask(owner, 'Revenue', { chosenIds: [clients[1].id] });
  assert.deepEqual([brief.headline, brief.result.amount], ['Here is how things stand with Revenue.', 200]);
});

test('the text names the rows of a list, and a credit note is not a purchase', async () => {
  const { owner, clients } = await firmOwedBy('Harbour Tools');
  const { id: partyId } = await addClient(owner, { name: 'Juniper Bakery' });
  const old = await addIssued(owner, [line(2, 500)], { partyId, issueDate: '2026-01-05' });
  await send(owner, await owner.post(`/documents/${old.id}/return`, { lines: [{ lineId: old.lines[0].id, qty: 1 }] }));
  assert.match(
    (await ask(owner, 'who has not bought this month')).text,
    /^May 2026: 1 client\. Juniper Bakery\. Read as/,
  );
  assert.deepEqual(
    (await ask(owner, 'how many clients did we invoice this month')).links.map(({ id }) => id),
    [clients[0].id],
  );
});

test('the wording of lines and the addresses of clients are searched only where the role may look', async () => {
  const owner = await server.newOwner();
  const { id: partyId } = await addClient(owner, { name: 'Parkview', kind: 'both', address: '1 Quay\nLeeds' });
  const worded = (description, price) => ({ ...line(1, price), description });
  await addIssued(owner, [worded('Office rent', 900), worded('Current meter', 50)], {
    partyId,
    type: 'purchaseInvoice',
  });
  await addIssued(owner, [worded('Repairs', 300)], { partyId });
  assert.equal(await amountOf(owner, 'how much did we spend on rent'), 900);
  assert.equal(await amountOf(owner, 'unpaid invoices in Leeds'), 300);
  const staff = await newStaff(owner, { assistant: 'view', invoices: 'view' });
  for (const question of ['invoices for rent', 'unpaid invoices in Leeds'])
    assert.equal((await ask(staff, question)).kind, 'unclear');
});

test('asked to write, it changes nothing and offers the form', async () => {
  const { owner, clients } = await firmOwedBy('Harbour Tools');
  const audited = (await owner.get('/audit-entries')).items;
  const hrefOf = async (question, caller = owner) => (await ask(caller, question)).action?.href;
  assert.equal(
    await hrefOf('Please create an invoice for Harbour Tools for $1,250.50 for roof repairs'),
    `/documents/new?type=salesInvoice&partyId=${clients[0].id}&description=roof+repairs&amount=125050`,
  );
  assert.equal(await hrefOf('add a new client called Müller & Co'), '/clients/new?name=M%C3%BCller+%26+Co');
  assert.match(await hrefOf('void INV-0001'), /^\/documents\/[\w-]{36}$/);
  assert.deepEqual((await owner.get('/audit-entries')).items, audited);
  assert.equal(
    await hrefOf('create an invoice', await newStaff(owner, { assistant: 'view', invoices: 'view' })),
    undefined,
  );
});

test('a refusal is the same whether or not the name or number exists', async () => {
  const { owner } = await firmOwedBy('Harbour Tools', 'Harbour Marine');
  const staff = await newStaff(owner, { assistant: 'view', inventory: 'view' });
  const texts = new Set();
  for (const question of ['what does Harbour owe', 'what does Zebra owe', 'INV-0001', 'INV-0999', 'how many clients']) {
    const { text, links, result } = await ask(staff, question);
    assert.deepEqual([links, result], [[], null]);
    texts.add(text);
  }
  assert.equal(texts.size, 1);
});

test('history is one’s own, follows the role as it is now, and can be cleared', async () => {
  const { owner } = await firmOwedBy('Harbour Tools');
  const staff = await newStaff(owner, { assistant: 'view', invoices: 'view', crm: 'view' });
  const allow = (...areas) =>
    owner.patch(`/roles/${staff.user.roleId}`, {
      permissions: Object.fromEntries(areas.map((it) => [it, { view: true }])),
    });
  const history = async (caller = staff) => (await caller.get('/assistant/messages')).items;
  await ask(staff, 'how many clients');
  await ask(staff, 'who owes us');
  assert.deepEqual(await history(owner), []);

  await allow('assistant', 'crm');
  assert.deepEqual(
    (await history()).map(({ kind }) => kind),
    ['withheld', 'answer'],
  );
  assert.doesNotMatch(JSON.stringify((await history())[0]), /Harbour|\$/);
  assert.equal((await ask(staff, 'and last year?')).result, null);
  await allow('assistant', 'crm', 'invoices');
  assert.equal((await history())[1].result.amount, 100);

  await staff.remove('/assistant/messages');
  assert.deepEqual(await history(), []);
});

test('every suggested question is understood, in every language, and fits the role', async () => {
  const owner = await server.newOwner();
  for (const language of LANGUAGES) {
    await owner.patch('/me', { language });
    const english = Object.values(translator('en')('assistant:ask', { returnObjects: true }));
    for (const [at, question] of Object.values(
      translator(language)('assistant:ask', { returnObjects: true }),
    ).entries()) {
      const [own, inEnglish] = [await ask(owner, question), await ask(owner, english[at])];
      assert.deepEqual([own.kind, own.text], ['answer', inEnglish.text], question);
    }
  }
  const { questions } = await (
    await newStaff(owner, { assistant: 'view', inventory: 'view' })
  ).get('/assistant/suggestions');
  assert.deepEqual(questions, ['What needs my attention today?', 'What is running low?', 'What is our stock worth?']);
});

test('any heap of known words gets a whole answer or a plain refusal', async () => {
  const { owner } = await firmOwedBy('Harbour Tools');
  await addProduct(owner);
  const phraseOfMeaning = new Map(
    [...(await lexiconOf('en')).phrases].map(([phrase, { tags }]) => [tags.join(), phrase]),
  );
  const odd = [
    'Harbour',
    'valve',
    '3',
    '0',
    '2026',
    '2999',
    '$1,000',
    '0.5',
    '31/2/2026',
    'INV-1',
    '99999999999999',
    "'; --",
    '%_',
  ];
  const word = fc.oneof(
    { weight: 4, arbitrary: fc.constantFrom(...phraseOfMeaning.values()) },
    fc.constantFrom(...odd),
  );
  const answersWell = fc.asyncProperty(fc.array(word, { minLength: 1, maxLength: 4 }), async (words) => {
    const { id: _id, question: _question, ...answer } = await ask(owner, words.join(' '));
    assert.doesNotMatch(
      JSON.stringify(answer),
      /undefined|NaN|\{\{|\b(state|subject|measure|counted|by|dateName|title|without)\.\w/,
    );
  });
  await fc.assert(answersWell, { seed: 6, numRuns: Number(process.env.RUNS ?? 400) });
});
