import assert from 'node:assert/strict';
import { addDays } from '#domain/dates.js';
import { DOCUMENT_TYPES, isInvoice, isIssued, isUnpaid, sideOf } from '#domain/documents.js';
import { sumOf } from '#domain/money.js';

const AGEING = { sales: 'receivables', purchases: 'payables' };
const report = ({ owner }, path) => owner.get(`/reports/${path}`);
const signOf = (side) => (side === 'sales' ? 1 : -1);

// Ageing, the client's record and their statement tell of one debt, today and on an earlier day.
async function assertOwed(firm, documents, side) {
  const earlier = addDays(firm.today, -firm.anyOf([1, 5, 20]));
  const [now, then] = [await report(firm, AGEING[side]), await report(firm, `${AGEING[side]}?asOf=${earlier}`)];
  const invoices = documents.filter((it) => isInvoice(it) && sideOf(it) === side);
  assert.equal(now.total, sumOf(invoices, 'baseBalance'));
  for (const { id } of firm.parties) {
    const statement = (query) => report(firm, `statement?partyId=${id}&side=${side}&limit=2000&${query}`);
    const { credits } = await firm.owner.get(`/clients/${id}/credit?side=${side}`);
    const { currencies, closing } = await statement(`to=${earlier}&currency=EUR`);
    for (const currency of currencies) {
      const own = invoices.filter((it) => it.partyId === id && it.currency === currency);
      const owed = sumOf(own, 'balance') - (credits.find((it) => it.currency === currency)?.amount ?? 0);
      assert.equal(sumOf((await statement(`currency=${currency}`)).rows, 'amount'), owed, 'statement');
    }
    const aged = then.rows.find(({ partyId }) => partyId === id)?.net ?? 0;
    if (!currencies.includes('USD')) assert.equal(aged, closing, `${side} of ${id} on ${earlier}`);
  }
  return now;
}

async function assertBank(firm) {
  const accounts = await firm.all('/bank-accounts');
  for (const { id, balance } of accounts)
    assert.equal(sumOf(await firm.all(`/bank-accounts/${id}/movements`), 'amount'), balance, 'movements');
  return sumOf(accounts, 'balance');
}

async function assertProfit(firm, basis) {
  const [profit, tax] = [
    await report(firm, `profit-and-loss?basis=${basis}`),
    await report(firm, `tax?basis=${basis}`),
  ];
  assert.deepEqual([profit.revenue, profit.expenses], [tax.sales, tax.purchases + tax.expensedTax], basis);
  return { profit, tax };
}

// Whatever was billed is in the bank, still owed, written off, charged back for good, or an exchange difference.
export async function assertBooks(firm) {
  const documents = (await firm.stored('documents')).filter((it) => isIssued(it) && it.type !== 'proposal');
  const [sales, purchases] = [
    await assertOwed(firm, documents, 'sales'),
    await assertOwed(firm, documents, 'purchases'),
  ];
  const [bank, { profit, tax }] = [await assertBank(firm), await assertProfit(firm, 'invoice')];
  await assertProfit(firm, 'cash');
  const billedBy = (some) =>
    some.reduce((sum, it) => sum + signOf(sideOf(it)) * DOCUMENT_TYPES[it.type].sign * it.baseTotal, 0);
  assert.equal(profit.revenue - profit.expenses + tax.due, billedBy(documents.filter((it) => !it.imported)), 'billed');
  const entries = await firm.stored('ledgerEntries');
  const writeOffs = entries.filter(({ kind }) => kind === 'writeOff');
  const lost =
    writeOffs.reduce((sum, it) => sum + signOf(it.side) * it.baseSettled, 0) - sumOf(entries, 'baseUnrecovered');
  assert.equal(bank + sales.net - purchases.net + lost, billedBy(documents) + profit.exchangeGain, 'the whole');

  for (const name of ['revenue', 'sales-by-client', 'sales-by-item'])
    assert.equal((await report(firm, name)).total, profit.revenue, name);
  const euSales = tax.rows.find(({ category }) => category === 'intraEu')?.sales ?? 0;
  assert.equal((await report(firm, 'eu-sales')).total, euSales, 'EU sales');
  assert.equal((await firm.owner.get('/dashboard')).unpaidTotal, sales.total, 'Home');

  const ahead = await report(firm, 'cash-ahead');
  const comingOf = ({ rows }) => rows.reduce((sum, { net }) => sum + Math.max(0, net), 0);
  assert.deepEqual([ahead.opening, ahead.moneyOut], [bank, comingOf(purchases)], 'cash ahead');
  assert.ok(ahead.moneyIn + ahead.doubtful <= comingOf(sales), 'no more is expected than is owed');
}

export async function figuresUpTo(firm, day) {
  const paths = ['tax', 'profit-and-loss'].flatMap((it) => [`${it}?to=${day}`, `${it}?to=${day}&basis=cash`]);
  const figures = {};
  for (const path of [...paths, `collected?to=${day}`]) figures[path] = await report(firm, path);
  for (const name of Object.values(AGEING)) {
    const { total, credit } = await report(firm, `${name}?asOf=${day}`);
    figures[name] = { total, credit };
  }
  for (const { id, name } of firm.accounts) {
    const movements = (await firm.all(`/bank-accounts/${id}/movements`)).filter(({ date }) => date <= day);
    figures[name] = sumOf(movements, 'amount');
  }
  return figures;
}

// Once all is paid, it makes no difference when each sale and cost counts.
export async function assertBasesMeet(firm) {
  for (const { id } of (await firm.stored('documents')).filter((it) => it.writtenOff))
    await firm.owner.post(`/documents/${id}/undo-write-off`, { asOfToday: true });
  for (const { id, balance } of (await firm.stored('documents')).filter(isUnpaid))
    await firm.owner.post(`/documents/${id}/payments`, {
      amount: balance,
      method: 'cash',
      bankAccountId: firm.accounts[1].id,
    });
  assert.deepEqual((await report(firm, 'tax?basis=cash')).rows, (await report(firm, 'tax')).rows);
}
