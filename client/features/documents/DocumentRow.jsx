import { useTranslation } from 'react-i18next';
import { isReturn, isUnpaid, titleKeyOf } from '#domain/documents.js';
import { nameOf } from '#domain/numbering.js';
import { ListRow } from '@/components';
import { useFormat } from '@/store';
import { StatusBadge } from './StatusBadge';
import { useDueText } from './useDueText';

// `hideParty` is for lists that belong to one client. Other props go to the ListRow.
export function DocumentRow({ document, hideParty, ...props }) {
  const { t } = useTranslation('documents');
  const { unbrokenDate, money } = useFormat(document.currency);
  const dueText = useDueText();
  const { number, partyName, issueDate, total, balance } = document;
  return (
    <ListRow
      title={hideParty ? nameOf(document, t) : partyName}
      subtitle={[hideParty ? number && t(titleKeyOf(document)) : nameOf(document, t), unbrokenDate(issueDate)]
        .filter(Boolean)
        .join(' · ')}
      detail={isUnpaid(document) && balance < total ? t('stillDue', { amount: money(balance) }) : null}
      amount={isReturn(document) ? -total : total}
      currency={document.currency}
      badge={<StatusBadge overdueFirst document={document} />}
      href={`/documents/${document.id}`}
      {...props}
      {...(document.duePart && { detail: dueText(document) })}
    />
  );
}
