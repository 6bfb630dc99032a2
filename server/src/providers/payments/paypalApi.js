import { digest } from '#server/config/secret.js';
import { failureFor, ProviderFailure, when } from './failure.js';

const HOSTS = { live: 'https://api-m.paypal.com', test: 'https://api-m.sandbox.paypal.com' };
const TOKEN_MARGIN_SECONDS = 300;

// PayPal's own SDK has no webhooks, no time-out and no way to change its address.
export function paypalApi({ paypalApiUrl }, timeoutMs) {
  const tokens = new Map();

  async function exchange(url, options) {
    const unreachable = () => Promise.reject(new ProviderFailure('unreachable'));
    const response = await fetch(url, { ...options, signal: AbortSignal.timeout(timeoutMs) }).catch(unreachable);
    const answer = await response.json().catch(response.ok ? unreachable : () => ({}));
    if (response.ok) return answer;
    const [detail] = answer.details ?? [];
    throw failureFor(response.status, detail?.description ?? answer.message, detail?.issue);
  }

  return ({ clientId, clientSecret }, testMode) => {
    const host = paypalApiUrl?.replace(/\/+$/, '') ?? HOSTS[testMode ? 'test' : 'live'];
    const basic = Buffer.from(`${clientId}:${clientSecret}`).toString('base64');
    const cacheKey = digest(`${host} ${basic}`);

    async function signIn() {
      const answer = await exchange(`${host}/v1/oauth2/token`, {
        method: 'POST',
        headers: { Authorization: `Basic ${basic}` },
        body: new URLSearchParams({ grant_type: 'client_credentials' }),
      });
      const until = Date.now() + (answer.expires_in - TOKEN_MARGIN_SECONDS) * 1000;
      tokens.set(cacheKey, { token: answer.access_token, until });
      return answer.access_token;
    }

    async function call(method, path, body, requestId) {
      const send = (token) =>
        exchange(`${host}${path}`, {
          method,
          body: typeof body === 'object' ? JSON.stringify(body) : body,
          headers: {
            Authorization: `Bearer ${token}`,
            'Content-Type': 'application/json',
            Prefer: 'return=representation',
            ...(requestId && { 'PayPal-Request-Id': requestId }),
          },
        });
      const afresh = async () => send(await signIn());
      const cached = tokens.get(cacheKey);
      // PayPal may revoke a token before its time.
      return cached?.until > Date.now() ? send(cached.token).catch(when('keys', afresh)) : afresh();
    }

    return { signIn, get: (path) => call('GET', path), post: (...request) => call('POST', ...request) };
  };
}
