import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadMore, PagedList, RecordMenu, Screen, Text } from '@/components';
import { useCan, useOnline } from '@/store';
import { Composer } from './Composer';
import { Message } from './Message';
import { useOutbox } from './outbox';
import { keyOf, markRead, useChannel, useDeleteChannel, useIsAppInFront, useMessages } from './queries';
import { useTyping } from './useTyping';

const FROM_THE_BOTTOM = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.3 };

function useMarkingRead(channelId, seq) {
  const isSeen = [useIsFocused(), useIsAppInFront(), useOnline()].every(Boolean);
  useEffect(() => {
    if (isSeen && seq) markRead(channelId, seq);
  }, [isSeen, channelId, seq]);
}

function ChannelMenu({ channel: { id, name, members } }) {
  const { t } = useTranslation('chat');
  const [can, remove] = [useCan(), useDeleteChannel()];
  const deletion = {
    title: t('deleteChannel', { name }),
    message: t('deleteChannelHelp'),
    onConfirm: () => remove.run(id),
  };
  return (
    <RecordMenu
      title={name}
      edit={can('chat', 'edit') && { label: t('editChannel'), href: `/channels/${id}/edit` }}
      deletion={can('chat', 'delete') && deletion}
      onDeleted={() => router.dismissTo('/chat')}
    >
      <Text>{members.map((member) => member.name).join(', ')}</Text>
    </RecordMenu>
  );
}

export function ConversationScreen() {
  const { t } = useTranslation('chat');
  const { id } = useLocalSearchParams();
  const [can, channel, query, typists] = [useCan(), useChannel(id).data, useMessages(id), useTyping(id)];
  const list = useRef(null);
  const history = [...(query.items ?? [])].reverse();
  const arrived = new Set(history.map(keyOf));
  const messages = [...history, ...useOutbox().filter((it) => it.channelId === id && !arrived.has(keyOf(it)))];
  useMarkingRead(id, history.at(-1)?.seq);

  const typing = typists.length > 0 && t('typing', { count: typists.length, names: typists.join(', ') });
  const mayWrite = can('chat', 'create') && ![403, 404].includes(query.error?.status);
  return (
    <Screen
      scroll={false}
      back="/chat"
      title={channel?.name ?? t('terms:module.chat')}
      subtitle={typing || (channel && t('memberCount', { count: channel.members.length }))}
      actions={channel ? <ChannelMenu channel={channel} /> : null}
      footer={mayWrite ? <Composer key={id} channelId={id} onSend={() => list.current?.scrollToEnd()} /> : null}
    >
      <PagedList
        ref={list}
        query={query}
        data={messages}
        keyExtractor={keyOf}
        renderItem={(message, index) => <Message message={message} previous={messages[index - 1]} />}
        empty={{ icon: 'chatbubbles-outline', title: t('noMessages') }}
        maintainVisibleContentPosition={messages.length ? FROM_THE_BOTTOM : undefined}
        ListHeaderComponent={<LoadMore query={query} />}
        ListFooterComponent={null}
        onEndReached={undefined}
      />
    </Screen>
  );
}
