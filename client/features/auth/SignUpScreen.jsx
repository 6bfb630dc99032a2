import { useTranslation } from 'react-i18next';
import { signUpSchema } from '#domain/schemas/accounts.js';
import { CenteredScreen, Form, Notice, PasswordField, SubmitButton, TextField } from '@/components';
import { useStartup } from '@/store/startup';
import { BackToSignIn, EmailField, InvitedNotice } from './parts';
import { useSignUp } from './queries';

const BLANK = { displayName: '', email: '', password: '' };

export function SignUpScreen() {
  const { t, i18n } = useTranslation('auth');
  const signUp = useSignUp();
  const isByInvitation = useStartup(({ settings }) => settings?.signUpOpen === false);
  return (
    <CenteredScreen title={t('signUp.title')}>
      {isByInvitation ? <Notice message={t('signUp.closed')} /> : <InvitedNotice />}
      <Form
        schema={signUpSchema}
        initialValues={BLANK}
        onSubmit={(value) => signUp.run({ ...value, language: i18n.language })}
      >
        <TextField name="displayName" label={t('signUp.name')} icon="person-outline" autoComplete="name" />
        <EmailField />
        <PasswordField name="password" isNew label={t('password')} help={t('passwordHelp')} className="mb-2" />
        <SubmitButton title={t('signUp.action')} />
      </Form>
      <BackToSignIn title={t('signUp.toSignIn')} />
    </CenteredScreen>
  );
}
