import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, confirm, IconButton, LoadMore, PagedList, Screen, Text, useSheet } from '@/components';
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
  const [can, menu, remove] = [useCan(), useSheet(), useDeleteChannel()];
  async function askToDelete() {
    const question = {
      title: t('deleteChannel', { name }),
      message: t('deleteChannelHelp'),
      confirmLabel: t('delete'),
    };
    if (await confirm({ ...question, danger: true, onConfirm: () => remove.run(id) })) router.dismissTo('/chat');
  }
  const actions = [
    can('chat', 'edit') && {
      icon: 'people-outline',
      label: t('editChannel'),
      writes: true,
      href: `/channels/${id}/edit`,
    },
    can('chat', 'delete') && {
      icon: 'trash-outline',
      label: t('delete'),
      danger: true,
      writes: true,
      onPress: askToDelete,
    },
  ];
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('moreActions')} onPress={menu.show} />
      <ActionSheet {...menu.props} title={name} actions={actions}>
        <Text>{members.map((member) => member.name).join(', ')}</Text>
      </ActionSheet>
    </>
  );
}

export function ConversationScreen() {
  const { t } = useTranslation('chat');
  const { id } = useLocalSearchParams();
  const [can, channel, query, typists] = [
    useCan(),
    useChannel(id).data,
    useMessages(id),
    useTyping(id),
  ];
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
