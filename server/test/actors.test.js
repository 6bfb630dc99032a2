import assert from 'node:assert/strict';
import { test } from 'node:test';
import { anyone, member, visitor } from '#server/pipeline/access.js';
import { get, task } from '#server/pipeline/declare.js';
import { execute } from '#server/pipeline/execute.js';
import { newPortalUser, newStaff } from './support/caller.js';
import { addClient } from './support/records.js';
import { startServer } from './support/server.js';

const server = await startServer();
const owner = await server.newOwner();
const workspaceId = owner.workspace.id;

// The areas that the actor is let into. `can` and `demand` must agree on each.
const areasHeld = (ctx) =>
  ['crm', 'invoices'].filter((area) => {
    const demand = () => ctx.demand(area, 'view');
    if (ctx.can(area)) demand();
    else assert.throws(demand, { status: 403 });
    return ctx.can(area);
  });
const run = (declaration, request) => execute(server.app.services, declaration, request);
const heldBy = (access, caller) =>
  run(get('/areas', access, areasHeld, { output: 'json' }), { token: caller?.session.accessToken });

test('a member holds their role, and a job its one area', async () => {
  assert.deepEqual(await heldBy(member, owner), ['crm', 'invoices']);
  assert.deepEqual(await heldBy(member, await newStaff(owner, { crm: 'view' })), ['crm']);
  assert.deepEqual(await run(task('try', 'invoices', areasHeld), { workspaceId }), ['invoices']);
});

test('portal users, visitors and strangers are refused every area', async () => {
  assert.deepEqual(await heldBy(member, await newPortalUser(owner, await addClient(owner))), []);
  assert.deepEqual(await heldBy(visitor('invoices', () => ({ workspaceId }))), []);
  assert.deepEqual(await heldBy(anyone), []);
});
