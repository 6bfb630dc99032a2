import assert from 'node:assert/strict';
import { test } from 'node:test';
import { verify } from '#server/verify/verify.js';
import { chanceFrom } from '../demo/chance.js';
import { answerTo, leavesOf, ROUTES, seedRecords, withLeaf } from './support/accessTable.js';
import { newPortalUser } from './support/caller.js';
import { startServer } from './support/server.js';

const server = await startServer();
const { database } = server.app.services;
const declared = new Map(server.app.declarations.map((declaration) => [declaration.name, declaration]));

const nested = (depth) => Array.from({ length: depth }).reduce((inner) => ({ inner }), 1);
const cursorOf = (...values) => Buffer.from(JSON.stringify(values)).toString('base64url');

// No field accepts any of these.
const NEVER_VALID = [[[1]], nested(500), 1e300, -1e300, 'x'.repeat(100_000), 'a\0b'];
// Some fields accept some of these.
const ODD = [
  ...[null, true, 0, -1, 0.5, 2 ** 53, [], {}, '', ' ', '1 0', '0000-00-00', '1900-01-01', '2999-12-31'],
  ...[
    '\ud800',
    '👩‍👩‍👧\u202eﷺ\u0301',
    'ﷺ'.repeat(200),
    `'"\`; -- % _ \\`,
    '{{constructor}} $t(errors:internal)',
    '<b>\r\nBcc: a@example.com',
  ],
  ...[
    '__proto__',
    'constructor',
    cursorOf('a'),
    cursorOf(1),
    cursorOf('a', 'b'),
    cursorOf(1, 2),
    cursorOf('a', 'b', 'c'),
  ],
];

// Every plain field and list that the endpoint declares, whether or not the valid input uses it.
function placesIn(name, input) {
  const declaredFields = Object.entries(declared.get(name).input.fields).flatMap(([field, { type }]) =>
    type === 'object' ? [] : [[field]],
  );
  return [
    ...declaredFields,
    ...leavesOf(input)
      .map(([at]) => at)
      .filter((at) => at.length > 1),
  ];
}

async function eachRoute(visit) {
  for (const [name, [who, inputOf]] of Object.entries(ROUTES).filter(([route]) => declared.get(route).input)) {
    await visit(name, who, inputOf ?? (() => ({})));
  }
}

async function workspaceToTry() {
  const owner = await server.newOwner();
  const records = await seedRecords(owner);
  const portalUser = await newPortalUser(owner, records.client);
  return { records, callerFor: (who) => (who === 'portal' ? portalUser : owner) };
}

async function everythingStored() {
  const tables = (await database.reader.introspection.getTables()).filter(({ columns }) =>
    columns.some(({ name }) => name === 'workspaceId'),
  );
  return Promise.all(
    tables.map(async ({ name }) => [name, await database.reader.selectFrom(name).selectAll().execute()]),
  );
}

// A URL holds only text, of a few kilobytes.
const isInUrl = (name, [field]) => name.startsWith('GET') || name.includes(`:${field}`) || declared.get(name).upload;
const fitsUrl = (value) => typeof value !== 'object' && String(value).length < 1000 && String(value).isWellFormed();

test('wrong types, huge numbers and overlong text are refused, and nothing is stored', async () => {
  const { records, callerFor } = await workspaceToTry();
  const before = await everythingStored();
  await eachRoute(async (name, who, inputOf) => {
    for (const at of placesIn(name, inputOf(records))) {
      for (const value of isInUrl(name, at) ? ['a\0b'] : NEVER_VALID) {
        if (name.startsWith('SOCKET') && value.length > 50_000) continue;
        const { status } = await answerTo(callerFor(who), name, withLeaf(inputOf(records), at, value));
        assert.ok(
          status >= 400 && status < 500,
          `${name} answered ${status} to ${JSON.stringify(value).slice(0, 30)} in ${at}`,
        );
      }
    }
  });
  assert.deepEqual(await everythingStored(), before);
});

test('odd values never fail the server or the books', async () => {
  const chance = chanceFrom(2027);
  const { records, callerFor } = await workspaceToTry();
  const failures = [];
  await eachRoute(async (name, who, inputOf) => {
    // These would take away the records, or the access, that later calls need.
    if (name.startsWith('DELETE') || name === 'PATCH /workspace') return;
    for (const at of placesIn(name, inputOf(records))) {
      for (const value of ODD.filter((it) => chance.happens(0.5) && (!isInUrl(name, at) || fitsUrl(it)))) {
        const { status } = await answerTo(callerFor(who), name, withLeaf(inputOf(records), at, value));
        if (status === 500) failures.push(`${name} with ${JSON.stringify(value).slice(0, 30)} in ${at}`);
      }
    }
  });
  assert.deepEqual(failures, []);
  assert.deepEqual(await verify(database), []);
});

test('a body that is too large, or is not JSON, is refused', async () => {
  const owner = await server.newOwner();
  await owner.refused(413, 'POST', '/clients', { name: 'x'.repeat(5_000_000) });
  const headers = { 'Content-Type': 'application/json', Authorization: `Bearer ${owner.session.accessToken}` };
  for (const body of ['{', '[]', '"text"', `${'['.repeat(100_000)}${']'.repeat(100_000)}`]) {
    assert.equal((await fetch(`${server.url}/api/clients`, { method: 'POST', headers, body })).status, 400);
  }
});
