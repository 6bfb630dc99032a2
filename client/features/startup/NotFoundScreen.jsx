import { useTranslation } from 'react-i18next';
import { EmptyState, goBack, Screen } from '@/components';

export function NotFoundScreen() {
  const { t } = useTranslation('startup');
  const action = { label: t('notFound.action'), icon: 'arrow-back', writes: false, onPress: goBack };
  return (
    <Screen title={t('notFound.title')}>
      <EmptyState icon="help-outline" title={t('notFound.message')} action={action} />
    </Screen>
  );
}
