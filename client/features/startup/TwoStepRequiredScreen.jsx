import { useTranslation } from 'react-i18next';
import { Button, CenteredScreen } from '@/components';
import { askToSignOut } from '@/features/auth/askToSignOut';
import { OtherWorkspaces } from '@/features/auth/OtherWorkspaces';
import { TwoStepSetUp } from '@/features/security/TwoStepSetUp';
import { useMe } from '@/store';

export function TwoStepRequiredScreen() {
  const { t } = useTranslation('security');
  return (
    <CenteredScreen title={t('twoStep.title')} message={t('twoStep.requiredBy', { name: useMe().workspace?.name })}>
      <TwoStepSetUp isGate />
      <OtherWorkspaces />
      <Button variant="link" title={t('signOut')} onPress={() => askToSignOut({ onlyIfUnsent: true })} />
    </CenteredScreen>
  );
}
