import { endSession, post, reloadMe, startSession, useWrite } from '@/api';

export { signOut } from '@/api';

const useAnonymous = (url, onSuccess) =>
  useWrite((body) => post(url, body, { anonymous: true }), { refresh: false, onSuccess });

export const useSignIn = () => useAnonymous('/auth/login', startSession);
export const useSignUp = () => useAnonymous('/auth/signup', startSession);
export const useForgotPassword = () => useAnonymous('/auth/forgot-password');
export const useResetPassword = () => useAnonymous('/auth/reset-password', endSession);

const ENTERS_WORKSPACE = { refresh: false, onSuccess: reloadMe };
export const useCreateWorkspace = () => useWrite((body) => post('/workspaces', body), ENTERS_WORKSPACE);
export const useJoinWorkspace = () => useWrite((body) => post('/invites/accept', body), ENTERS_WORKSPACE);
