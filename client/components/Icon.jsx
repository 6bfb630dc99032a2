import { View } from 'react-native';
import { Glyph } from '@/platform/Glyph';
import { useColors } from './colors';

export function Icon({ name, size = 20, tone = 'muted' }) {
  const colors = useColors();
  return <Glyph name={name} size={size} color={colors[tone]} />;
}

const SQUARES = {
  accent: ['bg-accent', 'white'],
  tint: ['bg-tint', 'accent-icon'],
  plain: ['', 'body'],
  neutral: ['bg-chip', 'body'],
  good: ['bg-good-tint', 'good'],
  waiting: ['bg-waiting-tint', 'waiting'],
  bad: ['bg-bad-tint', 'bad'],
};

export function IconSquare({ name, tone = 'accent', size = 36 }) {
  const [ground, color] = SQUARES[tone];
  return (
    <View className={`items-center justify-center rounded-md ${ground}`} style={{ width: size, height: size }}>
      <Icon name={name} size={Math.round(size * 0.55)} tone={color} />
    </View>
  );
}
