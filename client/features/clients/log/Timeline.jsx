import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DOCUMENT_AREAS } from '#domain/documents.js';
import { Amount, Badge, Card, IconSquare, InlineList, Pills, SearchBar, Text, useSearch } from '@/components';
import { useCan, useFormat, useMe } from '@/store';
import { eventNoteOf } from '../../documents/eventNote';
import { useTimeline } from '../queries';
import { describeEntry } from './describeEntry';

const PROMISE_TONES = { open: 'waiting', kept: 'good', lapsed: 'neutral', broken: 'bad' };
// A shorter log is taken in at a glance.
const SEARCH_FROM = 8;

function Commitments({ entry }) {
  const { t } = useTranslation('clients');
  const [me, { date, money }] = [useMe(), useFormat()];
  const { followUpDate, followUpDone, followUpAssigneeName, promiseStatus, promisedDate, promisedAmount } = entry;
  if (!followUpDate && !promiseStatus) return null;
  const followUp = t(followUpDone ? 'log.followedUp' : 'log.followUpOn', { date: date(followUpDate) });
  return (
    <View className="items-start gap-1 pt-1">
      {followUpDate ? (
        <Badge
          tone={followUpDone ? 'good' : 'accent'}
          label={[followUp, entry.followUpAssigneeId !== me.id && followUpAssigneeName].filter(Boolean).join(' · ')}
        />
      ) : null}
      {promiseStatus ? (
        <Badge
          tone={PROMISE_TONES[promiseStatus]}
          label={t(`log.promises.${promiseStatus}`, { amount: money(promisedAmount), date: date(promisedDate) })}
        />
      ) : null}
    </View>
  );
}

function Entry({ entry, onEdit }) {
  const { t } = useTranslation('clients');
  const [can, { date, instant }] = [useCan(), useFormat()];
  const { icon, tone = 'neutral', title, subject, href } = describeEntry(entry, t);
  const when = entry.issueDate ? date(entry.issueDate) : instant(entry.at);
  const isOwnWords = entry.kind === 'interaction';
  return (
    <Card
      href={href}
      onPress={isOwnWords && can('crm', 'edit') ? () => onEdit(entry) : undefined}
      className="flex-row gap-3 py-3"
    >
      <IconSquare name={icon} tone={tone} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row justify-between gap-3">
          <Text variant="strong" className="shrink">
            {title}
          </Text>
          {typeof entry.amount === 'number' ? <Amount value={entry.amount} currency={entry.currency} /> : null}
        </View>
        {subject ? (
          <Text variant="label" tone="body" numberOfLines={2}>
            {subject}
          </Text>
        ) : null}
        {entry.note ? (
          <Text variant="detail" tone="body" numberOfLines={isOwnWords ? undefined : 2}>
            {eventNoteOf(entry.event, entry.note, date)}
          </Text>
        ) : null}
        <Text variant="caption">{[when, entry.userName].filter(Boolean).join(' · ')}</Text>
        <Commitments entry={entry} />
      </View>
    </Card>
  );
}

export function Timeline({ client, onEdit }) {
  const { t } = useTranslation('clients');
  const can = useCan();
  const { search, q } = useSearch();
  const [group, setGroup] = useState('');
  const query = useTimeline(client.id, { q, group });
  const isLong = useTimeline(client.id).items?.length >= SEARCH_FROM;
  const groups = [
    'log',
    DOCUMENT_AREAS.some((area) => can(area)) && 'documents',
    'inquiries',
    can('helpdesk') && 'tickets',
  ].filter(Boolean);
  const options = [
    { value: '', label: t('all') },
    ...groups.map((value) => ({ value, label: t(`log.groups.${value}`) })),
  ];
  const isFiltered = Boolean(search.value || group);
  return (
    <>
      {isLong || isFiltered ? (
        <View className="gap-1">
          <SearchBar {...search} placeholder={t('log.search')} />
          <Pills label={t('list.show')} options={options} value={group} onChange={setGroup} />
        </View>
      ) : null}
      <InlineList
        query={query}
        filtered={isFiltered}
        empty={{ icon: 'time-outline', title: t('log.empty'), message: t('log.emptyHelp') }}
        renderItem={(entry) => <Entry entry={entry} onEdit={onEdit} />}
      />
    </>
  );
}
