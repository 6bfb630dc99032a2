import { ActivityIndicator, View } from 'react-native';
import { useTranslation } from 'react-i18next';

export function SwitchingScreen() {
  const { t } = useTranslation('auth');
  return (
    <View className="flex-1 items-center justify-center bg-page">
      <ActivityIndicator aria-label={t('workspaces.switching')} />
    </View>
  );
}
