import { useTranslation } from 'react-i18next';
import { sideOf } from '#domain/documents.js';
import { amountDue } from '#domain/instalments.js';
import { paymentSchema } from '#domain/schemas/payments.js';
import { worthOnInvoice } from '#domain/exchange.js';
import { FormSheet, MoneyField, Notice } from '@/components';
import { useDocument } from '@/features/documents/queries';
import { BankAmountField } from '@/features/currencies/facts';
import { toast, useFormat } from '@/store';
import { byHand, PaymentDetailFields } from './fields';
import { KeepRest } from './KeepRest';
import { readInvoice, useInvoiceAction, usePaymentOptions, useRecordReceipt, useSettlement } from './queries';

// `invoice` is { id, number, balance }, with any `instalments`.
export function RecordPaymentSheet({ invoice, open, onClose }) {
  const { t } = useTranslation('payments');
  const [{ money, today, base }, options, act] = [useFormat(), usePaymentOptions(), useInvoiceAction()];
  const [issued, receipt] = [useDocument(invoice.id).data, useRecordReceipt()];
  const pending = useSettlement(invoice.id).data?.pendingAmount;
  const due = amountDue(invoice, today());

  async function recordAndKeepRest(payment) {
    const invoices = { partyId: issued.partyId, side: sideOf(issued), documentIds: [invoice.id] };
    const { kept } = await receipt.run({ ...payment, ...invoices, keepRest: true });
    toast(t('rest.kept', { amount: money(kept) }));
  }
  async function record(payment, { intent }) {
    if (intent === 'keepRest') return recordAndKeepRest(payment);
    await act.run(invoice.id, 'payments', payment);
    // The balance on screen may or may not include this payment, if its first answer was lost.
    const { balance, status } = await readInvoice(invoice.id).catch(() => ({}));
    if (balance > 0) toast(t('record.partly', { left: money(balance) }));
    else toast(status === 'paid' ? t('record.fully', { number: invoice.number }) : t('record.saved'));
  }
  return (
    <FormSheet
      open={open && !options.isLoading}
      onClose={onClose}
      title={t('record.title')}
      submitLabel={t('record.save')}
      schema={paymentSchema}
      initialValues={{ amount: due, date: today(), ...byHand(options.data) }}
      onSubmit={record}
    >
      {pending ? <Notice tone="waiting" message={t('record.pending', { amount: money(pending) })} /> : null}
      <MoneyField
        name="amount"
        label={t('amount')}
        help={t(due < invoice.balance ? 'record.partDue' : 'record.due', {
          amount: money(due),
          balance: money(invoice.balance),
          number: invoice.number,
        })}
      />
      {issued ? (
        <BankAmountField side={sideOf(issued)} worthOf={(amount) => worthOnInvoice(amount, issued, base)} />
      ) : null}
      {issued ? <KeepRest due={invoice.balance} /> : null}
      <PaymentDetailFields invoices={issued ? [issued] : []} />
    </FormSheet>
  );
}
