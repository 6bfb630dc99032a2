import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { verify } from '#server/verify/verify.js';
import { newPortalUser } from './support/caller.js';
import { filesOfZip, rowsOfCsv } from './support/files.js';
import { startMailServer } from './support/mailServer.js';
import { linkFor, paymentsOf, startPayingServer } from './support/payments.js';
import { NO_PDF_READER, textOf } from './support/pdf.js';
import { act, addAccepted, linkTo, visit, wordsOf } from './support/proposals.js';
import { addClient, addDraft, addIssued, creditNote, line, pay, reread, send } from './support/records.js';
import { importFile } from './support/imports.js';
import { importStatement, linesOf, statementOf } from './support/statements.js';

const inbox = await startMailServer();
after(inbox.close);
const { server, stripe, paypal, newMerchant } = await startPayingServer({ env: { SMTP_URL: inbox.url } });

const ALWAYS = 'from=2000-01-01&to=2999-12-31';
const dollars = (exchangeRate, details) => ({ currency: 'USD', exchangeRate, ...details });
const YEN = { currency: 'JPY', exchangeRate: 0.006 };

async function firm(clientDetails, currency = 'EUR') {
  const owner = await newMerchant({ currency });
  const client = await addClient(owner, clientDetails);
  return {
    owner,
    client,
    bill: (total, terms, taxRate) => addIssued(owner, [line(1, total, taxRate)], { partyId: client.id, ...terms }),
    report: (name, query = '') => owner.get(`/reports/${name}?${ALWAYS}${query}`),
    card: () => owner.get(`/clients/${client.id}`),
  };
}

async function refusedFields(owner, method, path, body) {
  const { status, body: answer } = await owner.call(method, path, body);
  return [status, ...Object.keys(answer.error?.fields ?? {})];
}

