import { endSession, post, reloadMe, showAs, startSession, useWrite } from '@/api';
import { deviceName } from '@/platform/device';

export { signOut } from '@/api';

const useAnonymous = (url, onSuccess) =>
  useWrite((body) => post(url, body, { anonymous: true }), { refresh: false, onSuccess });

const useNewSession = (url) =>
  useWrite((body) => post(url, { ...body, device: deviceName() }, { anonymous: true }), {
    refresh: false,
    onSuccess: startSession,
  });

export const useSignIn = () => useNewSession('/auth/login');
export const useSignUp = () => useNewSession('/auth/signup');
export const useForgotPassword = () => useAnonymous('/auth/forgot-password');
export const useResetPassword = () => useAnonymous('/auth/reset-password', endSession);

const ENTERS_WORKSPACE = { refresh: false, onSuccess: reloadMe };
export const useCreateWorkspace = () => useWrite((body) => post('/workspaces', body), ENTERS_WORKSPACE);
export const useJoinWorkspace = () => useWrite((body) => post('/invites/accept', body), ENTERS_WORKSPACE);
export const useSwitchWorkspace = () =>
  useWrite((id) => post('/me/workspace', { id }), { refresh: false, onSuccess: showAs });
export const useLeaveWorkspace = () => useWrite((body) => post('/me/leave', body), ENTERS_WORKSPACE);
