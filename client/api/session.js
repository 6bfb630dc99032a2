import { useQuery } from '@tanstack/react-query';
import { AREAS, can, isModuleOn, MODULES } from '#domain/permissions.js';
import { i18n, speak } from '@/config/i18n';
import { forgetSharedFiles } from '@/platform/files';
import { storage } from '@/platform/storage';
import { openAccountStorage, wipeAccountStorage } from '@/store/accountStorage';
import { useSession } from '@/store/session';
import { toast } from '@/store/toasts';
import { reactions, request } from './http';
import { signOutLater, signOutOnServer } from './lateSignOut';
import { queryClient } from './queryClient';
import { keepQueriesOnDevice } from './savedQueries';
import { tokens } from './tokens';
import { waitAtMost } from './waitAtMost';

const ME = 'session.me';
const SIGN_OUT_TIMEOUT = 2000;
const LANGUAGE_TIMEOUT = 3000;
const signOutTasks = new Set();
const losses = new Set();
let saved = null;
let switching = null;

// Everything that decides what an account may read.
const reachOf = (me) => [
  `${me.workspace?.id} ${me.kind} ${me.clientId}`,
  ...MODULES.filter((module) => isModuleOn(me.workspace, module)).map((module) => `module ${module}`),
  ...AREAS.filter((area) => can(me, area, 'view')),
];
const hasLostReach = (before, after) => reachOf(before).some((it) => !reachOf(after).includes(it));

function setMe(me) {
  const before = useSession.getState().me;
  if (JSON.stringify(me) === JSON.stringify(before)) return;
  if (before?.id === me.id && hasLostReach(before, me)) saved.forgetAll();
  if (me.language) speak(me.language);
  useSession.setState({ me });
  storage.write(ME, me);
}

async function openAccount(me) {
  if (me.language) await waitAtMost(LANGUAGE_TIMEOUT, speak(me.language));
  saved?.stop();
  saved = await keepQueriesOnDevice(await openAccountStorage(me.id));
  setMe(me);
}

// The screens close first, so that none carries typing or answers over. Drafts and queued chat stay with their workspace.
async function switchTo(me) {
  useSession.setState({ isSwitching: true });
  try {
    await new Promise((resolve) => setTimeout(resolve));
    saved.dropSaved();
    queryClient.clear();
    if (tokens.get()) await openAccount(me);
  } finally {
    useSession.setState({ isSwitching: false });
  }
}

// Takes the server's word on who the session is now. Each workspace has a user of its own.
export async function showAs(me) {
  while (switching) await switching;
  const shown = useSession.getState().me;
  if (!shown) return openAccount(me);
  if (shown.id === me.id) return setMe(me);
  return (switching = switchTo(me).finally(() => (switching = null)));
}

// Forgets the account on this device, without telling the server.
export async function endSession() {
  saved?.stop();
  const forgotten = [tokens.clear(), storage.remove(ME), wipeAccountStorage()];
  useSession.setState({ me: null });
  queryClient.clear();
  forgetSharedFiles();
  await Promise.all(forgotten);
}

// `describe` answers a sentence about work that a session's end takes with it, if there is any.
export const tellAtSessionEnd = (describe) => void losses.add(describe);

reactions.sessionEnded = () => {
  const sentences = [i18n.t('errors.signedOut'), ...[...losses].map((describe) => describe())];
  if (useSession.getState().me) toast(sentences.filter(Boolean).join(' '), 'waiting');
  return endSession();
};

// Takes the answer of a sign-in or a sign-up.
export async function startSession(answer) {
  if (useSession.getState().me?.id !== answer.user.id) await endSession();
  await tokens.save(answer);
  await openAccount(answer.user);
}

export async function reloadMe() {
  const asked = useSession.getState().me?.id;
  const me = await request({ url: '/me', headers: { 'Workspace-Id': undefined } });
  if (!tokens.get()) return null;
  // An answer that was on its way during a switch may be from before it.
  if (asked === useSession.getState().me?.id) await showAs(me);
  return me;
}

reactions.standingChanged = () => queryClient.invalidateQueries({ queryKey: ['session'] }, { cancelRefetch: false });

export async function restoreSession() {
  const [stored, me] = await Promise.all([tokens.load(), storage.read(ME)]);
  if (stored) await (me ? openAccount(me) : reloadMe());
}

// For a start that found tokens, but could not learn whose they are.
export async function resumeSession() {
  if (tokens.get() && !useSession.getState().me) await reloadMe().catch(() => {});
}

// As a query, the user is read again whenever everything else is.
export const useCurrentMe = () => useQuery({ queryKey: ['session'], queryFn: reloadMe });

// The task runs while the tokens are still good. Answers the function that takes it off again.
export function beforeSignOut(task) {
  signOutTasks.add(task);
  return () => signOutTasks.delete(task);
}

export async function signOut() {
  const tellServer = async () => {
    await Promise.allSettled([...signOutTasks].map(async (task) => task()));
    await signOutOnServer(tokens.get().refreshToken);
    return true;
  };
  // Signing out must work without a connection too.
  const isTold = await waitAtMost(SIGN_OUT_TIMEOUT, tellServer()).catch(() => false);
  if (!isTold && tokens.get()) await signOutLater(tokens.get().refreshToken);
  await endSession();
}
