import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, CenteredScreen } from '@/components';
import { useMe } from '@/store';
import { lockIfWanted, unlock } from './lock';
import { signOut } from './queries';

export function UnlockScreen() {
  const { t } = useTranslation('startup');
  const { email } = useMe();
  useEffect(() => void unlock(), []);
  return (
    <CenteredScreen title={t('unlock.title')} message={email}>
      <Button title={t('unlock.action')} icon="finger-print" variant="outline" onPress={unlock} />
      <Button title={t('unlock.usePassword')} variant="link" onPress={() => signOut().then(lockIfWanted)} />
    </CenteredScreen>
  );
}
