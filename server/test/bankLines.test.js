import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { sumOf } from '#domain/money.js';
import { forgetRun } from '#server/controllers/banking/lines/keptRuns.js';
import { verify } from '#server/verify/verify.js';
import { newStaff } from './support/caller.js';
import { importFile } from './support/imports.js';
import { addClient, addIssued, line, pay, reread } from './support/records.js';
import { startServer } from './support/server.js';
import { importStatement, linesOf, statementOf } from './support/statements.js';

const TODAY = '2027-03-31';
const server = await startServer({ now: `${TODAY}T12:00:00Z` });

async function newFirm() {
  const owner = await server.newOwner({ currency: 'EUR' });
  const account = await owner.post('/bank-accounts', { name: 'Current' });
  const clients = {};
  return {
    owner,
    account,
    async bill(name, amount, details) {
      clients[name] ??= await addClient(owner, { name, kind: 'both' });
      return addIssued(owner, [line(1, amount)], { partyId: clients[name].id, issueDate: '2027-03-01', ...details });
    },
    // Answers the lines that it added.
    async arrive(lines, into = account) {
      const before = (await linesOf(owner, into)).map(({ id }) => id);
      await importStatement(owner, into, statementOf(lines.map((it) => ({ date: '2027-03-20', ...it }))));
      return (await linesOf(owner, into)).filter(({ id }) => !before.includes(id));
    },
    confirm: ({ id }, body) => owner.post(`/bank-lines/${id}/confirm`, body),
    undo: ({ id }) => owner.post(`/bank-lines/${id}/undo`),
    show: ({ id }) => owner.get(`/bank-lines/${id}`),
    balance: async ({ id } = account) => (await owner.get(`/bank-accounts/${id}`)).balance,
    owed: async (...invoices) => Promise.all(invoices.map(async (it) => (await reread(owner, it)).balance)),
    expenses: async () => (await owner.get(`/reports/expenses?from=2027-01-01&to=${TODAY}`)).total,
  };
}

const offers = ({ suggestions }) =>
  suggestions.map(({ kind, sure, documents }) =>
    [sure ? 'sure' : 'maybe', kind, ...documents.map((it) => it.number)].join(' '),
  );

test('a quoted number finds its own invoice and no other, however it was typed', async () => {
  const { owner, arrive } = await newFirm();
  const open = ['INV-0123', 'INV-0012', 'INV-01234', 'RE-2027-0042', 'RE-2027-0043', 'INV-0777', 'INV-0555'];
  await importFile(owner, 'invoices', [
    'Number,Client,Date,Balance',
    ...open.map((it, at) => `${it},Firm ${at},2027-03-01,50.00`),
  ]);
  const texts = ['Paying INV-0123', 're 2027/42 vom 01.03.2027', 'Rechnung Nr. 777', 'INVO555'];
  const lines = await arrive(texts.map((text) => ({ amount: 5000, text })));
  assert.deepEqual(
    lines.map(offers),
    ['INV-0123', 'RE-2027-0042', 'INV-0777', 'INV-0555'].map((it) => [`sure invoices ${it}`]),
  );
  assert.deepEqual(lines[0].suggestions[0].reasons, ['number', 'exact']);
});

test('an amount alone is never sure, but the account that paid last time is', async () => {
  const { bill, arrive, confirm, owner } = await newFirm();
  const [, second] = [await bill('Harbour Tools', 5000), await bill('Alder Farm', 5000)];
  const payer = { counterparty: 'J Stranger', account: 'DE89370400440532013000' };
  const [first] = await arrive([{ amount: 5000, ...payer }]);
  assert.deepEqual(offers(first), ['maybe invoices INV-0001', 'maybe invoices INV-0002']);
  await confirm(first, first.suggestions[1]);
  await bill('Alder Farm', 5000);
  // The habit goes along with a merge.
  const kept = await addClient(owner, { name: 'Birch Holdings' });
  await owner.post(`/clients/${kept.id}/merge`, { duplicateId: second.partyId });
  const [next] = await arrive([{ amount: 5000, date: '2027-03-25', ...payer }]);
  assert.deepEqual([offers(next), next.suggestions[0].reasons], [['sure invoices INV-0003'], ['account', 'exact']]);
});

