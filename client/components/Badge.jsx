import { View } from 'react-native';
import { TONES } from './colors';
import { Text } from './Text';

export function Badge({ label, tone = 'neutral' }) {
  const { ground, text } = TONES[tone];
  return (
    <View className="shrink flex-row">
      <View className={`shrink rounded-xl px-2.5 py-0.5 ${tone === 'neutral' ? 'bg-line' : ground}`}>
        <Text variant="caption" weight="semibold" tone={text}>
          {label}
        </Text>
      </View>
    </View>
  );
}
