import { useTranslation } from 'react-i18next';
import { MenuRow } from '@/components';
import { keepServerUrl, serverUrl } from '@/platform/serverAddress';
import { useStartup } from '@/store/startup';
import { nameOfServer } from './serverNames';

// Names the server that a password is about to go to. A browser's address bar does that itself.
export function ServerLine() {
  const { t } = useTranslation('server');
  // Another server brings other settings.
  const url = useStartup(() => serverUrl());
  if (!keepServerUrl) return null;
  return (
    <MenuRow icon="server-outline" label={nameOfServer(url)} detail={t('yourServer')} href="/server?change=true" />
  );
}
