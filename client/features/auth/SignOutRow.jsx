import { useTranslation } from 'react-i18next';
import { confirm, MenuRow } from '@/components';
import { signOut } from './queries';

export function SignOutRow() {
  const { t } = useTranslation('auth');
  async function ask() {
    const question = {
      title: t('signOutQuestion.title'),
      message: t('signOutQuestion.message'),
      confirmLabel: t('signOut'),
    };
    if (await confirm({ ...question, danger: true })) await signOut();
  }
  return <MenuRow danger icon="log-out-outline" label={t('signOut')} onPress={ask} />;
}
