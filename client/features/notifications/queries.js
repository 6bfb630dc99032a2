import { post, put, usePagedList, useRecord, useWrite } from '@/api';

export { beforeSignOut } from '@/api';

export const useNotifications = (filters) => usePagedList('/notifications', filters);
export const useUnreadCount = () => useRecord('/notifications/unread').data?.count ?? 0;
export const useMarkRead = () => useWrite((id) => post(`/notifications/${id}/read`), { quiet: true });
export const useMarkAllRead = () => useWrite(() => post('/notifications/read'));

// The server ties the token to this session, so signing out removes it.
export const useRegisterPushToken = () =>
  useWrite((token) => put('/push-token', { token }), { quiet: true, refresh: false });
