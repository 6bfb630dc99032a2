import { View } from 'react-native';
import { Rect, Svg } from '@/platform/svg';
import { Pane } from '../Card';
import { useColors } from '../colors';
import { Text } from '../Text';
import { scaleOf } from './scale';

const THICKNESS = 10;

// One named bar to a row. `bars` is [{ label, value; href }], and `format` spells a value.
export function BarChart({ bars, format = String, label }) {
  const colors = useColors();
  const { place } = scaleOf(
    bars.map(({ value }) => value),
    100,
  );
  return (
    <View role="group" aria-label={label}>
      {bars.map(({ label: name, value, href }, index) => {
        const { start, size } = place(value);
        return (
          <Pane key={index} href={href} className="min-h-11 justify-center gap-1 py-1">
            <View className="flex-row justify-between gap-3">
              <Text variant="detail" tone="body" numberOfLines={1} className="shrink">
                {name}
              </Text>
              <Text variant="label" tone="title" tabular>
                {format(value)}
              </Text>
            </View>
            <Svg width="100%" height={THICKNESS} aria-hidden>
              <Rect width="100%" height={THICKNESS} rx={3} fill={colors.line} opacity={0.5} />
              <Rect
                x={`${start}%`}
                width={`${size}%`}
                height={THICKNESS}
                rx={3}
                fill={value < 0 ? colors.muted : colors.accent}
              />
            </Svg>
          </Pane>
        );
      })}
    </View>
  );
}
