import { useTranslation } from 'react-i18next';
import { AREA_OF_SIDE } from '#domain/documents.js';
import { paymentStateOf } from '#domain/ledger.js';
import { Badge, confirm, IconButton, ListRow } from '@/components';
import { useCan, useFormat } from '@/store';
import { useReverseRefund } from './queries';

const TONES = {
  pending: 'waiting',
  requested: 'waiting',
  failed: 'bad',
  chargedBack: 'bad',
  succeeded: 'good',
  won: 'good',
};

function StateBadge({ state }) {
  const { t } = useTranslation('payments');
  return <Badge label={t(`terms:paymentState.${state}`)} tone={TONES[state] ?? 'neutral'} />;
}

export const PaymentBadge = ({ payment }) => <StateBadge state={paymentStateOf(payment)} />;

export function useMethodName() {
  const { t } = useTranslation('payments');
  return ({ method, testMode }, name = t(`terms:method.${method}`)) =>
    testMode && method !== 'local' ? t('inTestMode', { name }) : name;
}

// What a list says of an invoice that is being paid online.
export function useOnItsWay() {
  const { t } = useTranslation('payments');
  const { money } = useFormat();
  return ({ balance, payable, currency }) =>
    payable < balance ? t('onItsWay', { amount: money(balance - payable, currency) }) : null;
}

export function PaymentRow({ payment, onInvoice }) {
  const { t } = useTranslation('payments');
  const [{ date }, methodName] = [useFormat(), useMethodName()];
  // In the long list, only what is out of the ordinary gets a badge.
  const isPlain = !onInvoice && payment.status === 'succeeded' && !payment.refunded;
  return (
    <ListRow
      title={onInvoice ? methodName(payment) : payment.partyName}
      subtitle={onInvoice ? date(payment.date) : `${payment.number ?? t('rest.name')} · ${date(payment.date)}`}
      detail={[payment.reference, onInvoice && payment.note].filter(Boolean).join(' · ')}
      amount={payment.side === 'purchases' && !onInvoice ? -payment.amount : payment.amount}
      currency={payment.currency}
      badge={isPlain ? methodName(payment) : <PaymentBadge payment={payment} />}
      href={`/payments/${payment.id}`}
    />
  );
}

export function RefundRow({ refund }) {
  const { t } = useTranslation('payments');
  const [can, { date, money }, methodName, reverse] = [
    useCan(),
    useFormat(refund.currency),
    useMethodName(),
    useReverseRefund(),
  ];
  const isReversible = refund.status === 'succeeded' && !refund.providerRef && can(AREA_OF_SIDE[refund.side], 'delete');
  const askToReverse = () =>
    confirm({
      title: t('refund.reverseTitle', { amount: money(refund.wholeAmount ?? refund.amount) }),
      message: t('reverse.help'),
      confirmLabel: t('reverse.confirm'),
      danger: true,
      onConfirm: () => reverse.run(refund.id),
    });
  const state = refund.kind === 'chargeback' && refund.status === 'failed' ? 'won' : refund.status;
  return (
    <ListRow
      title={t(`terms:ledger.${refund.kind}`)}
      subtitle={`${methodName(refund)} · ${date(refund.date)}`}
      detail={refund.note}
      amount={-refund.amount}
      currency={refund.currency}
      badge={state === 'succeeded' ? null : <StateBadge state={state} />}
      trailing={
        isReversible ? (
          <IconButton writes icon="arrow-undo-outline" label={t('refund.reverse')} onPress={askToReverse} />
        ) : null
      }
    />
  );
}
