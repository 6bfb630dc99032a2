import { useTranslation } from 'react-i18next';
import { TextField } from '@/components';

export function SecondStepField(props) {
  const { t } = useTranslation('security');
  return (
    <TextField
      name="code"
      kind="code"
      icon="keypad-outline"
      autoComplete="one-time-code"
      label={t('code')}
      help={t('codeHelp')}
      {...props}
    />
  );
}
