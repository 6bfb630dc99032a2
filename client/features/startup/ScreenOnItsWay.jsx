import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, Skeleton } from '@/components';
import { awaitRest } from '@/platform/rest';

// In a browser, for a screen that is opened before its code has arrived.
export function ScreenOnItsWay() {
  const { t } = useTranslation();
  useEffect(awaitRest, []);
  return (
    <Screen title={t('loading')}>
      <Skeleton />
    </Screen>
  );
}
