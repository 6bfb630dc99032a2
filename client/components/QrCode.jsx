import { View } from 'react-native';
import { Path, Rect, Svg } from '@/platform/svg';

const QUIET_ZONE = 4;

// Black on white in dark mode too, which is what cameras read.
export function QrCode({ size, path, label }) {
  const side = size + 2 * QUIET_ZONE;
  return (
    <View role="img" aria-label={label} className="items-center">
      <Svg width={200} height={200} viewBox={`${-QUIET_ZONE} ${-QUIET_ZONE} ${side} ${side}`}>
        <Rect x={-QUIET_ZONE} y={-QUIET_ZONE} width={side} height={side} fill="white" />
        <Path d={path} fill="black" />
      </Svg>
    </View>
  );
}
