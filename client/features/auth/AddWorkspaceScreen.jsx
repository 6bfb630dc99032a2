import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, SegmentedTabs } from '@/components';
import { useIsByInvitation } from './parts';
import { CreateWorkspace, JoinWorkspace } from './WelcomeScreen';

export function AddWorkspaceScreen() {
  const { t } = useTranslation('auth');
  const [{ code }, isByInvitation] = [useLocalSearchParams(), useIsByInvitation()];
  const [way, choose] = useState(code || isByInvitation ? 'join' : 'create');
  const ways = ['create', 'join'].map((value) => ({ value, label: t(`welcome.${value}Tab`) }));
  return (
    <Screen title={t('workspaces.add')}>
      {isByInvitation ? null : <SegmentedTabs options={ways} value={way} onChange={choose} />}
      {way === 'create' ? <CreateWorkspace /> : <JoinWorkspace code={code} />}
    </Screen>
  );
}
