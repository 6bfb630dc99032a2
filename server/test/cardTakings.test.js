import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addClient, addIssued, line, pay } from './support/records.js';
import { startServer } from './support/server.js';
import { importStatement, linesOf, statementOf } from './support/statements.js';

const server = await startServer({ now: '2027-03-31T12:00:00Z' });

// Card sales of 253.88 and 49.98 on the 5th. On the 12th one of 44.95, a refund of 12.00 and a purchase by card.
async function newShop() {
  const owner = await server.newOwner({ currency: 'GBP' });
  const account = await owner.post('/bank-accounts', { name: 'Current' });
  const { id: partyId } = await addClient(owner, { name: 'Till', kind: 'both' });
  const byCard = (day) => ({ method: 'card', date: `2027-03-${day}`, bankAccountId: account.id });
  async function settle(amount, day, type = 'salesInvoice') {
    const document = await addIssued(owner, [line(1, amount, 0)], { type, partyId, issueDate: '2027-03-01' });
    await pay(owner, document, amount, byCard(day));
    return (await owner.get(`/documents/${document.id}/payments`)).items[0];
  }
  await settle(25_388, '05');
  const returned = await settle(4998, '05');
  await settle(4495, '12');
  await owner.post(`/payments/${returned.id}/refunds`, { amount: 1200, ...byCard('12') });
  await settle(100, '12', 'purchaseInvoice');
  return {
    owner,
    async arrive(...lines) {
      await importStatement(owner, account, statementOf(lines));
      return (await linesOf(owner, account)).toSorted((a, b) => b.amount - a.amount);
    },
    books: async () => [
      (await owner.get(`/bank-accounts/${account.id}`)).balance,
      (await owner.get('/reports/expenses?from=2027-03-01&to=2027-03-31')).total,
    ],
  };
}

test('a card terminal’s payouts find their days’ takings less refunds, and book the fees', async () => {
  const { owner, arrive, books } = await newShop();
  const before = await books();
  const lines = await arrive(
    { date: '2027-03-08', amount: 29_872, text: 'SUMUP PAYMENTS LTD MCX PID43871' },
    { date: '2027-03-15', amount: 3219, text: 'SUMUP PAYMENTS LTD MCX PID44120' },
  );
  const found = lines.map(({ suggestions: [it] }) => [it.kind, it.provider, it.sure, it.movementIds.length, it.fee]);
  assert.deepEqual(found, [
    ['payout', 'card', true, 2, 514],
    ['payout', 'card', true, 2, 76],
  ]);
  for (const { id } of lines) await owner.post(`/bank-lines/${id}/confirm`);
  assert.deepEqual(await books(), [29_872 + 3219 - 100, 514 + 76 + 100]);
  for (const { id } of lines) await owner.post(`/bank-lines/${id}/undo`);
  assert.deepEqual(await books(), before);
});

test('takings from a firm that we do not know are ticked by hand, and a purchase by card is none of them', async () => {
  const { owner, arrive, books } = await newShop();
  const [{ id, suggestions }] = await arrive({ date: '2027-03-08', amount: 29_872, text: 'MARKET SQUARE MERCHANTS' });
  assert.deepEqual(suggestions, []);
  const { movements } = await owner.get(`/bank-lines/${id}/recorded`);
  const payoutOf = (...amounts) => ({
    kind: 'payout',
    movementIds: movements.filter(({ amount }) => amounts.includes(amount)).map((it) => it.id),
  });
  await owner.refused(409, 'POST', `/bank-lines/${id}/confirm`, payoutOf(25_388, 4998, -100));
  await owner.post(`/bank-lines/${id}/confirm`, payoutOf(25_388, 4998));
  assert.equal((await books())[1], 514 + 100);
});
