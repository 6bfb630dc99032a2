import { View } from 'react-native';
import { Text } from './Text';

export function initialsOf(name) {
  const words = name?.match(/[\p{L}\p{N}]\S*/gu) ?? [];
  const ends = words.length > 1 ? [words[0], words.at(-1)] : words;
  return ends.map(([letter]) => letter.toUpperCase()).join('');
}

export function Avatar({ name, size = 40, tone = 'accent' }) {
  const isFilled = tone === 'accent';
  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-full ${isFilled ? 'bg-accent' : 'bg-tint'}`}
      style={{ width: size, height: size }}
    >
      <Text
        weight="bold"
        tone={isFilled ? 'on-accent' : 'accent'}
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
      >
        {initialsOf(name)}
      </Text>
    </View>
  );
}
