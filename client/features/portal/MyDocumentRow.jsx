import { useTranslation } from 'react-i18next';
import { isReturn, isUnpaid } from '#domain/documents.js';
import { Badge, ListRow } from '@/components';
import { StatusBadge } from '@/features/documents/StatusBadge';
import { useDueText } from '@/features/documents/useDueText';
import { useOnItsWay } from '@/features/payments/rows';
import { useFormat } from '@/store';

export const pathOf = ({ id }) => `/my-documents/${id}`;

// To the one who received it, "sent" says nothing.
export function MyBadge({ document }) {
  const { t } = useTranslation('portal');
  const { status, expired, daysOverdue, type } = document;
  if (status === 'sent' && type === 'salesReturn') return null;
  if (status !== 'sent' || expired || daysOverdue > 0) return <StatusBadge overdueFirst document={document} />;
  return <Badge tone="info" label={t(type === 'proposal' ? 'open' : 'unpaid')} />;
}

export function MyDocumentRow({ document, trailing }) {
  const { t } = useTranslation('portal');
  const [{ date, money }, onItsWay] = [useFormat(document.currency), useOnItsWay()];
  const { number, issueDate, total, balance, isDeposit } = document;
  const [isOwed, dueText] = [isUnpaid(document), useDueText()];
  const stillDue = balance < total ? t('documents:stillDue', { amount: money(balance) }) : null;
  return (
    <ListRow
      title={number}
      subtitle={[
        isDeposit && t('deposit'),
        isReturn(document) && t('terms:type.salesReturn'),
        isOwed ? dueText(document) : date(issueDate),
      ]
        .filter(Boolean)
        .join(' · ')}
      detail={isOwed ? (onItsWay(document) ?? stillDue) : null}
      amount={isReturn(document) ? -total : total}
      currency={document.currency}
      badge={<MyBadge document={document} />}
      href={pathOf(document)}
      trailing={trailing}
    />
  );
}
