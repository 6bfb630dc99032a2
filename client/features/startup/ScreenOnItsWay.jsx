import { useEffect } from 'react';
import { Screen, Skeleton } from '@/components';
import { awaitRest } from '@/platform/rest';

// In a browser, for a screen that is opened before its code has arrived.
export function ScreenOnItsWay() {
  useEffect(awaitRest, []);
  return (
    <Screen>
      <Skeleton />
    </Screen>
  );
}
