import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Section } from '@/components';
import { FollowUpRow } from './FollowUpRow';
import { useFollowUps } from './queries';

const SHOWN = 4;

export function Today() {
  const { t } = useTranslation('followUps');
  const { items } = useFollowUps({ today: true, limit: SHOWN });
  if (!items?.length) return null;
  return (
    <Section title={t('today')} action={<Button variant="link" title={t('seeAll')} href="/follow-ups" />}>
      <View className="gap-2">
        {items.map((followUp) => (
          <FollowUpRow key={followUp.id} followUp={followUp} />
        ))}
      </View>
    </Section>
  );
}