test('nothing is sure where two lines want one invoice, or a paid invoice is quoted', async () => {
  const { owner, bill, arrive } = await newFirm();
  await bill('Harbour Tools', 5000);
  await pay(owner, await bill('Alder Farm', 7000), 7000, {
    date: '2027-03-01',
    bankAccountId: (await owner.post('/bank-accounts', { name: 'Till' })).id,
  });
  await bill('Alder Farm', 7000);
  const twice = { amount: 5000, counterparty: 'Harbour Tools', text: 'INV-0001' };
  const lines = await arrive([twice, twice, { amount: 7000, counterparty: 'Alder Farm', text: 'INV-0002' }]);
  assert.deepEqual(
    lines.map((it) => offers(it)[0]),
    ['INV-0001', 'INV-0001', 'INV-0003'].map((it) => `maybe invoices ${it}`),
  );
});

test('one tap confirms several invoices, a part payment and a bill, and each can be undone', async () => {
  const { owner, account, bill, arrive, undo, owed, balance } = await newFirm();
  const invoices = [
    await bill('Harbour Tools', 1000),
    await bill('Harbour Tools', 2500),
    await bill('Müller GmbH', 9000),
  ];
  invoices.push(await bill('Valve Supply', 4000, { type: 'purchaseInvoice', supplierNumber: 'VS/88231' }));
  const lines = await arrive([
    { amount: 3500, counterparty: 'HARBOUR TOOLS LTD', text: 'Invoices 1 and 2' },
    { amount: 3000, counterparty: 'MUELLER', text: 'INV 0003 first part' },
    { amount: -4000, text: 'VS88231' },
    { amount: 77, text: 'Interest' },
  ]);
  assert.deepEqual(await owner.post(`/bank-accounts/${account.id}/confirm-sure`), {
    confirmed: 3,
    failed: 0,
    errors: [],
  });
  assert.deepEqual([await owed(...invoices), await balance()], [[0, 0, 6000, 0], 2500]);
  assert.equal((await owner.get(`/bank-accounts/${account.id}/movements`)).items.length, 3);
  assert.equal((await owner.call('POST', `/bank-lines/${lines[0].id}/confirm`)).status, 409);
  for (const it of lines.slice(0, 3)) assert.equal((await undo(it)).suggestions[0].sure, true);
  assert.deepEqual([await owed(...invoices), await balance()], [[1000, 2500, 9000, 4000], 0]);
});

test('a fee is an expense, and what is too much becomes credit', async () => {
  const { owner, bill, arrive, confirm, undo, owed, balance, expenses } = await newFirm();
  const invoices = [await bill('Harbour Tools', 100_000), await bill('Alder Farm', 48_530)];
  const [short, over] = await arrive([
    { amount: 98_500, counterparty: 'Harbour Tools', text: 'INV-0001' },
    { amount: 50_000, counterparty: 'Alder Farm', text: 'INV-0002' },
  ]);
  assert.deepEqual(
    short.suggestions.map(({ sure, fee, rest }) => [sure, fee ?? rest]),
    [
      [false, 1500],
      [false, -1500],
    ],
  );
  await confirm(short);
  await confirm(over);
  const { credit } = await owner.get(`/clients/${invoices[1].partyId}`);
  assert.deepEqual([await owed(...invoices), await balance(), await expenses(), credit], [[0, 0], 148_500, 1500, 1470]);

  // Reversed by hand, the payment leaves its fee behind, and that is not booked a second time.
  const [payment] = (await owner.get(`/documents/${invoices[0].id}/payments`)).items;
  await owner.post(`/payments/${payment.id}/reverse`);
  await confirm(short);
  await undo(over);
  assert.deepEqual([await owed(...invoices), await balance(), await expenses()], [[0, 48_530], 98_500, 1500]);
});

