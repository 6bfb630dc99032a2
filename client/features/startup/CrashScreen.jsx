import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components';
import { hideSplash } from '@/platform/page';

export function CrashScreen({ retry }) {
  const { t } = useTranslation('startup');
  useEffect(() => void hideSplash(), []);
  const action = { label: t('retry'), icon: 'refresh', writes: false, onPress: retry };
  return (
    <View className="flex-1 justify-center bg-page">
      <EmptyState icon="alert-circle-outline" title={t('crash.title')} message={t('crash.message')} action={action} />
    </View>
  );
}
