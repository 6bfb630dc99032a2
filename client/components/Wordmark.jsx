import { Image, View } from 'react-native';
import { APP_NAME } from '#domain/brand.js';
import mark from '@/assets/splash.png';
import { Text } from './Text';

export function Wordmark() {
  return (
    <View className="items-center gap-2">
      <Image aria-hidden source={mark} style={{ width: 64, height: 64 }} />
      <Text variant="stat">{APP_NAME}</Text>
    </View>
  );
}
