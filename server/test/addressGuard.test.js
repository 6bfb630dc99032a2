import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { createAddressGuard, mayCall, rangesOf } from '../src/providers/addressGuard.js';

// Names resolve from a table, so nothing here asks the network. Only the test's own server is ever connected to.
const resolving =
  (...addresses) =>
  async () =>
    addresses.map((address) => ({ address, family: address.includes(':') ? 6 : 4 }));

test('only public addresses may be called', () => {
  const inside = `127.0.0.1 127.9.9.9 0.0.0.0 10.1.2.3 172.16.0.1 172.31.255.255 192.168.1.1 169.254.1.1 100.64.0.1
    224.0.0.1 255.255.255.255 198.18.0.1 :: ::1 fe80::1 fc00::1 fd12::1 fec0::1 ff02::1 ::ffff:127.0.0.1 ::ffff:a00:1
    ::7f00:1 64:ff9b::a00:1 2002:a00:1::1`;
  for (const address of inside.split(/\s+/)) assert.equal(mayCall(address), false, address);
  for (const address of ['11.0.0.1', '172.32.0.1', '::ffff:11.0.0.1', '2a00::1']) assert.ok(mayCall(address), address);
});

test('the operator allows single addresses and ranges, and nothing beside them', () => {
  const allowed = rangesOf('127.0.0.1, 192.168.1.0/24,fd12::/16');
  for (const address of ['127.0.0.1', '192.168.1.77', 'fd12::5']) assert.ok(mayCall(address, allowed), address);
  for (const address of ['127.0.0.2', '192.168.2.1', '::1']) assert.equal(mayCall(address, allowed), false, address);
  assert.throws(() => rangesOf('yes'), /ALLOW_PRIVATE_ADDRESSES/);
});

test('a name is judged by what it resolves to', async () => {
  const resolve = (lookup) => createAddressGuard({}, { lookup }).resolve('mail.example');
  await assert.rejects(resolve(resolving('10.0.0.1', '::1')), { problem: 'privateAddress' });
  await assert.rejects(resolve(resolving()), { problem: 'unknownHost' });
  assert.equal((await resolve(resolving('10.0.0.1', '2a00::1', '11.0.0.1'))).address, '11.0.0.1');
});

test('the connection goes to the address that was checked, under its name', async (t) => {
  const server = http.createServer((request, response) => response.end(request.headers.host));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  t.after(() => server.close());
  const lookup = t.mock.fn(resolving('127.0.0.1'));
  const guard = createAddressGuard({ allowedAddresses: '127.0.0.1' }, { lookup });
  const url = new URL(`http://hooks.example:${server.address().port}`);

  const [response] = await once(http.get(url, { ...(await guard.optionsFor(url.hostname)), agent: false }), 'response');

  assert.equal(await text(response), url.host);
  assert.equal(lookup.mock.callCount(), 1);
});
