import { Pressable, View } from 'react-native';

// In a browser the motion is CSS, in public/page.css, which keeps Reanimated out of the bundle.
export function SpringPressable({ wide, className = '', ...props }) {
  return <Pressable {...props} className={`press ${wide ? 'press-wide' : ''} ${className}`} />;
}

export function Enter({ far, className = '', ...props }) {
  return <View {...props} className={`enter ${far ? 'enter-far' : ''} ${className}`} />;
}
