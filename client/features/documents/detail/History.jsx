import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Amount, MenuRow, Section, Text } from '@/components';
import { useFormat } from '@/store';
import { DocumentRow } from '../DocumentRow';
import { eventNoteOf } from '../eventNote';

// A new kind of event needs its wording under `events` in the documents strings.
function Event({ event, type, isLast }) {
  const { t } = useTranslation('documents');
  const { date, instant } = useFormat();
  const kind = event.kind === 'sent' && type === 'purchaseInvoice' ? 'received' : event.kind;
  return (
    <View className="flex-row gap-3">
      <View className="items-center pt-2">
        <View className="h-2.5 w-2.5 rounded-full bg-accent" />
        {isLast ? null : <View className="-mb-1 mt-1 w-px flex-1 bg-line" />}
      </View>
      <View className="flex-1 pb-3">
        <Text tone="title">{t([`events.${kind}`, 'events.other'])}</Text>
        {event.note ? (
          <Text variant="detail" tone="body">
            {eventNoteOf(kind, event.note, date)}
          </Text>
        ) : null}
        <Text variant="caption">{[instant(event.at), event.userName].filter(Boolean).join(' · ')}</Text>
      </View>
      {event.amount ? <Amount variant="body" value={event.amount} /> : null}
    </View>
  );
}

export function History({ document, history: { events, related, recurringId } }) {
  const { t } = useTranslation('documents');
  return (
    <>
      {related.length || recurringId ? (
        <Section title={t('related')}>
          {related.map((other) => (
            <DocumentRow key={other.id} hideParty document={other} />
          ))}
          {recurringId ? (
            <MenuRow icon="repeat-outline" label={t('fromSchedule')} href={`/recurring/${recurringId}`} />
          ) : null}
        </Section>
      ) : null}
      <Section title={t('history')}>
        <View>
          {events.map((event, index) => (
            <Event key={event.id} event={event} type={document.type} isLast={index === events.length - 1} />
          ))}
        </View>
      </Section>
    </>
  );
}
