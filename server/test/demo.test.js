import assert from 'node:assert/strict';
import { test } from 'node:test';
import { verify } from '#server/verify/verify.js';
import { callerAt } from '../apiClient.js';
import { buildDemo } from '../demo/build.js';
import { startServer } from './support/server.js';

test('the demo enters a year of business whose stored figures all verify', async () => {
  const server = await startServer();
  const password = 'sample password';
  const [{ email }] = await buildDemo(server.settings, { password });
  assert.deepEqual(await verify(server.app.services.database), []);

  const owner = callerAt(server.url, await server.stranger.post('/auth/login', { email, password }));
  const { revenueThisMonth, unpaidTotal } = await owner.get('/dashboard');
  assert.ok(revenueThisMonth > 0 && unpaidTotal > 0);
});
