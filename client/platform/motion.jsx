import { cssInterop } from 'nativewind';
import { Pressable } from 'react-native';
import Animated, { FadeInDown, useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const SPRING = { duration: 200, dampingRatio: 0.6 };

// Reanimated itself skips these under reduced motion.
export function SpringPressable({ wide, style, ...props }) {
  const scale = useSharedValue(1);
  const pressed = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <AnimatedPressable
      {...props}
      style={[style, pressed]}
      onPressIn={() => scale.set(withSpring(wide ? 0.98 : 0.95, SPRING))}
      onPressOut={() => scale.set(withSpring(1, SPRING))}
    />
  );
}

export function Enter({ far, ...props }) {
  const rise = FadeInDown.duration(160).withInitialValues({ transform: [{ translateY: far ? 96 : 8 }] });
  return <Animated.View entering={rise} {...props} />;
}

cssInterop(SpringPressable, { className: 'style' });
cssInterop(Enter, { className: 'style' });
