import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm, LoadMore, PagedList, RecordMenu, Screen, Text } from '@/components';
import { useCan, useOnline } from '@/store';
import { useStartup } from '@/store/startup';
import { Composer } from './Composer';
import { Message } from './Message';
import { useOutbox } from './outbox';
import {
  keyOf,
  markRead,
  useChannel,
  useDeleteChannel,
  useIsAppInFront,
  useLeaveChannel,
  useMessages,
} from './queries';
import { useTyping } from './useTyping';

const FROM_THE_BOTTOM = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.3 };

// Answers the list's handler for what is in view. A message that arrived below the view stays unread.
function useMarkingRead(channelId) {
  const [seq, setSeq] = useState(0);
  const isLocked = useStartup(({ locked }) => locked);
  const isSeen = [useIsFocused(), useIsAppInFront(), !isLocked, useOnline()].every(Boolean);
  useEffect(() => {
    if (isSeen && seq) markRead(channelId, seq);
  }, [isSeen, channelId, seq]);
  return useCallback(
    ({ viewableItems }) => setSeq((before) => Math.max(before, ...viewableItems.map(({ item }) => item.seq ?? 0))),
    [],
  );
}

function ChannelMenu({ channel: { id, name, members } }) {
  const { t } = useTranslation('chat');
  const [can, remove, leave] = [useCan(), useDeleteChannel(), useLeaveChannel()];
  async function askToLeave() {
    const question = {
      title: t('leaveNamed', { name }),
      message: t(members.length > 1 ? 'leaveHelp' : 'leaveLastHelp'),
      confirmLabel: t('leave'),
    };
    if (await confirm({ ...question, danger: true, onConfirm: () => leave.run(id) })) router.dismissTo('/chat');
  }
  const deletion = {
    title: t('deleteChannel', { name }),
    message: t('deleteChannelHelp'),
    onConfirm: () => remove.run(id),
  };
  return (
    <RecordMenu
      title={name}
      edit={can('chat', 'edit') && { label: t('editChannel'), href: `/channels/${id}/edit` }}
      more={[{ icon: 'exit-outline', label: t('leave'), writes: true, onPress: askToLeave }]}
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
  const onViewed = useMarkingRead(id);

  const typing = typists.length > 0 && t('typing', { count: typists.length, names: typists.join(', ') });
  const mayWrite = can('chat', 'create') && ![403, 404].includes(query.error?.status);
  return (
    <Screen
      scroll={false}
      fullWidth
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
        onViewableItemsChanged={onViewed}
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
