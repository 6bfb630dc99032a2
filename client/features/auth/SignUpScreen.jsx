import { useTranslation } from 'react-i18next';
import { signUpSchema } from '#domain/schemas/accounts.js';
import { CenteredScreen, Form, Notice, PasswordField, SubmitButton, TextField } from '@/components';
import { ServerLine } from './ServerLine';
import { keepInviteCode, useInviteCode } from './inviteCode';
import { BackToSignIn, CodeField, EmailField, InvitedNotice, useIsByInvitation, withBareCode } from './parts';
import { useSignUp } from './queries';

const BLANK = { displayName: '', email: '', password: '' };

export function SignUpScreen() {
  const { t, i18n } = useTranslation('auth');
  const signUp = useSignUp();
  const [isByInvitation, code = ''] = [useIsByInvitation(), useInviteCode()];
  async function submit(value) {
    await signUp.run({ ...value, language: i18n.language });
    if (value.code) keepInviteCode(value.code);
  }
  return (
    <CenteredScreen title={t('signUp.title')}>
      <ServerLine />
      {isByInvitation ? <Notice message={t('signUp.closed')} /> : <InvitedNotice />}
      <Form schema={signUpSchema} initialValues={{ ...BLANK, code }} prepare={withBareCode} onSubmit={submit}>
        {isByInvitation ? <CodeField /> : null}
        <TextField name="displayName" label={t('signUp.name')} icon="person-outline" autoComplete="name" />
        <EmailField />
        <PasswordField name="password" isNew label={t('password')} help={t('passwordHelp')} className="mb-2" />
        <SubmitButton title={t('signUp.action')} />
      </Form>
      <BackToSignIn title={t('signUp.toSignIn')} />
    </CenteredScreen>
  );
}
