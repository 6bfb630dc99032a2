import { useTranslation } from 'react-i18next';
import { IconButton, ListRow, ListScreen, useSorting } from '@/components';
import { PaymentBadge, useMethodName } from '@/features/payments/rows';
import { useFormat } from '@/store';
import { pathOf } from './MyDocumentRow';
import { openMyReceipt, useMyReceipts } from './queries';

const COLUMNS = [
  { key: 'date', kind: 'date', strong: true },
  { key: 'subtitle', kind: 'text', heading: 'description', flex: 3 },
  { key: 'detail', kind: 'text', heading: null },
  { key: 'badge', kind: 'badge', heading: 'status' },
  { key: 'amount', kind: 'money' },
];

export function ReceiptRow({ payment, number = payment.number ?? '', ...row }) {
  const { t } = useTranslation('portal');
  const [{ date, money }, methodName] = [useFormat(payment.currency), useMethodName()];
  const openPdf = () => openMyReceipt(payment.id, t('payments:receiptFile', { number, date: payment.date }));
  const pdfButton = <IconButton writes icon="download-outline" label={t('payments:openReceipt')} onPress={openPdf} />;
  return (
    <ListRow
      title={date(payment.date)}
      subtitle={[payment.number, methodName(payment)].filter(Boolean).join(' · ')}
      detail={payment.credit ? t('toCredit', { amount: money(payment.credit) }) : null}
      amount={payment.amount}
      currency={payment.currency}
      badge={<PaymentBadge payment={payment} />}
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
      query={useMyReceipts(useSorting())}
      empty={{ icon: 'wallet-outline', title: t('empty.receipts') }}
      columns={COLUMNS}
      sortedBy="date"
      rowButtons={1}
      renderItem={(payment) => (
        <ReceiptRow payment={payment} href={payment.documentId ? pathOf({ id: payment.documentId }) : undefined} />
      )}
    />
  );
}
