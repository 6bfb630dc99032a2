import * as Linking from 'expo-linking';
import { Share } from 'react-native';
import { errand } from './errands';

export const openLink = (url) => Linking.openURL(url);

// Answers whether a share sheet took the link.
export const shareLink = (url) => errand(Share.share({ message: url })).then(() => true);

// businesssuite://join?code=1, https://host/join?code=1 and exp://host/--/join?code=1 all mean /join?code=1.
const pathOf = (url) => `/${url.replace(/^(exp|https?):\/\/[^/]*(\/--)?|^[\w.+-]+:/, '').replace(/^\/+/, '')}`;

export function watchIncomingLinks(onPath) {
  const first = Linking.getLinkingURL();
  if (first) onPath(pathOf(first));
  const listener = Linking.addEventListener('url', ({ url }) => onPath(pathOf(url)));
  return () => listener.remove();
}
