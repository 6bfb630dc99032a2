import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { resetPasswordSchema } from '#domain/schemas/accounts.js';
import { Button, CenteredScreen, Form, goBack, PasswordField, SubmitButton, TextField } from '@/components';
import { toast } from '@/store';
import { useResetPassword } from './queries';

export function ResetPasswordScreen() {
  const { t } = useTranslation('auth');
  const { code = '' } = useLocalSearchParams();
  const reset = useResetPassword();

  async function submit(value) {
    await reset.run(value);
    toast(t('reset.done'));
    router.replace('/sign-in');
  }
  return (
    <CenteredScreen title={t('reset.title')}>
      <Form schema={resetPasswordSchema} initialValues={{ code, password: '' }} onSubmit={submit}>
        {code ? null : <TextField name="code" kind="code" label={t('reset.code')} icon="key-outline" />}
        <PasswordField name="password" isNew label={t('reset.password')} help={t('passwordHelp')} className="mb-2" />
        <SubmitButton title={t('reset.action')} />
      </Form>
      <Button variant="link" title={t('cancel')} onPress={goBack} />
    </CenteredScreen>
  );
}
