import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { forgotPasswordSchema } from '#domain/schemas/accounts.js';
import { CenteredScreen, Form, Notice, SubmitButton } from '@/components';
import { BackToSignIn, EmailField } from './parts';
import { useForgotPassword } from './queries';

export function ForgotPasswordScreen() {
  const { t } = useTranslation('auth');
  const forgot = useForgotPassword();
  const [outcome, setOutcome] = useState(null);
  const ask = async (value) => setOutcome({ ...value, ...(await forgot.run(value)) });
  return (
    <CenteredScreen title={t('forgot.title')} message={t('forgot.message')}>
      <Form schema={forgotPasswordSchema} initialValues={{ email: '' }} onSubmit={ask}>
        <EmailField />
        {outcome?.mailAvailable ? <Notice tone="good" message={t('forgot.sent', outcome)} /> : null}
        {outcome && !outcome.mailAvailable ? <Notice tone="waiting" message={t('forgot.noMail')} /> : null}
        <SubmitButton title={t('forgot.action')} className="mt-2" />
      </Form>
      <BackToSignIn title={t('backToSignIn')} />
    </CenteredScreen>
  );
}
