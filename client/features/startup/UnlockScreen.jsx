import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, CenteredScreen } from '@/components';
import { askToSignOut } from '@/features/auth/askToSignOut';
import { useMe } from '@/store';
import { lockIfWanted, unlock, unlockWhenInFront } from '../lock/lock';

export function UnlockScreen() {
  const { t } = useTranslation('startup');
  const { email } = useMe();
  useEffect(() => unlockWhenInFront(), []);
  return (
    <CenteredScreen title={t('unlock.title')} message={email}>
      <Button title={t('unlock.action')} icon="finger-print" variant="outline" onPress={unlock} />
      <Button
        title={t('unlock.usePassword')}
        variant="link"
        onPress={() => askToSignOut({ onlyIfUnsent: true }).then(lockIfWanted)}
      />
    </CenteredScreen>
  );
}
