import { useTranslation } from 'react-i18next';
import { Badge, ListRow, ListScreen, Text, useSearch } from '@/components';
import { useCan, useFormat } from '@/store';
import { useChannels } from './queries';

function ChannelRow({ channel: { id, name, lastText, lastAuthorName, unread, activeAt } }) {
  const { t } = useTranslation('chat');
  const { time, date, dayOf, today } = useFormat();
  return (
    <ListRow
      icon="chatbubbles-outline"
      title={name}
      subtitle={lastText ? `${lastAuthorName ?? t('settings:deletedUser')}: ${lastText}` : t('noMessages')}
      value={<Text variant="caption">{dayOf(activeAt) === today() ? time(activeAt) : date(dayOf(activeAt))}</Text>}
      badge={unread ? <Badge tone="accent" label={t('unread', { count: unread })} /> : null}
      href={`/channels/${id}`}
    />
  );
}

export function ChannelListScreen() {
  const { t } = useTranslation('chat');
  const can = useCan();
  const { search, q } = useSearch();
  return (
    <ListScreen
      title={t('terms:module.chat')}
      query={useChannels({ q })}
      search={search}
      exportable={false}
      create={can('chat', 'create') && { label: t('newChannel'), href: '/channels/new' }}
      empty={{ icon: 'chatbubbles-outline', title: t('noChannels') }}
      renderItem={(channel) => <ChannelRow channel={channel} />}
    />
  );
}