describe('figures in the workspace’s currency', () => {
  test('a rate is what one unit of the document’s currency is worth', async () => {
    const { bill, report, card } = await firm();
    const invoice = await bill(100_000, dollars(0.92));
    assert.deepEqual([invoice.currency, invoice.total, invoice.baseTotal], ['USD', 100_000, 92_000]);
    assert.equal((await report('revenue')).total, 92_000);
    const { revenue, balance, balances } = await card();
    assert.deepEqual(
      [revenue, balance, balances],
      [92_000, 92_000, [{ currency: 'USD', balance: 100_000, credit: 0 }]],
    );
  });

  test('the bank rises by what reached it, and the rest is an exchange loss', async () => {
    const { owner, bill, report } = await firm();
    const { id: bankAccountId } = await owner.post('/bank-accounts', { name: 'Current' });
    const invoice = await bill(1_025_000, dollars(0.86));
    const payment = await pay(owner, invoice, 1_025_000, { baseAmount: 875_000, bankAccountId });
    const state = async () => [
      (await reread(owner, invoice)).status,
      (await owner.get(`/bank-accounts/${bankAccountId}`)).balance,
      (await report('collected')).total,
      (await report('profit')).exchangeGain,
    ];
    assert.deepEqual([payment.exchangeGain, ...(await state())], [-6500, 'paid', 875_000, 875_000, -6500]);
    for (const basis of ['invoice', 'cash']) assert.equal((await report('profit', `&basis=${basis}`)).profit, 875_000);
    await owner.post(`/payments/${payment.id}/reverse`);
    assert.deepEqual(await state(), ['sent', 0, 0, 0]);
  });

  test('paying a bill for less than it was worth is a gain', async () => {
    const { owner, bill, report } = await firm({ kind: 'supplier' });
    const purchase = await bill(10_000, dollars(0.9, { type: 'purchaseInvoice' }));
    assert.equal((await pay(owner, purchase, 10_000, { baseAmount: 8800 })).exchangeGain, 200);
    const { expenses, profit } = await report('profit');
    assert.deepEqual([expenses, profit], [9000, -8800]);
  });

  test('the last payment releases what is left', async () => {
    const { owner, bill, card, report } = await firm();
    const [invoice, released] = [await bill(10_000, dollars(0.915)), []];
    for (const amount of [3300, 3300, 3400]) released.push((await pay(owner, invoice, amount)).baseAmount);
    assert.deepEqual(released, [3020, 3020, 3110]);
    const { balance, baseBalance } = await reread(owner, invoice);
    assert.deepEqual(
      [balance, baseBalance, (await card()).balance, (await report('profit')).exchangeGain],
      [0, 0, 0, 0],
    );
  });

  test('a credit note takes its invoice’s rate', async () => {
    const { owner, bill, report } = await firm();
    const invoice = await bill(100_000, dollars(0.9));
    await bill(100, dollars(0.95));
    const draft = await act(owner, invoice, 'return');
    assert.deepEqual(await refusedFields(owner, 'PATCH', `/documents/${draft.id}`, { exchangeRate: 0.95 }), [
      400,
      'exchangeRate',
    ]);
    assert.equal((await send(owner, draft)).baseTotal, 90_000);
    assert.equal((await report('revenue')).total, 95);
  });

  test('no sum mixes currencies', async () => {
    const { owner, client, bill, report } = await firm();
    const late = { issueDate: '2020-01-01', dueDate: '2020-01-31' };
    for (const terms of [{}, dollars(0.9), YEN]) {
      await bill(10_000, { ...terms, ...late }, 0);
      await addDraft(owner, [line(1, 10_000)], { ...terms, type: 'proposal', partyId: client.id });
    }
    const sums = [
      (await owner.get('/dashboard')).unpaidTotal,
      (await owner.get(`/clients/${client.id}`)).overdue,
      (await owner.get(`/clients/${client.id}/reminders`)).amount,
      (await owner.get('/reports/receivables')).total,
      (await report('sales-by-client')).total,
      (await report('sales-by-item')).total,
      (await owner.get('/reports/sales-by-item?from=2020-01-01&to=2020-01-02')).total,
      (await report('tax')).sales,
      (await owner.get('/pipeline')).stages.find(({ stage }) => stage === 'draft').value,
      (await owner.post('/assistant', { question: 'unpaid total' })).result.amount,
    ];
    assert.deepEqual(
      sums,
      sums.map(() => 25_000),
    );
  });

  test('currencies with no decimals and with three work on either side', async () => {
    const inYen = await (await firm({}, 'JPY')).bill(1500, { currency: 'KWD', exchangeRate: 490.5 });
    const inDinars = await (await firm({}, 'KWD')).bill(1500, { currency: 'JPY', exchangeRate: 0.002039 });
    assert.deepEqual([inYen.baseTotal, inDinars.baseTotal], [736, 3059]);
  });

  test('instalments age in the workspace’s currency', async () => {
    const { owner, bill, card } = await firm();
    const invoice = await bill(10_000, dollars(0.9, { issueDate: '2020-01-01', dueDate: '2020-01-31' }));
    const instalments = [
      { dueDate: '2020-01-31', amount: 4000 },
      { dueDate: '2999-01-31', amount: 6000 },
    ];
    await owner.put(`/documents/${invoice.id}/instalments`, { instalments });
    const { current, over90 } = await owner.get('/reports/receivables');
    assert.deepEqual([current, over90, (await card()).overdue], [5400, 3600, 3600]);
  });
});

