import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, SwitchInput } from '@/components';
import { hasBiometrics } from '@/platform/biometrics';
import { setWantsLock, wantsLock } from './lock';

export function LockSwitch() {
  const { t } = useTranslation('startup');
  const [isOn, setOn] = useState(wantsLock);
  const [isPossible, setPossible] = useState(isOn);
  useEffect(() => void hasBiometrics().then((has) => has && setPossible(true)), []);
  if (!isPossible) return null;

  async function change(isWanted) {
    await setWantsLock(isWanted);
    setOn(wantsLock());
  }
  return (
    <Card outlined>
      <SwitchInput label={t('unlock.setting')} help={t('unlock.help')} value={isOn} onChange={change} />
    </Card>
  );
}
