import { useState } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { Line, Rect, Svg } from '@/platform/svg';
import { useColors } from '../colors';
import { Text } from '../Text';
import { scaleOf } from './scale';

const HEIGHT = 132;
const LABEL_WIDTH = 44;
const LETTER_WIDTH = 7.5;
const FILLED_SHARE = 0.66;

// A series over time. `bars` is [{ label, name, value }]: a short label for the axis, and a full name for the readout.
// The last column is read out above the chart until another is tapped. With `onOpen(index)`, a tap opens it instead.
export function ColumnChart({ bars, format = String, label, onOpen }) {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const [tapped, setTapped] = useState(null);
  const last = bars.length - 1;
  const chosen = Math.min(tapped ?? last, last);
  const longest = Math.max(...bars.map((bar) => String(bar.label).length));
  const labelWidth = Math.max(LABEL_WIDTH, longest * LETTER_WIDTH) * useWindowDimensions().fontScale;
  const labelEvery = width ? Math.ceil((labelWidth * bars.length) / width) : 1;
  const { zero, place } = scaleOf(
    bars.map(({ value }) => value),
    HEIGHT,
  );
  const slot = 100 / bars.length;
  const baseline = Math.min(HEIGHT - zero, HEIGHT - 0.5);

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-baseline gap-x-2">
        <Text variant="stat" tabular>
          {format(bars[chosen].value)}
        </Text>
        <Text variant="detail">{bars[chosen].name}</Text>
      </View>
      <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <Svg width="100%" height={HEIGHT} aria-hidden>
          {bars.map(({ name, value }, index) => {
            const { start, size } = place(value);
            return (
              <Rect
                key={name}
                x={`${slot * (index + (1 - FILLED_SHARE) / 2)}%`}
                width={`${slot * FILLED_SHARE}%`}
                y={HEIGHT - start - size}
                height={size}
                rx={3}
                fill={index === chosen ? colors['accent-text'] : colors.accent}
              />
            );
          })}
          <Line x1="0" x2="100%" y1={baseline} y2={baseline} stroke={colors.line} />
        </Svg>
        <View aria-hidden className="flex-row pt-1">
          {bars.map((bar, index) => (
            <View key={bar.name} className="flex-1 items-center">
              {(last - index) % labelEvery === 0 ? (
                <View style={{ width: labelWidth }}>
                  <Text variant="caption" numberOfLines={1} className="text-center">
                    {bar.label}
                  </Text>
                </View>
              ) : null}
            </View>
          ))}
        </View>
        <View role={onOpen ? 'group' : 'radiogroup'} aria-label={label} className="absolute inset-0 flex-row">
          {bars.map(({ name, value }, index) => (
            <Pressable
              key={name}
              {...(onOpen ? { role: 'button' } : { role: 'radio', 'aria-checked': index === chosen })}
              aria-label={`${name}: ${format(value)}`}
              onPress={() => (onOpen ?? setTapped)(index)}
              className="flex-1"
            />
          ))}
        </View>
      </View>
    </View>
  );
}