describe('the rate', () => {
  test('one that is missing or impossible is refused by name', async () => {
    const { owner, client } = await firm({ currency: 'USD' });
    const save = (terms) =>
      refusedFields(owner, 'POST', '/documents', {
        type: 'salesInvoice',
        partyId: client.id,
        lines: [line(1, 9e9)],
        ...terms,
      });
    for (const exchangeRate of [undefined, null, 0, -1, '0.9', 0.12345678901, 1e12, 9e6]) {
      assert.deepEqual(await save({ exchangeRate }), [400, 'exchangeRate'], String(exchangeRate));
    }
    assert.deepEqual(await save({ currency: 'EUR', exchangeRate: 0.9 }), [400, 'exchangeRate']);
    assert.deepEqual(await save({ currency: 'usd', exchangeRate: 0.9 }), [400, 'currency']);
    assert.deepEqual((await owner.get('/workspace')).exchangeRates, {});
  });

  test('a draft follows its rate, and issuing fixes it', async () => {
    const { owner, client } = await firm({ currency: 'USD' });
    const draft = await addDraft(owner, [line(1, 10_000)], { partyId: client.id, exchangeRate: 0.9 });
    const path = `/documents/${draft.id}`;
    assert.deepEqual([draft.currency, (await owner.patch(path, { exchangeRate: 0.8 })).baseTotal], ['USD', 8000]);
    assert.deepEqual(await refusedFields(owner, 'PATCH', path, { currency: 'GBP' }), [400, 'exchangeRate']);
    await send(owner, draft);
    assert.equal((await owner.call('PATCH', path, { exchangeRate: 0.7 })).status, 409);
    assert.deepEqual((await owner.get('/workspace')).exchangeRates, { USD: 0.8 });
  });

  test('a copy, a deposit and a recurring invoice take the latest, and a correction keeps its own', async () => {
    const { owner, client, bill } = await firm({ currency: 'USD' });
    const invoice = await bill(10_000, dollars(0.9));
    const proposal = await addAccepted(owner, [line(1, 10_000)], dollars(0.9, { partyId: client.id }));
    const schedule = {
      partyId: client.id,
      lines: [line(1, 10_000)],
      frequency: 'monthly',
      nextDate: invoice.issueDate,
    };
    await bill(100, dollars(0.8));
    const { id } = await owner.post('/recurring-invoices', schedule);
    await server.runJob('billRecurring');
    const made = [
      await act(owner, invoice, 'duplicate'),
      await send(owner, await act(owner, proposal, 'deposit', { percent: 30 })),
      await act(owner, proposal, 'convert'),
      (await owner.get(`/documents?recurringId=${id}`)).items[0],
      await act(owner, invoice, 'correct'),
    ];
    assert.deepEqual(
      made.map(({ currency, baseTotal }) => `${currency} ${baseTotal}`),
      ['USD 8000', 'USD 2400', 'USD 5600', 'USD 8000', 'USD 9000'],
    );
  });
});

describe('credit', () => {
  test('is held in its currency, through a merge too, and applies only to that', async () => {
    const { owner, client, bill, card, report } = await firm();
    const twin = await addClient(owner, { name: 'Harbour US', currency: 'USD' });
    const advance = { partyId: twin.id, amount: 10_000, method: 'bank', keepRest: true };
    assert.deepEqual(await refusedFields(owner, 'POST', '/receipts', advance), [400, 'baseAmount']);
    await owner.post('/receipts', { ...advance, baseAmount: 9500 });
    await owner.post(`/clients/${client.id}/merge`, { duplicateId: twin.id });
    assert.equal((await card()).credit, 9500);
    assert.equal((await owner.call('POST', `/documents/${(await bill(500)).id}/apply-credit`)).status, 409);

    assert.equal((await act(owner, await bill(6000, dollars(0.9)), 'apply-credit')).status, 'paid');
    assert.equal((await report('profit')).exchangeGain, 300);
    const refund = await owner.post(`/clients/${client.id}/credit/refunds`, { method: 'bank', baseAmount: 3900 });
    assert.deepEqual([refund.currency, refund.amount, (await card()).credit], ['USD', 4000, 0]);
    assert.equal((await report('profit')).exchangeGain, 200);
  });

  test('one receipt settles invoices of one currency, and what reached the bank is shared out', async () => {
    const { owner, client, bill } = await firm({ currency: 'USD' });
    const invoices = [
      await bill(1000, dollars(0.9)),
      await bill(700, { currency: 'EUR' }),
      await bill(2000, dollars(0.8)),
    ];
    const receipt = { partyId: client.id, amount: 3000, baseAmount: 2501, method: 'bank' };
    const documentIds = invoices.map(({ id }) => id);
    assert.deepEqual(await refusedFields(owner, 'POST', '/receipts', { ...receipt, documentIds }), [
      400,
      'documentIds',
    ]);
    const { payments } = await owner.post('/receipts', receipt);
    assert.deepEqual(
      payments.map(({ baseAmount }) => baseAmount),
      [834, 1667],
    );
    const ownCurrency = { amount: 700, baseAmount: 600, method: 'bank' };
    assert.deepEqual(await refusedFields(owner, 'POST', `/documents/${invoices[1].id}/payments`, ownCurrency), [
      400,
      'baseAmount',
    ]);
  });
});

