import { describe, expect, it } from '@jest/globals';
import { keepSignedIn, launchApp, NO_ANSWER, OWNER, pass, phone, refusal, screen, startStandIn } from './app';

async function launchWithExpiredToken(refresh) {
  const server = startStandIn({ 'POST /auth/refresh': refresh });
  keepSignedIn();
  await launchApp();
  for (const route of ['GET /me', 'GET /dashboard']) {
    const body = server.routes[route];
    server.routes[route] = ({ headers }) =>
      headers.Authorization === 'Bearer a2' ? body : Promise.reject(refusal(401, 'unauthorized'));
  }
  await launchApp();
  await pass(1000);
  return server;
}

describe('an expired token', () => {
  it('is renewed once for all the calls that met it', async () => {
    const server = await launchWithExpiredToken({ accessToken: 'a2', refreshToken: 'r2', user: OWNER });
    expect(server.sent('POST /auth/refresh').map(({ body }) => body)).toEqual([{ refreshToken: 'r1' }]);
    expect(server.sent('GET /dashboard').at(-1).headers.Authorization).toBe('Bearer a2');
    expect(phone.keychain.get('session.tokens')).toContain('r2');
  });

  it('leads to sign-in when the renewal is refused', async () => {
    await launchWithExpiredToken(() => Promise.reject(refusal(401, 'unauthorized')));
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    expect(screen.getByText(/Your session has ended/)).toBeOnTheScreen();
    expect(phone.keychain.size).toBe(0);
  });

  it('signs nobody out when the renewal gets no answer', async () => {
    await launchWithExpiredToken(() => Promise.reject(NO_ANSWER));
    expect(screen.getByText('$22.00')).toBeOnTheScreen();
    expect(phone.keychain.get('session.tokens')).toContain('r1');
  });
});