test('a payment entered by hand is linked and paid once, and its line opens again when it moves', async () => {
  const { owner, bill, arrive, confirm, undo, show, owed, balance } = await newFirm();
  const invoice = await bill('Harbour Tools', 5000);
  const payment = await pay(owner, invoice, 5000, { date: '2027-03-19' });
  const [found] = await arrive([{ amount: 5000, counterparty: 'Harbour Tools' }]);
  assert.deepEqual(offers(found), ['sure recorded INV-0001']);
  await confirm(found);
  assert.deepEqual([(await owner.get(`/documents/${invoice.id}/payments`)).items.length, await balance()], [1, 5000]);
  await undo(found);
  assert.deepEqual([await owed(invoice), await balance()], [[0], 0]);
  await confirm(found);
  const other = await owner.post('/bank-accounts', { name: 'Savings' });
  await owner.patch(`/payments/${payment.id}`, { bankAccountId: other.id });
  assert.equal((await show(found)).explained, false);
});

test('cheques that were banked together explain one line, if they add up to it', async () => {
  const { owner, account, bill, arrive, confirm, balance } = await newFirm();
  for (const [name, amount] of Object.entries({ 'Harbour Tools': 1000, 'Alder Farm': 2000 }))
    await pay(owner, await bill(name, amount), amount, {
      method: 'cheque',
      date: '2027-03-17',
      bankAccountId: account.id,
    });
  const [deposit] = await arrive([{ amount: 3000, text: 'Deposit' }]);
  const movementIds = (await owner.get(`/bank-lines/${deposit.id}/recorded`)).movements.map(({ id }) => id);
  const half = await owner.call('POST', `/bank-lines/${deposit.id}/confirm`, {
    kind: 'recorded',
    movementIds: [movementIds[0]],
  });
  assert.equal(half.body.error.code, 'doesNotAddUp');
  const { explanation } = await confirm(deposit, { kind: 'recorded', movementIds });
  assert.deepEqual([explanation.documents.length, await balance()], [2, 3000]);
});

for (const holder of ['the same account', 'no account', 'an account of its own']) {
  test(`a payout links its payments from ${holder}, and books the fee`, async () => {
    const { owner, account, bill, arrive, confirm, undo, balance, expenses } = await newFirm();
    const own = await owner.post('/bank-accounts', { name: 'Stripe' });
    const bankAccountId = { 'the same account': account.id, 'an account of its own': own.id }[holder];
    for (const [name, amount] of Object.entries({ 'Harbour Tools': 10_000, 'Alder Farm': 20_000 }))
      await pay(owner, await bill(name, amount), amount, { method: 'stripe', date: '2027-03-17', bankAccountId });
    const before = [await balance(), await balance(own)];
    const [payout] = await arrive([{ amount: 29_070, counterparty: 'Stripe Payments Europe' }]);
    assert.deepEqual([offers(payout), payout.suggestions[0].fee], [['sure payout INV-0001 INV-0002'], 930]);
    await confirm(payout);
    assert.deepEqual([await balance(), await balance(own), await expenses()], [29_070, 0, 930]);
    assert.deepEqual(offers((await arrive([{ amount: 29_070, date: '2027-03-22', text: 'STRIPE' }]))[0]), []);
    await undo(payout);
    assert.deepEqual([await balance(), await balance(own), await expenses()], [...before, 0]);
  });
}

test('money from a client who owes nothing is offered as their credit, and never surely', async () => {
  const { owner, arrive, confirm } = await newFirm();
  const client = await addClient(owner);
  await addClient(owner, { name: 'Alder Farm', kind: 'supplier' });
  const lines = await arrive(['Harbour Tools', 'Alder Farm'].map((counterparty) => ({ amount: 20_000, counterparty })));
  assert.deepEqual(lines.map(offers), [['maybe invoices'], []]);
  await confirm(lines[0]);
  assert.equal((await owner.get(`/clients/${client.id}`)).credit, 20_000);
});

test('a returned payment reopens its invoice', async () => {
  const { owner, bill, arrive, confirm, undo, owed, balance } = await newFirm();
  const invoice = await bill('Harbour Tools', 5000);
  const [paid] = await arrive([{ amount: 5000, text: 'INV-0001' }]);
  await confirm(paid);
  const [back] = await arrive([{ amount: -5000, date: '2027-03-24', text: 'Rücklastschrift INV-0001' }]);
  assert.deepEqual(offers(back), ['sure returned INV-0001']);
  await confirm(back);
  assert.deepEqual([await owed(invoice), await balance()], [[5000], 0]);
  assert.equal((await owner.call('POST', `/bank-lines/${paid.id}/undo`)).body.error.code, 'hasRefunds');
  await undo(back);
  assert.deepEqual([await owed(invoice), await balance()], [[0], 5000]);
});