describe('what a client sees', () => {
  for (const provider of [stripe, paypal]) {
    test(`${provider.name} is asked for the invoice’s currency, and money goes back in it`, async () => {
      const { owner, bill, report } = await firm();
      const invoice = await bill(10_000, YEN);
      const url = await linkFor(owner, invoice, provider.name);
      assert.match(JSON.stringify(provider.requests.at(-1)), /jpy/i);
      provider.pay(url);
      await provider.deliverAll(owner);
      const [payment] = await paymentsOf(owner, invoice);
      assert.deepEqual([payment.currency, payment.amount, payment.baseAmount], ['JPY', 10_000, 6000]);
      await owner.post(`/payments/${payment.id}/refunds`, { amount: 2500 });
      await provider.deliverAll(owner);
      assert.deepEqual([(await reread(owner, invoice)).balance, (await report('collected')).total], [2500, 4500]);
      provider.chargeBack(url);
      await provider.deliverAll(owner);
      assert.equal((await reread(owner, invoice)).baseBalance, 6000);
    });
  }

  test('the page, the reminder, the portal and the statement are in the documents’ currencies', async () => {
    const { owner, client, bill } = await firm({ currency: 'USD', email: 'us@client.example' });
    const invoice = await bill(10_000, dollars(0.9), 20);
    await bill(5000, YEN);
    const page = wordsOf(await visit(await linkTo(owner, invoice)));
    for (const words of ['$120.00', 'in EUR €18.00', '0.9 EUR']) assert.ok(page.includes(words), words);

    await owner.post(`/clients/${client.id}/reminders`);
    await server.runJob('outbox');
    assert.match(inbox.to(client.email).at(-1).subject, /^\$120\.00 \+ ¥5,000 /);

    const user = await newPortalUser(owner, client);
    const owed = (await user.get('/portal/account')).balances.map(({ currency, balance }) => [currency, balance]);
    assert.deepEqual(owed, [
      ['USD', 12_000],
      ['JPY', 5000],
    ]);
    const { closing, currencies } = await user.get('/portal/statement?currency=JPY');
    assert.deepEqual([closing, currencies], [5000, ['USD', 'JPY']]);
    const rows = rowsOfCsv((await owner.call('GET', `/reports/statement.csv?partyId=${client.id}`)).body);
    assert.deepEqual(
      rows.map((row) => `${row.Balance} ${row.Currency}`),
      ['120.00 USD', '120.00 USD', '5000 JPY', '5000 JPY'],
    );
  });

  test('a write-off that is undone as of today gives back its last cent', async () => {
    const { owner, bill, report } = await firm();
    const invoice = await bill(10_000, dollars(0.915));
    for (const amount of [3300, 3300]) await pay(owner, invoice, amount);
    await act(owner, invoice, 'write-off', { reason: 'Lost' });
    const { baseBalance } = await act(owner, invoice, 'undo-write-off', { asOfToday: true });
    assert.deepEqual([baseBalance, (await report('profit-and-loss')).writeOffs], [3110, 0]);
  });

  test('a payment and its refund stay on the statement after their invoice is voided', async () => {
    const { owner, client, bill } = await firm();
    const invoice = await bill(10_000, dollars(0.9));
    await owner.post(`/payments/${(await pay(owner, invoice, 10_000)).id}/refunds`);
    await act(owner, invoice, 'void');
    const { currency, rows } = await owner.get(`/reports/statement?partyId=${client.id}`);
    assert.deepEqual([currency, rows.map(({ amount }) => amount)], ['USD', [-10_000, 10_000]]);
  });

  test(
    'a Quebec firm’s English invoice says which dollar, and names its taxes in English',
    { skip: NO_PDF_READER },
    async () => {
      const owner = await server.newOwner({ country: 'CA', region: 'QC', currency: 'CAD', defaultLanguage: 'fr' });
      await owner.patch('/workspace', { vatId: '123456789 RT0001' });
      const client = await addClient(owner, { country: 'US', language: 'en', email: 'ap@vermont.example' });
      const lines = [{ description: 'Catalogue', qty: 1, unitPrice: 100_000 }];
      const { id } = await addIssued(owner, lines, { partyId: client.id, ...dollars(1.36) });
      const text = textOf((await owner.call('GET', `/documents/${id}/pdf`)).body).replace(/\s+/g, ' ');
      for (const words of ['USD 1,149.75', 'GST/HST no. 123456789', 'QST 9.975% on'])
        assert.ok(text.includes(words), words);
      for (const path of [`/documents/${id}/email-draft`, `/reports/statement/email-draft?partyId=${client.id}`])
        assert.match((await owner.get(path)).body, /USD\s1,149\.75/);
      const statement = await owner.call('GET', `/reports/statement.pdf?partyId=${client.id}`);
      assert.doesNotMatch(textOf(statement.body), /\$/);
    },
  );

  test('the PDF gives the tax in the workspace’s currency too', { skip: NO_PDF_READER }, async () => {
    const { owner, bill } = await firm();
    const { id } = await bill(10_000, dollars(0.9125), 19);
    const text = textOf((await owner.call('GET', `/documents/${id}/pdf`)).body).replace(/\s+/g, ' ');
    for (const words of ['$119.00', '19% in EUR: €17.34', '1 USD = 0.9125 EUR']) assert.ok(text.includes(words), words);
  });
});

