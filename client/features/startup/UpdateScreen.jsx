import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';
import { Button, Card, CenteredScreen, KeyValue, Notice } from '@/components';
import { ServerLine } from '@/features/auth/ServerLine';
import { installedVersion } from '@/platform/device';
import { openLink } from '@/platform/links';
import { reloadPage } from '@/platform/page';
import { useStartup } from '@/store/startup';

function useIgnoredBackButton() {
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => listener.remove();
  }, []);
}

export function UpdateScreen() {
  const { t } = useTranslation('startup');
  const { minVersion, storeUrl } = useStartup(({ settings }) => settings);
  useIgnoredBackButton();
  return (
    <CenteredScreen title={t('update.title')} message={t('update.message')}>
      <Card>
        <KeyValue label={t('update.installed')} value={installedVersion()} />
        <KeyValue label={t('update.required')} value={minVersion} strong />
      </Card>
      <Button
        title={t('update.action')}
        icon="download-outline"
        disabled={!storeUrl}
        onPress={() => openLink(storeUrl)}
      />
      {reloadPage ? (
        <Button title={t('update.reload')} icon="refresh" variant="secondary" onPress={reloadPage} />
      ) : null}
      {storeUrl ? null : <Notice message={t('update.noStore')} />}
      <ServerLine />
    </CenteredScreen>
  );
}
