import { useTranslation } from 'react-i18next';
import { sideOf, toldStatusOf } from '#domain/documents.js';
import { Badge } from '@/components';

const TONES = {
  sent: 'info',
  notSent: 'waiting',
  received: 'info',
  viewed: 'info',
  accepted: 'good',
  paid: 'good',
  partiallyPaid: 'waiting',
  expired: 'waiting',
  declined: 'bad',
};

function shownStatusOf(document) {
  const told = toldStatusOf(document);
  if (told !== 'sent') return told;
  if (document.expired) return 'expired';
  if (document.viewedAt && sideOf(document) === 'sales') return 'viewed';
  return document.deliveredAt === null ? 'notSent' : 'sent';
}

// In a list, being overdue says more than the status does.
export function StatusBadge({ document, overdueFirst }) {
  const { t } = useTranslation('terms');
  if (overdueFirst && document.daysOverdue > 0) return <OverdueBadge document={document} />;
  const status = shownStatusOf(document);
  return <Badge label={t(`status.${status}`)} tone={TONES[status]} />;
}

export function OverdueBadge({ document: { daysOverdue: count } }) {
  const { t } = useTranslation('terms');
  return count > 0 ? <Badge tone="bad" label={t('daysOverdue', { count })} /> : null;
}
