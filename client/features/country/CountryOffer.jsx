import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, Text } from '@/components';
import { useSaveWorkspace } from '@/features/settings/queries';

// Shown to a workspace that is older than the choice, until it chooses or declines.
export function CountryOffer() {
  const { t } = useTranslation('country');
  const saveWorkspace = useSaveWorkspace();
  return (
    <Card outlined className="gap-2">
      <Text variant="heading">{t('offer.title')}</Text>
      <Text variant="detail">{t('offer.message')}</Text>
      <View className="flex-row flex-wrap gap-2">
        <Button small title={t('choose')} href="/settings/country" className="grow" />
        <Button
          small
          writes
          variant="secondary"
          title={t('offer.decline')}
          onPress={() => saveWorkspace.run({ offersCountry: false })}
        />
      </View>
    </Card>
  );
}
