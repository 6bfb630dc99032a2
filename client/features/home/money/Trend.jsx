import { View } from 'react-native';

const HEIGHT = 32;

// A few small columns without a scale. The one at `marked` stands out, and those below zero are red.
export function Trend({ values, marked }) {
  const most = Math.max(...values.map(Math.abs), 1);
  const groundOf = (value, at) => (value < 0 ? 'bg-danger' : at === marked ? 'bg-accent' : 'bg-line');
  return (
    <View aria-hidden className="flex-row items-end gap-[3px]" style={{ height: HEIGHT }}>
      {values.map((value, at) => (
        <View
          key={at}
          className={`rounded-sm ${values.length > 8 ? 'w-1' : 'w-2.5'} ${groundOf(value, at)}`}
          style={{ height: Math.max((Math.abs(value) / most) * HEIGHT, 2) }}
        />
      ))}
    </View>
  );
}
