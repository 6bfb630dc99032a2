import { useTranslation } from 'react-i18next';
import { areaOf, isInvoice, isIssued, isReturn, isUnpaid, sideOf } from '#domain/documents.js';
import { Button, confirm, InlineList, Notice, Section, useSheet } from '@/components';
import { toast, useCan, useFormat } from '@/store';
import { PaymentLinkSheet } from './PaymentLinkSheet';
import { useCredit, useInvoiceAction, useInvoicePayments, useSettlement } from './queries';
import { RecordPaymentSheet } from './RecordPaymentSheet';
import { CreditRefundSheet } from './refundSheets';
import { PaymentRow } from './rows';

// Null, so that nothing is fetched, for a document that takes no payments.
const invoiceIdOf = (document) => (isInvoice(document) && (isIssued(document) || document.sentAt) ? document.id : null);

export function RecordPaymentButton({ document }) {
  const { t } = useTranslation('payments');
  const [can, sheet] = [useCan(), useSheet()];
  if (!isUnpaid(document) || !can(areaOf(document), 'edit')) return null;
  return (
    <>
      <Button writes icon="cash-outline" title={t('record.title')} onPress={sheet.show} />
      <RecordPaymentSheet {...sheet.props} invoice={document} />
    </>
  );
}

export function CreditOffer({ document }) {
  const { t } = useTranslation('payments');
  const [can, { money }, act] = [useCan(), useFormat(), useInvoiceAction()];
  const { credit = 0, pendingAmount: pending = 0 } = useSettlement(invoiceIdOf(document)).data ?? {};
  const usable = isUnpaid(document) ? Math.min(credit, document.balance - pending) : 0;
  if (usable <= 0) return null;

  async function apply() {
    await act.run(document.id, 'apply-credit', { amount: usable });
    toast(t('credit.applied', { amount: money(usable), number: document.number }));
  }
  const action = { label: t('credit.applyAmount', { amount: money(usable) }), writes: true, onPress: apply };
  return (
    <Notice
      tone="good"
      icon="wallet-outline"
      message={t('credit.available', { amount: money(credit), name: document.partyName })}
      action={can(areaOf(document), 'edit') && action}
    />
  );
}

// A return on what was paid leaves credit, and the next step is often to pay it back.
export function RefundOffer({ document }) {
  const { t } = useTranslation('payments');
  const [can, { money }, sheet, side] = [useCan(), useFormat(), useSheet(), sideOf(document)];
  const partyId = isReturn(document) && isIssued(document) ? document.partyId : null;
  const credit = useCredit(partyId, side).data?.credit;
  const paidBy = useInvoicePayments(credit ? document.sourceDocId : null).items?.[0];
  const action = { label: t(`credit.refund.${side}`), writes: true, onPress: sheet.show };
  return (
    <>
      {credit ? (
        <Notice
          icon="wallet-outline"
          message={t('credit.available', { amount: money(credit), name: document.partyName })}
          action={can(areaOf(document), 'delete') && action}
        />
      ) : null}
      {sheet.props.open ? (
        <CreditRefundSheet {...{ partyId, side, paidBy }} amount={document.total} onClose={sheet.hide} />
      ) : null}
    </>
  );
}

export function PendingNotice({ document }) {
  const { t } = useTranslation('payments');
  const [{ money }, pending] = [useFormat(), useSettlement(invoiceIdOf(document)).data?.pendingAmount];
  if (!pending) return null;
  return <Notice tone="waiting" icon="time-outline" message={t('pendingNotice', { amount: money(pending) })} />;
}

export function PaymentsSection({ document }) {
  const { t } = useTranslation('payments');
  const query = useInvoicePayments(invoiceIdOf(document));
  if (!query.items?.length) return null;
  return (
    <Section title={t('title')}>
      <InlineList query={query} renderItem={(payment) => <PaymentRow onInvoice payment={payment} />} />
    </Section>
  );
}

export function usePaymentActions({ document }) {
  const { t } = useTranslation('payments');
  const [can, { money }, act, link] = [useCan(), useFormat(), useInvoiceAction(), useSheet()];
  const id = invoiceIdOf(document);
  const { creditApplied, payableOnline, providers = [] } = useSettlement(id).data ?? {};
  const withdraw = () =>
    confirm({
      title: t('credit.withdrawTitle', { amount: money(creditApplied) }),
      message: t('credit.withdrawHelp', { number: document.number }),
      confirmLabel: t('credit.withdraw'),
      onConfirm: () => act.run(id, 'withdraw-credit'),
    });
  return {
    actions: [
      payableOnline > 0 &&
        can('invoices', 'edit') &&
        (providers.length > 0 || can('settings', 'edit')) && {
          icon: 'card-outline',
          label: t('link.title'),
          writes: true,
          onPress: link.show,
        },
      creditApplied > 0 &&
        can(areaOf(document), 'delete') && {
          icon: 'wallet-outline',
          label: t('credit.withdraw'),
          writes: true,
          onPress: withdraw,
        },
    ],
    sheets: link.props.open ? (
      <PaymentLinkSheet invoice={document} amount={payableOnline} providers={providers} onClose={link.hide} />
    ) : null,
  };
}
