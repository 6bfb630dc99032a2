import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PRIORITIES, TICKET_STATUSES } from '#domain/schemas/helpdesk.js';
import { Badge, ListRow, useIsWide } from '@/components';
import { useFormat } from '@/store';

const STATUS_TONES = { open: 'info', pending: 'waiting', resolved: 'good' };
const PRIORITY_TONES = { urgent: 'bad', high: 'waiting' };

export const statusOptions = (t) => TICKET_STATUSES.map((value) => ({ value, label: t(`terms:status.${value}`) }));
export const priorityOptions = (t) => PRIORITIES.map((value) => ({ value, label: t(`terms:priority.${value}`) }));

export function Badges({ ticket: { status, priority = 'normal' }, className }) {
  const { t } = useTranslation('terms');
  return (
    <View className={`gap-1 ${className}`}>
      {priority === 'normal' ? null : <Badge label={t(`priority.${priority}`)} tone={PRIORITY_TONES[priority]} />}
      <Badge label={t(`status.${status}`)} tone={STATUS_TONES[status]} />
    </View>
  );
}

export function TicketRow({ ticket, href }) {
  const { time, date, dayOf, today } = useFormat();
  const isWide = useIsWide();
  const day = dayOf(ticket.updatedAt);
  const joined = (...parts) => parts.filter(Boolean).join(' · ');
  return (
    <ListRow
      title={ticket.subject}
      subtitle={joined(ticket.clientName, ticket.categoryName)}
      detail={joined(day === today() ? time(ticket.updatedAt) : date(day), ticket.assigneeName)}
      badge={<Badges ticket={ticket} className={isWide ? 'flex-1 flex-row flex-wrap' : 'items-end'} />}
      href={href}
    />
  );
}
