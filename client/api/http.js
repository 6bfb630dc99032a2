import { create, isCancel } from 'axios';
import { i18n } from '@/config/i18n';
import { installedVersion } from '@/platform/device';
import { serverUrl } from '@/platform/serverAddress';
import { useSession } from '@/store/session';
import { ApiError, toApiError } from './errors';
import { tokens } from './tokens';

export const apiUrl = () => `${serverUrl()}/api`;

// Each call names its `baseURL`, as the server can change.
export const transport = create({ timeout: 30_000, allowAbsoluteUrls: false });

// Set by the modules that act on them, which themselves make requests.
export const reactions = { sessionEnded() {}, noAnswer() {}, settingsChanged() {}, standingChanged() {} };

export function noticeSettings({ code }) {
  if (code === 'maintenance' || code === 'updateRequired') reactions.settingsChanged();
  if (code === 'workspaceChanged' || code === 'twoStepRequired') reactions.standingChanged();
}

// The server refuses a call that names another workspace than the session's, which a second tab may have moved.
export const shownWorkspaceId = () => useSession.getState().me?.workspace?.id;

async function send({ anonymous, ...config }) {
  const token = anonymous ? null : tokens.get()?.accessToken;
  const headers = {
    'Accept-Language': i18n.language,
    'App-Version': installedVersion(),
    Authorization: token && `Bearer ${token}`,
    ...config.headers,
  };
  try {
    return await transport.request({ baseURL: apiUrl(), ...config, headers });
  } catch (failure) {
    if (isCancel(failure)) throw failure;
    const error = toApiError(failure);
    if (error.status === 0) reactions.noAnswer();
    noticeSettings(error);
    throw error;
  }
}

async function renewTokens() {
  try {
    // Another browser tab may have rotated the tokens, or signed out.
    const stored = await tokens.load();
    if (!stored) throw new ApiError({ status: 401, code: 'signedOut' });
    const { data } = await send({
      method: 'post',
      url: '/auth/refresh',
      data: { refreshToken: stored.refreshToken },
      anonymous: true,
    });
    if (tokens.get()?.refreshToken === stored.refreshToken) await tokens.save(data);
  } catch (error) {
    // Only a refusal ends the session. A lost connection or a busy server does not.
    if (error.status === 401) await reactions.sessionEnded();
    throw error;
  }
}

let renewal = null;
const refreshTokens = () => (renewal ??= renewTokens().finally(() => (renewal = null)));

export async function respond(asked) {
  // Fixed now, so that a second try after new tokens is still for the same server and workspace.
  const config = { baseURL: apiUrl(), ...asked, headers: { 'Workspace-Id': shownWorkspaceId(), ...asked.headers } };
  const usedTokens = tokens.get();
  try {
    return await send(config);
  } catch (error) {
    if (error.status !== 401 || config.anonymous || !usedTokens || !tokens.get()) throw error;
    if (config.baseURL !== apiUrl()) throw error;
    if (tokens.get().accessToken === usedTokens.accessToken) await refreshTokens();
    return send(config);
  }
}

// Takes an axios config, with `url` relative to /api, and answers the body.
export const request = async (config) => (await respond(config)).data;