test('a bounced cheque that was entered by hand is linked, and not taken back again', async () => {
  const { owner, account, bill, arrive, show } = await newFirm();
  const onTheDay = { date: '2027-03-19', bankAccountId: account.id };
  const payment = await pay(owner, await bill('Harbour Tools', 5000), 5000, onTheDay);
  const [back] = await arrive([{ amount: -5000, text: 'Returned deposited item' }]);
  assert.deepEqual(offers(back), ['maybe returned INV-0001']);
  await owner.post(`/payments/${payment.id}/refunds`, { ...onTheDay, amount: 5000 });
  assert.deepEqual(offers(await show(back)), ['sure recorded INV-0001']);
});

test('a transfer between own accounts is booked once for both of its lines', async () => {
  const { owner, arrive, confirm, undo, show, balance } = await newFirm();
  const savings = await owner.post('/bank-accounts', { name: 'Savings' });
  const [into] = await arrive([{ amount: 8000, date: '2027-03-21' }], savings);
  const [out] = await arrive([{ amount: -8000, text: 'Transfer to savings' }]);
  assert.deepEqual(offers(out), ['sure transfer']);
  await confirm(out);
  assert.deepEqual(offers(await show(into)), ['sure recorded']);
  await confirm(into);
  assert.deepEqual([await balance(), await balance(savings)], [-8000, 8000]);
  await undo(out);
  assert.deepEqual([await balance(savings), (await show(into)).explained], [0, false]);
});

test('a payee is explained as last time, and voiding the expense opens its line', async () => {
  const { owner, arrive, confirm, show, expenses } = await newFirm();
  const [first] = await arrive([{ amount: -6480, counterparty: 'Sample Fuel' }]);
  await confirm(first, { kind: 'expense', categoryId: 'fuel', taxRate: 8 });
  const [same, other] = await arrive(
    [-6480, -1000].map((amount) => ({ amount, date: '2027-03-27', counterparty: 'SAMPLE FUEL' })),
  );
  assert.deepEqual([offers(same), offers(other)], [['sure expense'], ['maybe expense']]);
  const { explanation } = await confirm(same);
  assert.deepEqual([explanation.categoryId, await expenses()], ['fuel', 12_000]);
  await owner.post(`/expenses/${explanation.documentIds[0]}/void`);
  assert.deepEqual([(await show(same)).explained, await expenses()], [false, 6000]);
});

test('a payee is not explained as last time with a tax that has been deleted', async () => {
  const { owner, arrive, confirm, show } = await newFirm();
  const tax = await owner.post('/tax-rates', { name: 'VAT', rate: 19 });
  const [first, next] = await arrive(
    ['01', '20'].map((day) => ({ amount: -1190, counterparty: 'Telco', date: `2027-03-${day}` })),
  );
  await confirm(first, { kind: 'expense', taxIds: [tax.id] });
  assert.deepEqual(offers(await show(next)), ['sure expense']);
  await owner.remove(`/tax-rates/${tax.id}`);
  assert.deepEqual(offers(await show(next)), []);
});

