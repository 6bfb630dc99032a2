import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, IconButton, ListRow, ListScreen } from '@/components';
import { useFormat } from '@/store';
import { useMarkAllRead, useNotifications, useUnreadCount } from './queries';
import { useOpenNotification } from './useOpenNotification';

export function NotificationListScreen() {
  const { t } = useTranslation('notifications');
  const [{ instant }, open, markAll, unreadCount] = [
    useFormat(),
    useOpenNotification(),
    useMarkAllRead(),
    useUnreadCount(),
  ];
  const [unread, setUnread] = useState('');
  const options = [
    { value: '', label: t('all') },
    { value: true, label: t('unread') },
  ];
  return (
    <ListScreen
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
      renderItem={(notification) => (
        <ListRow
          title={notification.title}
          subtitle={notification.body}
          detail={instant(notification.createdAt)}
          badge={notification.readAt ? null : <Badge tone="accent" label={t('new')} />}
          onPress={() => open(notification)}
        />
      )}
    />
  );
}