describe('bank lines', () => {
  async function arrives({ owner }, account, details) {
    await importStatement(owner, account, statementOf([details]));
    return (await linesOf(owner, account)).find(({ amount }) => amount === details.amount);
  }
  const balanceOf = async ({ owner }, { id }) => (await owner.get(`/bank-accounts/${id}`)).balance;

  test('a line that is about worth an instalment settles it, and leaves nothing of it to be chased', async () => {
    const books = await firm();
    const { owner, bill, report } = books;
    const [account, invoice] = [await owner.post('/bank-accounts', { name: 'Current' }), await bill(200_000, YEN)];
    const instalments = [invoice.issueDate, '2999-01-01'].map((dueDate) => ({ dueDate, amount: 100_000 }));
    await owner.put(`/documents/${invoice.id}/instalments`, { instalments });
    const found = await arrives(books, account, { date: invoice.issueDate, amount: 59_400, text: invoice.number });
    await owner.post(`/bank-lines/${found.id}/confirm`);
    const { balance, dueDate } = await reread(owner, invoice);
    assert.deepEqual([balance, dueDate, (await report('profit')).exchangeGain], [100_000, '2999-01-01', -600]);
  });

  test('a line that quotes an invoice settles it, and the difference is booked', async () => {
    const books = await firm();
    const { owner, bill, report } = books;
    const account = await owner.post('/bank-accounts', { name: 'Current' });
    const [whole, part] = [await bill(1_025_000, dollars(0.86)), await bill(10_000, YEN)];
    const found = await arrives(books, account, { date: whole.issueDate, amount: 875_000, text: whole.number });
    assert.deepEqual([found.suggestions[0].sure, found.suggestions[0].documentIds], [true, [whole.id]]);
    await owner.post(`/bank-lines/${found.id}/confirm`);
    assert.deepEqual(
      [(await reread(owner, whole)).status, await balanceOf(books, account), (await report('profit')).exchangeGain],
      ['paid', 875_000, -6500],
    );

    const discounted = await bill(100_000, dollars(0.9));
    const short = await arrives(books, account, { date: part.issueDate, amount: 87_300, text: discounted.number });
    assert.deepEqual([short.suggestions[0].sure, short.suggestions[0].documentIds], [false, [discounted.id]]);

    const half = await arrives(books, account, { date: part.issueDate, amount: 3100, text: part.number });
    assert.equal(half.suggestions[0].sure, false);
    await owner.post(`/bank-lines/${half.id}/confirm`, { documentIds: [part.id], settles: 5000 });
    assert.deepEqual([(await reread(owner, part)).balance, (await report('profit')).exchangeGain], [5000, -6400]);
  });

  test('a payout says what the provider’s rate made of a payment, until it is undone', async () => {
    const books = await firm();
    const { owner, bill, report } = books;
    const account = await owner.post('/bank-accounts', { name: 'Current' });
    const invoice = await bill(10_000, dollars(0.9));
    stripe.pay(await linkFor(owner, invoice, 'stripe'));
    await stripe.deliverAll(owner);
    const { id, suggestions } = await arrives(books, account, {
      date: invoice.issueDate,
      amount: 9100,
      counterparty: 'Stripe',
    });
    const { kind, movementIds } = suggestions.find((it) => it.kind === 'payout');
    const state = async () => [await balanceOf(books, account), (await report('profit')).exchangeGain];
    await owner.post(`/bank-lines/${id}/confirm`, { kind, movementIds, fee: 250 });
    assert.deepEqual(await state(), [9100, 350]);
    await owner.post(`/bank-lines/${id}/undo`);
    assert.deepEqual(await state(), [9000, 0]);
  });

  test('a payout whose fee or transfer is removed opens again, and is then booked no second time', async () => {
    const books = await firm();
    const { owner, bill, report } = books;
    const [account, holder] = [
      await owner.post('/bank-accounts', { name: 'Current' }),
      await owner.post('/bank-accounts', { name: 'Stripe' }),
    ];
    const invoice = await bill(10_000, dollars(0.9));
    await pay(owner, invoice, 10_000, { method: 'stripe', bankAccountId: holder.id });
    const { id, suggestions } = await arrives(books, account, {
      date: invoice.issueDate,
      amount: 8600,
      counterparty: 'Stripe',
    });
    const firstOf = async (path) => (await owner.get(path)).items[0].id;
    const removals = [
      async () => {},
      async () => owner.post(`/expenses/${await firstOf('/expenses')}/void`),
      async () => owner.remove(`/bank-transfers/${await firstOf('/bank-transfers')}`),
    ];
    for (const remove of removals) {
      await remove();
      await owner.post(`/bank-lines/${id}/confirm`, { ...suggestions[0], fee: 250 });
      const { expenses, exchangeGain } = await report('profit');
      const balances = [await balanceOf(books, account), await balanceOf(books, holder)];
      assert.deepEqual([...balances, expenses, exchangeGain], [8600, 0, 250, -150]);
    }
  });
});

