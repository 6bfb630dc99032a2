import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button, Notice, TextField } from '@/components';
import { useInviteCode } from './inviteCode';
import { useStartup } from '@/store/startup';

export const useIsByInvitation = () => useStartup(({ settings }) => settings?.signUpOpen === false);

// People paste the whole link as often as the code.
export const withBareCode = (values) => ({
  ...values,
  code: /[?&]code=([\w-]+)/.exec(values.code)?.[1] ?? values.code,
});

export function CodeField() {
  const { t } = useTranslation('auth');
  return (
    <TextField name="code" kind="code" label={t('welcome.code')} help={t('welcome.codeHelp')} icon="key-outline" />
  );
}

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
