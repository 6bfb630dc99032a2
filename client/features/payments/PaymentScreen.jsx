import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AREA_OF_SIDE } from '#domain/documents.js';
import { sumOf } from '#domain/money.js';
import { email, object } from '#domain/schemas/fields.js';
import { paymentAccountSchema } from '#domain/schemas/payments.js';
import {
  Amount,
  Card,
  confirm,
  Divider,
  FormSheet,
  KeyValue,
  ListRow,
  MenuGroup,
  MenuRow,
  Notice,
  QueryScreen,
  Screen,
  Section,
  Text,
  TextField,
  useSheet,
  useRecordId,
} from '@/components';
import { useWayOn } from '@/features/periods/useWayOn';
import { PaymentWorth } from '@/features/currencies/facts';
import { InCurrency, toast, useCan, useFormat } from '@/store';
import { AccountField } from './fields';
import { openReceipt, refreshAll, useChangePayment, usePayment, usePaymentAction, usePaymentOptions } from './queries';
import { PaymentRefundSheet } from './refundSheets';
import { PaymentBadge, RefundRow, useMethodName } from './rows';

const receiptSchema = object({ to: email().required() });

function Facts({ payment }) {
  const { t } = useTranslation('payments');
  const [can, { date }, methodName] = [useCan(), useFormat(), useMethodName()];
  const partyLink = can('crm') && { href: `/clients/${payment.partyId}`, tone: 'accent' };
  return (
    <Card className="gap-3">
      <View className="gap-1">
        <View className="flex-row items-center justify-between gap-2">
          <Text variant="detail">{date(payment.date)}</Text>
          <PaymentBadge payment={payment} />
        </View>
        <Amount variant="figure" value={payment.amount} className={payment.status === 'failed' ? 'line-through' : ''} />
      </View>
      <Divider />
      <View>
        <KeyValue label={t(`party.${payment.side}`)} value={payment.partyName} {...partyLink} />
        <KeyValue
          label={t('terms:type.salesInvoice')}
          value={payment.number}
          tone="accent"
          href={`/documents/${payment.documentId}`}
        />
        <KeyValue label={t('receipt.goesTo')} value={payment.documentId ? null : t(`credit.title.${payment.side}`)} />
        <PaymentWorth payment={payment} />
        <KeyValue label={t('method')} value={methodName(payment)} />
        <KeyValue label={t('account')} value={payment.bankAccountName} />
        <KeyValue
          label={t('reference')}
          value={payment.method === 'local' ? null : (payment.providerRef ?? payment.reference)}
        />
        <KeyValue label={t('note')} value={payment.note} />
      </View>
    </Card>
  );
}

// The other shares of the same sum of money.
function Parts({ payment: { id, parts } }) {
  const { t } = useTranslation('payments');
  const { money } = useFormat();
  return (
    <Section title={t('receipt.partOf', { amount: money(sumOf(parts, 'amount')) })}>
      {parts.map((part) => (
        <ListRow
          key={part.id}
          title={part.number ?? t('rest.name')}
          amount={part.amount}
          href={part.id === id ? undefined : `/payments/${part.id}`}
        />
      ))}
    </Section>
  );
}

