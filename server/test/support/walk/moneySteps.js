import assert from 'node:assert/strict';
import { isIssued, isUnpaid, sideOf } from '#domain/documents.js';
import { fileForm } from '../caller.js';
import { statementOf } from '../statements.js';
import { onDocument } from './documentSteps.js';

const partOf = (firm, amount) => firm.anyOf([amount, Math.ceil(amount * 0.37)]);

// A sum in a record's currency, and what the bank makes of it.
const moved = (firm, { currency }, amount, details) => ({
  ...{ amount, method: 'bank', date: firm.day(), bankAccountId: firm.accounts[0].id, ...details },
  baseAmount: currency === 'EUR' ? null : Math.ceil(amount * firm.anyOf([0.85, 0.93])),
});

const stands = ({ status }) => status === 'succeeded';

const onPayment = (act) => async (firm) => {
  const payment = await firm.any('payments', stands);
  return payment && act(firm, await firm.owner.get(`/payments/${payment.id}`));
};

// Imports a line, and explains it by `plan`, or as is suggested.
async function arrive(firm, line, plan) {
  const text = `${line.text ?? ''} Z${(firm.serial += 1)}Z`;
  const file = fileForm(statementOf([{ date: firm.day(), ...line, text }]), 'statement.csv');
  await firm.post(`/bank-accounts/${firm.accounts[0].id}/statements`, file);
  const { id } = await firm.any('bankLines', (it) => it.text === text.trim());
  firm.plans = { ...firm.plans, [id]: plan };
  return confirm(firm, id);
}

const confirm = (firm, id) =>
  firm.post(`/bank-lines/${id}/confirm`, { ...firm.plans[id], asOfToday: firm.roll(2) === 0 });

const signOf = (record) => ((record.side ?? sideOf(record)) === 'sales' ? 1 : -1);

// Something happens at Stripe to one of the latest checkouts, and we hear of it.
const atStripe = (act) => async (firm) => {
  const url = firm.anyOf(firm.checkouts.slice(-2));
  const hasHappened = url && act(firm.stripe, url);
  firm.log.push(`${act} → ${Boolean(hasHappened)}`);
  await firm.stripe.deliverAll(firm.owner);
  return hasHappened;
};

export const MONEY_STEPS = {
  payOnline: onDocument(
    (it) => it.type === 'salesInvoice' && isUnpaid(it),
    async (firm, _, act) => {
      const link = await act('payment-link', { provider: 'stripe' });
      return link && firm.checkouts.push(link.url) && atStripe((stripe) => stripe.pay(link.url))(firm);
    },
  ),
  refundOnline: atStripe((stripe, url) => stripe.refund(url, 300)),
  chargeBack: atStripe((stripe, url) => stripe.chargeBack(url)),
  winDispute: atStripe((stripe, url) => stripe.winDispute(url)),
  pay: onDocument(isUnpaid, (firm, it, act) => act('payments', moved(firm, it, partOf(firm, it.balance)))),
  overpay: onDocument(isUnpaid, (firm, it) =>
    firm.post('/receipts', {
      ...moved(firm, it, it.balance + 1777),
      ...{ partyId: it.partyId, side: sideOf(it), currency: it.currency, documentIds: [it.id], keepRest: true },
    }),
  ),
  applyCredit: onDocument(isUnpaid, (_firm, _invoice, act) => act('apply-credit')),
  withdrawCredit: onDocument(
    (it) => it.creditedAmount && it.type.endsWith('Invoice'),
    (_firm, _invoice, act) => act('withdraw-credit'),
  ),
  refundCredit: onDocument(isIssued, (firm, it) =>
    firm.post(`/clients/${it.partyId}/credit/refunds`, {
      ...moved(firm, it, 611, { side: sideOf(it), currency: it.currency }),
    }),
  ),
  refund: onPayment((firm, it) =>
    firm.post(`/payments/${it.id}/refunds`, moved(firm, it, partOf(firm, it.refundable) || 1)),
  ),
  reverse: onPayment((firm, { id }) => firm.post(`/payments/${id}/reverse`)),
  async reverseRefund(firm) {
    const refund = await firm.any('refunds', stands);
    return refund && firm.post(`/refunds/${refund.id}/reverse`);
  },
  refile: onPayment((firm, { id }) =>
    firm.write('PATCH', `/payments/${id}`, { bankAccountId: firm.anyOf(firm.accounts).id }),
  ),
  linePays: onDocument(isUnpaid, (firm, it) => {
    const amount = signOf(it) * firm.anyOf([it.baseBalance, partOf(firm, it.baseBalance), it.baseBalance + 900]);
    const fee = { documentIds: [it.id], fee: 1, keepRest: true };
    const plan = firm.anyOf([undefined, Math.abs(amount) > 1 ? fee : undefined]);
    return amount && arrive(firm, { amount, counterparty: it.partyName, text: it.number }, plan);
  }),
  lineRecorded: onPayment((firm, it) =>
    arrive(firm, { amount: signOf(it) * it.baseAmount, date: it.date, counterparty: it.partyName }),
  ),
  lineReturned: onPayment((firm, it) =>
    arrive(firm, { amount: -signOf(it) * it.baseAmount, date: firm.today, text: `Returned ${it.number}` }),
  ),
  lineTransfer: (firm) => arrive(firm, { amount: -7000 }, { kind: 'transfer', accountId: firm.accounts[1].id }),
  lineExpense: (firm) => arrive(firm, { amount: -1234 }, { kind: 'expense', taxIds: firm.taxIds.slice(0, 2) }),
  async payout(firm) {
    const ids = (await firm.stored('payments')).filter(({ providerRef }) => providerRef).map(({ id }) => id);
    const taken = (await firm.stored('bankLineParts', 'recordId')).map(({ recordId }) => recordId);
    const isWaiting = (it) =>
      it.kind === 'payment' && it.cash > 0 && ids.includes(it.paymentId) && !taken.includes(it.id);
    const entry = await firm.any('ledgerEntries', isWaiting);
    const line = entry?.cash > 500 && { amount: entry.cash - 90, date: firm.today, counterparty: 'Stripe' };
    return line && arrive(firm, line, { kind: 'payout', movementIds: [entry.id], fee: firm.anyOf([60, 120]) });
  },
  async confirmAgain(firm) {
    const line = await firm.any('bankLines', (it) => !it.explained);
    return line && confirm(firm, line.id);
  },
  async undoLine(firm) {
    const line = await firm.any('bankLines', (it) => it.explained);
    const undone = line && (await firm.post(`/bank-lines/${line.id}/undo`));
    assert.ok(!line || undone || !['alreadyVoid', 'notReversible', 'refundNotReversible'].includes(firm.refusal));
    return undone;
  },
  async dropTransfer(firm) {
    const transfer = await firm.any('bankTransfers');
    return transfer && firm.write('DELETE', `/bank-transfers/${transfer.id}`);
  },
};