test('a voided invoice is no longer offered, and a closed period holds up only its own lines', async () => {
  const { owner, account, bill, arrive, show, owed } = await newFirm();
  const invoices = [await bill('Harbour Tools', 1000), await bill('Alder Farm', 2000), await bill('Birch Books', 3000)];
  const days = ['2027-03-05', '2027-03-20', '2027-03-21'];
  const lines = await arrive(
    invoices.map(({ number, total }, at) => ({ date: days[at], amount: total, text: number })),
  );
  await owner.post(`/documents/${invoices[2].id}/void`);
  assert.deepEqual(offers(await show(lines[2])), []);
  assert.equal((await owner.call('POST', `/bank-lines/${lines[2].id}/confirm`, lines[2].suggestions[0])).status, 409);
  await owner.patch('/workspace', { lockDate: '2027-03-10' });
  const { confirmed, failed } = await owner.post(`/bank-accounts/${account.id}/confirm-sure`);
  assert.deepEqual([confirmed, failed, await owed(invoices[0], invoices[1])], [1, 1, [1000, 0]]);
  await owner.patch('/workspace', { lockDate: '2027-03-25' });
  assert.equal((await owner.call('POST', `/bank-lines/${lines[1].id}/undo`)).body.error.code, 'periodLocked');
  assert.equal((await show(lines[1])).explained, true);
  const [statement] = (await owner.get(`/bank-accounts/${account.id}/statements`)).items;
  assert.equal((await owner.call('POST', `/bank-statements/${statement.id}/undo`)).body.error.code, 'linesExplained');
});

test('a role sees and books only what it could elsewhere', async () => {
  const { owner, account, bill, arrive } = await newFirm();
  const invoice = await bill('Harbour Tools', 5000);
  const [{ id }] = await arrive([{ amount: 5000, text: 'INV-0001' }]);
  const teller = await newStaff(owner, { banking: 'view edit delete' });
  const clerk = await newStaff(owner, { banking: 'view edit', invoices: 'view edit' });
  const statusOf = async (caller, action, body) =>
    (await caller.call('POST', `/bank-lines/${id}/${action}`, body)).status;
  assert.deepEqual((await teller.get(`/bank-lines/${id}`)).suggestions, []);
  assert.equal((await teller.post(`/bank-accounts/${account.id}/confirm-sure`)).confirmed, 0);
  assert.equal(await statusOf(teller, 'confirm', { documentIds: [invoice.id] }), 403);
  assert.deepEqual(
    [await statusOf(clerk, 'confirm'), await statusOf(clerk, 'undo'), await statusOf(teller, 'undo')],
    [200, 403, 403],
  );
  assert.doesNotMatch(JSON.stringify((await teller.get(`/bank-lines/${id}`)).explanation), /Harbour|INV/);
});

test('after any confirming, undoing and correcting, the account holds exactly its explained lines', async () => {
  const names = 'confirm confirm confirm confirmSure expense undo undo reverse refund void merge'.split(' ');
  const anyStep = fc.record({ name: fc.constantFrom(...names), target: fc.nat() });
  const done = new Set();
  const property = fc.asyncProperty(fc.array(anyStep, { minLength: 30, maxLength: 40 }), async (steps) => {
    const { owner, account, bill, arrive, balance } = await newFirm();
    const invoices = [];
    for (const [at, amount] of [10_000, 4000, 4000, 25_000].entries())
      invoices.push(await bill(['Harbour Tools', 'Alder Farm'][at % 2], amount));
    const texts = {
      14_000: 'INV-0001 INV-0003',
      4000: 'Alder Farm',
      24_500: 'INV-0004',
      11_000: 'INV-0001',
      1500: 'INV-0002',
    };
    const lines = await arrive([
      ...Object.entries(texts).map(([amount, text]) => ({ amount: Number(amount), text })),
      { amount: -4000, date: '2027-03-25', text: 'Returned Alder Farm' },
      { amount: -900, counterparty: 'Sample Fuel' },
    ]);
    const post = (path, body) => owner.call('POST', path, body);
    for (const { name, target } of steps) {
      const pick = (list) => list[target % list.length] ?? { id: 'none' };
      const payment = async () => pick((await owner.get('/payments')).items).id;
      const calls = {
        confirm: () => post(`/bank-lines/${pick(lines).id}/confirm`),
        confirmSure: () => post(`/bank-accounts/${account.id}/confirm-sure`),
        expense: () => post(`/bank-lines/${pick(lines.filter((it) => it.amount < 0)).id}/confirm`, { kind: 'expense' }),
        undo: () => post(`/bank-lines/${pick(lines).id}/undo`),
        reverse: async () => post(`/payments/${await payment()}/reverse`),
        refund: async () => post(`/payments/${await payment()}/refunds`, { amount: 100, bankAccountId: null }),
        void: () => post(`/documents/${pick(invoices).id}/void`),
        merge: () => post(`/clients/${invoices[0].partyId}/merge`, { duplicateId: invoices[1].partyId }),
      };
      const before = await balance();
      const { status, body } = await calls[name]();
      assert.ok([200, 201, 404, 409].includes(status), `${name}: ${JSON.stringify(body)}`);
      if (status < 300) done.add(name);
      if (status >= 300) assert.equal(await balance(), before);
    }
    // A reversal by hand may leave a fee behind, which is the only money here that has no line.
    const explained = (await linesOf(owner, account)).filter((it) => it.explained);
    const fees = (await owner.get('/expenses?categoryId=fees')).items.filter(({ status }) => status !== 'void');
    const stray = sumOf(fees, 'total') - explained.reduce((sum, { explanation }) => sum + (explanation.fee ?? 0), 0);
    assert.equal((await balance()) + stray, sumOf(explained, 'amount'));
  });
  await fc.assert(property, { seed: 20_270_111, numRuns: Number(process.env.PROPERTY_RUNS ?? 6), endOnFailure: true });
  assert.deepEqual([...done].sort(), [...new Set(names)].sort(), 'every action succeeded at least once');
  assert.deepEqual(await verify(server.app.services.database), []);
});

