import { router } from 'expo-router';
import { useMarkRead } from './queries';

// A push comes from outside the app, so only a path of our own is followed.
const isOwnPath = (link) => typeof link === 'string' && /^\/(?![/\\])/.test(link);

export function useOpenNotification() {
  const markRead = useMarkRead();
  return ({ id, link, readAt }) => {
    // Offline it stays unread, and still opens.
    if (id && !readAt) markRead.run(id).catch(() => {});
    if (isOwnPath(link)) router.push(link);
  };
}
