import { router } from 'expo-router';
import { useSwitchWorkspace } from '@/features/auth/queries';
import { useMe } from '@/store';
import { useMarkRead } from './queries';

// A push comes from outside the app, so only a path of our own is followed.
const isOwnPath = (link) => typeof link === 'string' && /^\/(?![/\\])/.test(link);

export function useOpenNotification() {
  const [me, markRead, move] = [useMe(), useMarkRead(), useSwitchWorkspace()];
  async function openElsewhere({ id, link, workspaceId }) {
    await move.run(workspaceId);
    if (id) markRead.run(id).catch(() => {});
    // After the other workspace's screens have opened.
    if (isOwnPath(link)) setTimeout(() => router.push(link));
  }
  return ({ id, link, readAt, workspaceId }) => {
    // A failure shows itself.
    if (workspaceId && workspaceId !== me.workspace?.id)
      return void openElsewhere({ id, link, workspaceId }).catch(() => {});
    // Offline it stays unread, and still opens.
    if (id && !readAt) markRead.run(id).catch(() => {});
    if (isOwnPath(link)) router.push(link);
  };
}
