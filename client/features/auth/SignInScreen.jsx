import { useTranslation } from 'react-i18next';
import { signInSchema } from '#domain/schemas/accounts.js';
import { Button, CenteredScreen, Form, PasswordField, SubmitButton } from '@/components';
import { EmailField, InvitedNotice } from './parts';
import { useSignIn } from './queries';

export function SignInScreen() {
  const { t } = useTranslation('auth');
  const signIn = useSignIn();
  return (
    <CenteredScreen title={t('signIn.title')} message={t('signIn.message')}>
      <InvitedNotice />
      <Form schema={signInSchema} initialValues={{ email: '', password: '' }} onSubmit={(value) => signIn.run(value)}>
        <EmailField />
        <PasswordField name="password" label={t('password')} className="mb-2" />
        <SubmitButton title={t('signIn.action')} />
      </Form>
      <Button variant="outline" title={t('signIn.toSignUp')} href="/sign-up" />
      <Button variant="link" title={t('signIn.forgot')} href="/forgot-password" />
    </CenteredScreen>
  );
}
