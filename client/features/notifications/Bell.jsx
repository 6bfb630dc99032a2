import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components';
import { useUnreadCount } from './queries';

export function Bell() {
  const { t } = useTranslation('notifications');
  return <IconButton icon="notifications-outline" label={t('title')} count={useUnreadCount()} href="/notifications" />;
}
