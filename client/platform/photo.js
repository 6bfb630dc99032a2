import { File } from 'expo-file-system';
import { Platform } from 'react-native';

// Android's picker hands over a new PNG or JPEG, but still gives the name, type and size of the original.
export function asHandedOver(image) {
  if (Platform.OS !== 'android') return image;
  const [extension, mimeType] = image.uri.endsWith('.png') ? ['png', 'image/png'] : ['jpg', 'image/jpeg'];
  const original = image.fileName ?? image.uri.split('/').pop();
  const fileName = `${original.replace(/\.\w+$/, '')}.${extension}`;
  return { ...image, mimeType, fileName, fileSize: new File(image.uri).size };
}
