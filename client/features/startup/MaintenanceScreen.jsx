import { useTranslation } from 'react-i18next';
import { Button, CenteredScreen } from '@/components';
import { ServerLine } from '@/features/auth/ServerLine';
import { toast } from '@/store';
import { useSession } from '@/store/session';
import { useStartup } from '@/store/startup';
import { fetchSettings } from './queries';

export function MaintenanceScreen() {
  const { t } = useTranslation('startup');
  const isSignedIn = useSession(({ me }) => Boolean(me));
  const message = useStartup(({ settings }) => settings?.maintenanceMessage);

  async function retry() {
    await fetchSettings();
    if (useStartup.getState().settings.maintenance) toast(t('maintenance.still'), 'neutral');
  }
  return (
    <CenteredScreen title={t('maintenance.title')} message={message || t('maintenance.message')}>
      <Button title={t('retry')} icon="refresh" onPress={retry} />
      {isSignedIn ? null : <ServerLine />}
    </CenteredScreen>
  );
}
