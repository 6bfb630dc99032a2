import { useTranslation } from 'react-i18next';
import { MenuRow } from '@/components';
import { askToSignOut } from './askToSignOut';

export function SignOutRow() {
  const { t } = useTranslation('auth');
  return <MenuRow danger icon="log-out-outline" label={t('signOut')} onPress={askToSignOut} />;
}