function Detail({ payment }) {
  const { t } = useTranslation('payments');
  const [can, { money }, act, options] = [useCan(), useFormat(), usePaymentAction(), usePaymentOptions().data];
  const [refunding, mailing, filing, change] = [useSheet(), useSheet(), useSheet(), useChangePayment()];
  const { id, side, status, providerRef, testMode } = payment;
  const may = (action) => can(AREA_OF_SIDE[side], action);
  const stands = status === 'succeeded';
  const parts = payment.parts?.length ? payment.parts : [payment];

  const reverse = () =>
    confirm({
      title: t('reverse.title', { amount: money(sumOf(parts, 'amount')) }),
      message: [
        t('reverse.help'),
        parts.length > 1 && t('reverse.whole'),
        parts.some((it) => !it.documentId) && t('reverse.credit'),
      ]
        .filter(Boolean)
        .join(' '),
      confirmLabel: t('reverse.confirm'),
      danger: true,
      onConfirm: () => act.run(id, 'reverse'),
    });
  const { isClosedOn, offer } = useWayOn();
  const refundInstead = async () => (await offer('payment')) && refunding.show();
  const check = () => act.run(id, 'check').then(() => toast(t('upToDate')));
  const mail = (receipt) => act.run(id, 'receipt', receipt).then(() => toast(t('mail.done', receipt)));

  const openPdf = () => openReceipt(id, t('receiptFile', { ...payment, number: payment.number ?? payment.partyName }));

  const actions = [
    stands && side === 'sales' && { icon: 'download-outline', label: t('openReceipt'), onPress: openPdf },
    stands &&
      side === 'sales' &&
      options?.canEmail &&
      may('edit') && { icon: 'mail-outline', label: t('mail.title'), onPress: mailing.show },
    providerRef &&
      status !== 'failed' &&
      may('edit') && {
        icon: 'sync-outline',
        label: t('check', { provider: t(`terms:method.${payment.method}`) }),
        onPress: check,
      },
    status !== 'failed' &&
      options?.bankAccounts.length > 0 &&
      may('edit') && { icon: 'business-outline', label: t('chooseAccount'), onPress: filing.show },
    payment.refundable > 0 &&
      may('delete') && {
        icon: 'return-down-back-outline',
        label: t('refund.title'),
        detail: t(`refund.detail.${side}`),
        onPress: refunding.show,
      },
    stands &&
      (testMode || (!providerRef && !payment.refunded)) &&
      may('delete') && {
        icon: 'arrow-undo-outline',
        label: t('reverse.action'),
        detail: t('reverse.detail'),
        danger: true,
        onPress: isClosedOn(payment.date) ? refundInstead : reverse,
      },
  ].filter(Boolean);

  return (
    <Screen title={t('terms:ledger.payment')} subtitle={payment.number} back="/payments" onRefresh={refreshAll}>
      <Facts payment={payment} />
      {status === 'pending' ? (
        <Notice tone="waiting" icon="time-outline" message={t('pendingNotice', { amount: money(payment.amount) })} />
      ) : null}
      {parts.length > 1 ? <Parts payment={payment} /> : null}
      {payment.refunds.length ? (
        <Section title={t('refund.list')}>
          {payment.refunds.map((refund) => (
            <RefundRow key={refund.id} refund={refund} />
          ))}
        </Section>
      ) : null}
      {actions.length ? (
        <MenuGroup>
          {actions.map((action) => (
            <MenuRow key={action.label} writes chevron={false} {...action} />
          ))}
        </MenuGroup>
      ) : null}
      {refunding.props.open ? <PaymentRefundSheet paymentId={id} onClose={refunding.hide} /> : null}
      <FormSheet
        {...mailing.props}
        title={t('mail.title')}
        submitLabel={t('send')}
        schema={receiptSchema}
        initialValues={{ to: payment.partyEmail }}
        onSubmit={mail}
      >
        <TextField name="to" kind="email" icon="mail-outline" label={t('mail.to')} />
      </FormSheet>
      <FormSheet
        {...filing.props}
        title={t('chooseAccount')}
        schema={paymentAccountSchema}
        initialValues={{ bankAccountId: payment.bankAccountId }}
        onSubmit={(changes) => change.run(id, changes)}
      >
        <AccountField />
      </FormSheet>
    </Screen>
  );
}

export function PaymentScreen() {
  const { t } = useTranslation('payments');
  const query = usePayment(useRecordId());
  return (
    <QueryScreen query={query} title={t('terms:ledger.payment')} back="/payments">
      {(payment) => (
        <InCurrency currency={payment.currency}>
          <Detail payment={payment} />
        </InCurrency>
      )}
    </QueryScreen>
  );
}
