import { useTranslation } from 'react-i18next';
import { Badge, IconButton, ListRow, ListScreen } from '@/components';
import { useFormat } from '@/store';
import { pathOf } from './MyDocumentRow';
import { openMyReceipt, useMyReceipts } from './queries';

const TONES = { succeeded: 'good', pending: 'waiting', failed: 'bad' };

export function ReceiptRow({ payment, number = payment.number, ...row }) {
  const { t } = useTranslation('portal');
  const { date } = useFormat();
  const openPdf = () => openMyReceipt(payment.id, t('payments:receiptFile', { number, date: payment.date }));
  const pdfButton = <IconButton writes icon="download-outline" label={t('payments:openReceipt')} onPress={openPdf} />;
  return (
    <ListRow
      title={date(payment.date)}
      subtitle={[payment.number, t(`terms:method.${payment.method}`)].filter(Boolean).join(' · ')}
      amount={payment.amount}
      badge={<Badge tone={TONES[payment.status]} label={t(`paymentStatus.${payment.status}`)} />}
      trailing={payment.status === 'succeeded' ? pdfButton : null}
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
