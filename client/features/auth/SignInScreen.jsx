import { Redirect } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { signInSchema } from '#domain/schemas/accounts.js';
import { Button, CenteredScreen, Form, PasswordField, SubmitButton } from '@/components';
import { SecondStepField } from '@/features/security/SecondStepField';
import { ServerLine } from './ServerLine';
import { DeleteAccountLink } from '@/features/settings/DeleteAccount';
import { serverUrl } from '@/platform/serverAddress';
import { EmailField, InvitedNotice } from './parts';
import { useSignIn } from './queries';

export function SignInScreen() {
  const { t } = useTranslation('auth');
  const signIn = useSignIn();
  const [disabledEmail, setDisabledEmail] = useState(null);
  const [asksCode, setAsksCode] = useState(false);
  const submit = (value) =>
    signIn.run(value).catch((error) => {
      setDisabledEmail(error.code === 'accountDisabled' ? value.email : null);
      if (error.code !== 'codeRequired' || asksCode) throw error;
      // The new field says all there is to say.
      error.isShown = true;
      setAsksCode(true);
    });
  if (!serverUrl()) return <Redirect href="/server" />;
  return (
    <CenteredScreen title={t('signIn.title')} message={t('signIn.message')}>
      <ServerLine />
      <InvitedNotice />
      <Form schema={signInSchema} initialValues={{ email: '', password: '' }} onSubmit={submit}>
        <EmailField />
        <PasswordField name="password" label={t('password')} className="mb-2" />
        {asksCode ? <SecondStepField autoFocus /> : null}
        <SubmitButton title={t('signIn.action')} />
      </Form>
      {disabledEmail ? (
        <DeleteAccountLink disabledEmail={disabledEmail} asksCode={asksCode} onDeleted={() => setDisabledEmail(null)} />
      ) : null}
      <Button variant="outline" title={t('signIn.toSignUp')} href="/sign-up" />
      <Button variant="link" title={t('signIn.forgot')} href="/forgot-password" />
    </CenteredScreen>
  );
}
