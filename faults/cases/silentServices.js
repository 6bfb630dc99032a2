import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { test } from 'node:test';
import { newOwner } from '../../server/test/support/caller.js';
import { assertVerifies, scratchFolder, testServer } from '../../server/test/support/process.js';
import { addIssued, line, reread } from '../../server/test/support/records.js';
import { startWorkload } from '../../server/test/support/workload.js';

test('mail, payment and model servers that hang', { timeout: 300_000 }, async (t) => {
  const silent = createServer((socket) =>
    socket
      .on('error', () => {})
      .resume()
      .unref(),
  );
  await once(silent.listen(0, '127.0.0.1').unref(), 'listening');
  const address = `127.0.0.1:${silent.address().port}`;
  const env = {
    DATA_DIR: await scratchFolder(),
    SMTP_URL: `smtp://${address}`,
    STRIPE_API_URL: `http://${address}`,
    ASSISTANT_MODEL_URL: `http://${address}/v1`,
    ASSISTANT_MODEL_TIMEOUT: '5',
  };
  const server = await testServer(env);
  const waiting = await newOwner(server.url);
  const invoice = await addIssued(waiting, [line(1, 5000)]);
  const workload = await startWorkload(await newOwner(server.url));

  await waiting.post(`/documents/${invoice.id}/email`, { to: ['client@example.com'] });
  const payOnline = async () => {
    await waiting.put('/payment-connections/stripe', { secretKey: 'sk_test_hanging', webhookSecret: 'whsec_hanging' });
    await waiting.refused(503, 'POST', `/documents/${invoice.id}/payment-link`, { provider: 'stripe' });
  };
  const [, unanswered] = await Promise.all([
    payOnline(),
    waiting.refused(503, 'POST', '/assistant', { question: 'Why do quokkas smile?' }),
  ]);
  assert.equal(unanswered.message, 'The assistant is unavailable, try again.');
  assert.equal((await reread(waiting, invoice)).balance, 5000);
  t.diagnostic(await workload.stopAndCheck());
  assert.equal(workload.tally.retries, 0);
  await assertVerifies(env);
});
