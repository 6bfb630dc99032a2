import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button, Notice, TextField } from '@/components';
import { useInviteCode } from '@/features/startup/usePendingLink';

export function EmailField() {
  const { t } = useTranslation('auth');
  return <TextField name="email" kind="email" label={t('email')} autoComplete="email" />;
}

export function InvitedNotice() {
  const { t } = useTranslation('auth');
  return useInviteCode() ? <Notice tone="accent" icon="mail-open-outline" message={t('invited')} /> : null;
}

export const BackToSignIn = ({ title }) => (
  <Button variant="link" title={title} onPress={() => router.dismissTo('/sign-in')} />
);
