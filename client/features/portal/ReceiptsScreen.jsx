import { useTranslation } from 'react-i18next';
import { Badge, ListRow, ListScreen } from '@/components';
import { useFormat } from '@/store';
import { pathOf } from './MyDocumentRow';
import { useMyReceipts } from './queries';

const TONES = { succeeded: 'good', pending: 'waiting', failed: 'bad' };

export function ReceiptRow({ payment, ...row }) {
  const { t } = useTranslation('portal');
  const { date } = useFormat();
  return (
    <ListRow
      title={date(payment.date)}
      subtitle={[payment.number, t(`terms:method.${payment.method}`)].filter(Boolean).join(' · ')}
      amount={payment.amount}
      badge={<Badge tone={TONES[payment.status]} label={t(`paymentStatus.${payment.status}`)} />}
      {...row}
    />
  );
}

export function ReceiptsScreen() {
  const { t } = useTranslation('portal');
  return (
    <ListScreen
      title={t('receipts')}
      back="/my-account"
      query={useMyReceipts()}
      empty={{ icon: 'wallet-outline', title: t('empty.receipts') }}
      renderItem={(payment) => <ReceiptRow payment={payment} href={pathOf({ id: payment.documentId })} />}
    />
  );
}
