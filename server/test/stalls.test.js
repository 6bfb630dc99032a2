import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { pipeline } from 'node:stream/promises';
import { after, test } from 'node:test';
import express from 'express';
import { serverFor } from '#server/middlewares/httpServer.js';

async function callTo(method) {
  const server = serverFor(
    express().use(() => {}),
    { stallMs: 200 },
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  after(() => server.close().closeAllConnections());
  const call = request({ host: '127.0.0.1', port: server.address().port, method }).on('error', () => {});
  call.flushHeaders();
  const [, res] = await once(server, 'request');
  return { call, res };
}

test('a download that nobody reads is closed', async () => {
  const { call, res } = await callTo('GET');
  call.on('response', (response) => response.on('error', () => {}));
  function* endless() {
    for (;;) yield Buffer.alloc(65_536);
  }
  await assert.rejects(pipeline(endless, res), { code: 'ERR_STREAM_PREMATURE_CLOSE' });
});

test('a body that stops coming is closed', async () => {
  const { call, res } = await callTo('POST');
  call.write('half');
  await once(res, 'close');
  assert.equal(res.writableEnded, false);
});

test('a caller who waits for a slow answer gets it', async () => {
  const { call, res } = await callTo('GET');
  await once(res, 'timeout');
  res.end('late');
  assert.equal((await once(call, 'response'))[0].statusCode, 200);
});
