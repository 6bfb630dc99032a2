import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { IconSquare, Section, Text, Touchable, usePageWidth } from '@/components';
import { useEntries } from '../registry/useEntries';

const TILE_WIDTH = 112;

export function Tiles() {
  const { t } = useTranslation('home');
  const tiles = useEntries('tiles');
  const [width, { fontScale }] = [usePageWidth(), useWindowDimensions()];
  const columns = Math.min(Math.max(Math.floor((width - 24) / (TILE_WIDTH * fontScale)), 2), 5);
  if (!tiles.length) return null;
  return (
    <Section title={t('modules')}>
      <View className="-m-1 flex-row flex-wrap">
        {tiles.map(({ key, label, icon, href }) => (
          <View key={key} className="p-1" style={{ width: `${Math.floor(10_000 / columns) / 100}%` }}>
            <Touchable href={href} className="grow items-center gap-2 rounded-xl border border-line py-3">
              <IconSquare name={icon} size={40} tone="tint" />
              <Text variant="label" tone="title" className="max-w-full text-center">
                {t(label)}
              </Text>
            </Touchable>
          </View>
        ))}
      </View>
    </Section>
  );
}
