import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Card, IconButton, ListScreen, Text } from '@/components';
import { useFormat } from '@/store';
import { useMarkAllRead, useNotifications, useUnreadCount } from './queries';
import { useOpenNotification } from './useOpenNotification';

function Row({ notification: { title, body, createdAt, readAt }, onPress }) {
  const { t } = useTranslation('notifications');
  const { instant } = useFormat();
  return (
    <Card className="gap-1" onPress={onPress}>
      <View className="flex-row items-start gap-3">
        <Text variant="strong" className="flex-1">
          {title}
        </Text>
        {readAt ? null : <Badge tone="accent" label={t('new')} />}
      </View>
      <Text variant="detail" tone="body">
        {body}
      </Text>
      <Text variant="caption">{instant(createdAt)}</Text>
    </Card>
  );
}

export function NotificationListScreen() {
  const { t } = useTranslation('notifications');
  const [open, markAll, unreadCount] = [useOpenNotification(), useMarkAllRead(), useUnreadCount()];
  const [unread, setUnread] = useState('');
  const options = [
    { value: '', label: t('all') },
    { value: true, label: t('unread') },
  ];
  return (
    <ListScreen
      cards
      title={t('title')}
      query={useNotifications({ unread })}
      exportable={false}
      filtered={false}
      pills={{ options, value: unread, onChange: setUnread }}
      actions={
        unreadCount ? (
          <IconButton writes icon="checkmark-done-outline" label={t('markAllRead')} onPress={() => markAll.run()} />
        ) : null
      }
      empty={{ icon: 'notifications-outline', title: t(unread ? 'allRead' : 'empty'), message: t('emptyHelp') }}
      renderItem={(notification) => <Row notification={notification} onPress={() => open(notification)} />}
    />
  );
}