test('a line of a closed period is set aside or booked today, and either can be undone', async () => {
  const { owner, account, confirm, undo, balance } = await newFirm();
  await importStatement(owner, account, 'Date,Reference,Amount,Balance\n2027-02-20,Fuel,-64.80,-64.80');
  const [fuel] = await linesOf(owner, account);
  await owner.patch('/workspace', { lockDate: '2027-02-28' });
  await owner.refused(409, 'POST', `/bank-lines/${fuel.id}/confirm`, { kind: 'expense' });
  async function standing() {
    const { unexplained, closing } = await owner.get(`/bank-accounts/${account.id}/standing`);
    return [unexplained, closing.waiting, closing.setAside, closing.bookedLater, await balance()];
  }
  assert.equal((await confirm(fuel, { kind: 'setAside' })).setAside, true);
  assert.deepEqual(await standing(), [0, 0, -6480, 0, 0]);
  assert.deepEqual(await verify(server.app.services.database), []);
  assert.equal((await undo(fuel)).setAside, false);
  assert.deepEqual(await standing(), [1, -6480, 0, 0, 0]);
  assert.equal((await confirm(fuel, { kind: 'expense', asOfToday: true })).bookedOn, TODAY);
  assert.deepEqual(await standing(), [0, 0, 0, -6480, -6480]);
  await undo(fuel);
  assert.deepEqual(await standing(), [1, -6480, 0, 0, 0]);

  await owner.patch('/workspace', { lockDate: null });
  await confirm(fuel, { kind: 'expense' });
  await owner.patch('/workspace', { lockDate: '2027-02-28' });
  assert.match((await owner.refused(409, 'POST', `/bank-lines/${fuel.id}/undo`)).message, /owner can reopen/);
});

