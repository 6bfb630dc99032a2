import { addDays } from '#domain/dates.js';
import { fileForm } from '../../server/test/support/caller.js';
import { addClient, addIssued, line, pay } from '../../server/test/support/records.js';

export async function spending({ owner, bank, savings, client, today }) {
  const category = await owner.post('/expense-categories', { name: 'Seeds' });
  await owner.patch(`/expense-categories/${category.id}`, { name: 'Bulbs' });
  await owner.remove(`/expense-categories/${(await owner.post('/expense-categories', { name: 'Spare' })).id}`);
  const { url: attachmentUrl } = await owner.post('/uploads', fileForm('Receipt', 'receipt.txt'));
  const expense = { total: 1190, taxRate: 19, date: today, description: 'Fuel', bankAccountId: bank.id };
  const kept = await owner.post('/expenses', { ...expense, attachmentUrl });
  await owner.patch(`/documents/${kept.id}/filing`, { categoryId: category.id, clientId: client.id });
  await owner.post(`/expenses/${(await owner.post('/expenses', { ...expense, total: 500 })).id}/void`);

  const drawings = { kind: 'drawings', amount: 3000, date: today, bankAccountId: bank.id };
  const transfer = { fromAccountId: bank.id, toAccountId: savings.id, amount: 700, date: today };
  for (const [path, body] of Object.entries({ '/other-money': drawings, '/bank-transfers': transfer })) {
    await owner.post(path, body);
    await owner.remove(`${path}/${(await owner.post(path, { ...body, amount: 11 })).id}`);
  }
}

export async function anotherCurrency({ owner, bank }) {
  const { id: partyId } = await addClient(owner, { name: 'Lakeshore', currency: 'USD', country: 'US' });
  const invoice = await addIssued(owner, [line(1, 100_000)], { partyId, exchangeRate: 0.9 });
  const payment = await pay(owner, invoice, 60_000, { baseAmount: 53_000 });
  await owner.patch(`/payments/${payment.id}`, { bankAccountId: bank.id });
  const refund = await owner.post(`/payments/${payment.id}/refunds`, { amount: 10_000, baseAmount: 9100 });
  await owner.post(`/refunds/${refund.id}/reverse`);
  await owner.post(`/payments/${payment.id}/refunds`, { amount: 5000 });
  const byBank = { method: 'bank', bankAccountId: bank.id, currency: 'USD' };
  await owner.post('/receipts', { ...byBank, partyId, amount: 50_000, baseAmount: 46_000, keepRest: true });
  await owner.post(`/clients/${partyId}/credit/refunds`, { ...byBank, amount: 2000 });
}

export async function corrections({ owner, client, today, sell }) {
  const invoice = await sell(30_000);
  const path = `/documents/${invoice.id}`;
  await owner.patch(path, { dueDate: addDays(today, 20), version: invoice.version });
  const credit = await owner.post(`${path}/return`, { lines: [{ lineId: invoice.lines[0].id, amount: 10_000 }] });
  await owner.post(`/documents/${credit.id}/send`);
  const instalments = [10, 40].map((days) => ({ dueDate: addDays(today, days), amount: 11_900 }));
  await owner.put(`${path}/instalments`, { instalments });
  await owner.post(`/payments/${(await pay(owner, invoice, 900)).id}/reverse`);
  await owner.post(`${path}/write-off`, { reason: 'Disputed' });
  await owner.post(`${path}/undo-write-off`);

  const copy = await owner.post(`/documents/${(await sell(4000)).id}/correct`);
  await owner.post(`/documents/${copy.id}/send`);
  await addIssued(owner, [line(1, 800, 19)], { type: 'salesReturn', partyId: client.id });
  await owner.post('/receipts', { partyId: client.id, amount: 500, method: 'cash', inAdvance: true });
  await owner.post(`/documents/${copy.id}/apply-credit`, { amount: 300 });
}

export async function closingThePeriod({ owner, today }) {
  const { version } = await owner.get('/workspace');
  await owner.patch('/workspace', { lockDate: addDays(today, -40), version });
}