describe('files', () => {
  test('imports read a currency, and an invoice takes the rate that is typed for it, never the last one', async () => {
    const { owner, bill } = await firm();
    await bill(1000, YEN);
    await importFile(owner, 'clients', ['customer_name,customer_currency', 'Osaka Works,JPY']);
    assert.equal((await owner.get('/pickers/parties?q=osaka')).items[0].currency, 'JPY');
    const rows = [
      'Number,Name,Date,Balance,Currency',
      'A-1,Osaka Works,2020-05-01,5000,JPY',
      'A-2,Osaka Works,2020-05-01,50,USD',
    ];
    const { created, errors, rates } = await importFile(owner, 'invoices', rows);
    assert.deepEqual([created, errors.length, rates.map(({ currency }) => currency)], [0, 2, ['JPY', 'USD']]);
    await assert.rejects(importFile(owner, 'invoices', rows, { rates: 'JPY:0' }), /"rates":"Give each rate/);
    await importFile(owner, 'invoices', rows, { rates: 'JPY:0.008,USD:0.9' });
    assert.equal((await owner.get('/dashboard')).unpaidTotal, 600 + 4000 + 4500);
    assert.deepEqual((await owner.get('/workspace')).exchangeRates, { JPY: 0.006, USD: 0.9 });
  });

  const csvOf = async (owner, path) => rowsOfCsv((await owner.call('GET', path)).body);

  test('the accountant’s ZIP is in the workspace’s currency, and lists exchange differences', async () => {
    const { owner, bill } = await firm();
    await pay(owner, await bill(10_000, YEN), 10_000, { baseAmount: 6100 });
    const files = filesOfZip((await owner.call('GET', `/exports/period.zip?${ALWAYS}&pdfs=false`)).body);
    const cellsOf = (name, ...labels) => labels.map((label) => rowsOfCsv(files[name])[0][label]);
    assert.deepEqual(cellsOf('Sales.csv', 'Total', 'Original currency', 'Original total'), ['60.00', 'JPY', '10000']);
    assert.deepEqual(cellsOf('Exchange gains and losses.csv', 'Exchange gain or loss'), ['1.00']);
  });

  test('a list names each row’s currency, but only for a firm that has used another', async () => {
    const { owner, bill } = await firm();
    await bill(100);
    assert.ok(!('Currency' in (await csvOf(owner, '/documents?format=csv'))[0]));
    await creditNote(owner, await bill(10_000, YEN), 1);
    const [row] = await csvOf(owner, '/documents?format=csv');
    const cells = ['Total', 'Currency', 'Total in your currency'].map((label) => row[label]);
    assert.deepEqual(cells, ['10000', 'JPY', '60.00']);
  });
});

test('every stored figure agrees with its rows', async () => {
  assert.deepEqual(await verify(server.app.services.database), []);
});