test('suggestions that were kept through any writes are those that matching anew gives', async () => {
  const NAMES = ['Harbour Marine', 'Alder Joinery', 'Quill Press'];
  const step = fc.tuple(fc.constantFrom('confirm', 'confirm', 'undo', 'pay', 'reverse', 'bill', 'draw'), fc.nat(99));
  async function follows(steps) {
    const { owner, account, bill, arrive } = await newFirm();
    const [invoices, payments] = [[], []];
    for (let at = 0; at < 5; at += 1) invoices.push(await bill(NAMES[at % 3], 5000 + 1000 * (at % 2)));
    const lines = await arrive([
      ...invoices.slice(0, 3).map(({ number, total }) => ({ amount: total, text: number })),
      ...NAMES.map((counterparty) => ({ amount: 6000, counterparty })),
      { amount: 2000, text: invoices[3].number, counterparty: 'J Doe', account: 'DE02120300000000202051' },
      { amount: 900, text: 'Thanks', account: 'DE02120300000000202051' },
      { amount: 800, text: 'INV-0006' },
      { amount: -700, text: 'Cash' },
    ]);
    const pick = (list, at) => list[at % list.length];
    const onTheDay = { date: '2027-03-20', bankAccountId: account.id };
    const post = (path, body) => owner.call('POST', path, body);
    const writes = {
      confirm: (at) => post(`/bank-lines/${pick(lines, at).id}/confirm`, {}),
      undo: async (at) => {
        const explained = await linesOf(owner, account, '&explained=true');
        if (explained.length) await post(`/bank-lines/${pick(explained, at).id}/undo`);
      },
      pay: async (at) => {
        const invoice = await reread(owner, pick(invoices, at));
        if (invoice.balance) payments.push(await pay(owner, invoice, invoice.balance, onTheDay));
      },
      reverse: (at) => payments.length && post(`/payments/${pick(payments, at).id}/reverse`),
      bill: async (at) => invoices.push(await bill(pick(NAMES, at), 6000)),
      draw: () => owner.post('/other-money', { ...onTheDay, kind: 'drawings', amount: 700 }),
    };
    let kept;
    for (const [name, at] of steps) {
      await writes[name](at);
      kept = await linesOf(owner, account);
    }
    forgetRun(account.id);
    assert.deepEqual(kept, await linesOf(owner, account));
  }
  await fc.assert(fc.asyncProperty(fc.array(step, { minLength: 3, maxLength: 9 }), follows), {
    seed: 7,
    numRuns: 6,
    endOnFailure: true,
  });
});

test('a name is found among many that share its words, and one that fits them all names nobody', async () => {
  const { owner, arrive } = await newFirm();
  const rows = Array.from({ length: 60 }, (_, at) => `A-${at},Northern Trading ${100 + at},2027-03-01,50.00`);
  await importFile(owner, 'invoices', ['Number,Client,Date,Balance', ...rows]);
  const lines = await arrive(
    ['Northern Trading 142', 'Northern Trading'].map((counterparty) => ({ amount: 5000, counterparty })),
  );
  assert.deepEqual(offers(lines[0]), ['sure invoices A-42']);
  assert.ok(lines[1].suggestions.every(({ sure, reasons }) => !sure && !reasons.includes('name')));
});

test('the bank’s words for a deposit are not remembered as a client’s name', async () => {
  const firm = await newFirm();
  const first = await firm.bill('Maple Court', 85_000);
  const [deposit] = await firm.arrive([{ amount: 85_000, counterparty: 'MOBILE DEPOSIT' }]);
  await firm.confirm(deposit, { kind: 'invoices', partyId: first.partyId, documentIds: [first.id] });
  await Promise.all([firm.bill('Maple Court', 9500), firm.bill('Dale Fenn', 9500)]);
  const [next] = await firm.arrive([{ date: '2027-03-25', amount: 9500, counterparty: 'MOBILE DEPOSIT' }]);
  assert.deepEqual(
    (await firm.show(next)).suggestions.filter(({ sure }) => sure),
    [],
  );
});

test('a line is found by the words of its text and its payer, with or without accents', async () => {
  const { owner, account, arrive } = await newFirm();
  await arrive(
    ['Müller Dächer', 'Miller Roofs'].map((counterparty) => ({ amount: 100, counterparty, text: 'RE-4711' })),
  );
  const found = async (q) =>
    (await linesOf(owner, account, `&q=${encodeURIComponent(q)}`)).map((it) => it.counterparty);
  assert.deepEqual([await found('4711 MULLER'), await found('4712')], [['Müller Dächer'], []]);
});

test('a suggestion is not booked on a balance that has changed unseen', async () => {
  const { owner, bill, arrive, show } = await newFirm();
  const invoice = await bill('Harbour Marine', 5000);
  const [paying] = await arrive([{ amount: 5000, text: invoice.number }]);
  const setBalance = (baseBalance) =>
    server.app.services.database.transaction(owner.workspace.id, (db) =>
      db.updateTable('documents').set({ baseBalance }).where('id', '=', invoice.id).execute(),
    );
  await setBalance(3000);
  const { body } = await owner.call('POST', `/bank-lines/${paying.id}/confirm`, {});
  assert.equal(body.error.code, 'changedSince');
  assert.deepEqual(offers(await show(paying)), [`maybe invoices ${invoice.number}`]);
  await setBalance(5000);
});
