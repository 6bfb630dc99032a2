import { useTranslation } from 'react-i18next';
import { isInvoice, isIssued, settlementOf } from '#domain/documents.js';
import { KeyValue } from '@/components';
import { useFormat } from '@/store';

// What has come off an invoice's total, and what is left.
export function Settlement({ document }) {
  const { t } = useTranslation('documents');
  const { money } = useFormat();
  if (!isInvoice(document) || !isIssued(document) || document.balance === document.total) return null;
  const { paidAmount, creditedAmount, writtenOff } = settlementOf(document);
  const less = (amount) => (amount > 0 ? money(-amount) : null);
  return (
    <>
      <KeyValue label={t('paid')} value={less(paidAmount)} />
      <KeyValue label={t('credited')} value={less(creditedAmount)} />
      <KeyValue label={t('events.writtenOff')} value={less(writtenOff)} />
      <KeyValue strong label={t('balanceDue')} value={money(document.balance)} />
    </>
  );
}
