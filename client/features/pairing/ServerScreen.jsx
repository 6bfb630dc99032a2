import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { APP_SCHEME } from '#domain/brand.js';
import { Button, copy, Notice, QrCode, QueryState, Screen, Section, Text } from '@/components';
import { openLink } from '@/platform/links';
import { keepServerUrl, serverUrl } from '@/platform/serverAddress';
import { useStartup } from '@/store/startup';
import { serverUrlIn } from '@/features/auth/serverNames';
import { ChooseServer } from './ChooseServer';
import { usePairing } from './queries';
import { useStartPath } from './useStartPath';
import { ServerLine } from '@/features/auth/ServerLine';

function Code({ url, qr }) {
  const { t } = useTranslation('server');
  if (!url) return <Notice tone="waiting" icon="unlink-outline" message={t('pair.noAddress')} />;
  return (
    <>
      <Text>{t('pair.scan')}</Text>
      <QrCode {...qr} label={t('pair.code', { url })} />
      <Button variant="outline" icon="copy-outline" title={url} onPress={() => copy(url)} />
    </>
  );
}

// What the code leads to, in the phone's browser.
function OnThisDevice() {
  const { t } = useTranslation('server');
  const storeUrl = useStartup(({ settings }) => settings?.storeUrl);
  const startPath = useStartPath();
  const appLink = `${APP_SCHEME}://server?address=${encodeURIComponent(serverUrl())}`;
  return (
    <Section title={t('pair.onThisPhone')}>
      <Button icon="phone-portrait-outline" title={t('pair.openApp')} onPress={() => openLink(appLink)} />
      {storeUrl ? (
        <Button
          variant="secondary"
          icon="download-outline"
          title={t('pair.getApp')}
          onPress={() => openLink(storeUrl)}
        />
      ) : null}
      <Button variant="secondary" icon="globe-outline" title={t('pair.useBrowser')} href={startPath} />
      <Text variant="detail">{t('pair.install')}</Text>
    </Section>
  );
}

function Pairing() {
  const { t } = useTranslation('server');
  return (
    <Screen title={t('pair.title')} back={useStartPath()}>
      <QueryState query={usePairing()}>{(pairing) => <Code {...pairing} />}</QueryState>
      {keepServerUrl ? <ServerLine /> : <OnThisDevice />}
    </Screen>
  );
}

export function ServerScreen() {
  const { address, change } = useLocalSearchParams();
  const isChoosing = keepServerUrl && (address || change || !serverUrl());
  return isChoosing ? <ChooseServer suggested={serverUrlIn(address)} /> : <Pairing />;
}
