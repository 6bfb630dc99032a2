import { Image, View } from 'react-native';
import { useImageData } from '@/api/files';
import { Icon } from './Icon';

export function ServerImage({ url, label, resizeMode = 'contain', className = 'h-40 w-full' }) {
  const { data } = useImageData(url);
  return (
    <View
      role="img"
      aria-label={label}
      className={`items-center justify-center overflow-hidden rounded-lg bg-card ${className}`}
    >
      {data ? (
        <Image aria-hidden source={{ uri: data }} resizeMode={resizeMode} style={{ width: '100%', height: '100%' }} />
      ) : (
        <Icon name="image-outline" size={28} />
      )}
    </View>
  );
}
