import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startOfDay } from '#domain/zonedDays.js';
import { newStaff } from './support/caller.js';
import { startServer } from './support/server.js';

const server = await startServer();
const hire = (owner, name, details) => owner.post('/employees', { name, ...details });
const namesIn = async (owner, path) => (await owner.get(path)).items.map(({ name }) => name);

test('nobody manages themselves, directly or through others', async () => {
  const owner = await server.newOwner();
  const head = await hire(owner, 'Head');
  const lead = await hire(owner, 'Lead', { managerId: head.id });
  const hand = await hire(owner, 'Hand', { managerId: lead.id });
  const refusal = (managerId) => owner.refused(409, 'PATCH', `/employees/${head.id}`, { managerId });
  assert.equal((await refusal(head.id)).code, 'ownManager');
  assert.equal((await refusal(hand.id)).code, 'managerCycle');
  assert.deepEqual(await namesIn(owner, '/employees?top=true'), ['Head']);

  await owner.remove(`/employees/${lead.id}`);
  assert.deepEqual(await namesIn(owner, `/employees?managerId=${head.id}`), ['Hand']);
  assert.equal((await owner.get(`/employees/${head.id}`)).reportCount, 1);
});

test('simultaneous edits cannot close a ring', async () => {
  const owner = await server.newOwner();
  for (const length of [2, 3, 8]) {
    const ring = await Promise.all(Array.from({ length }, (_, index) => hire(owner, `Link ${index}`)));
    const answers = await Promise.all(
      ring.map(({ id }, index) =>
        owner.call('PATCH', `/employees/${id}`, { managerId: ring[(index + 1) % length].id }),
      ),
    );
    assert.deepEqual(answers.map(({ status }) => status).sort(), [...Array(length - 1).fill(200), 409]);
  }
});

test('an employee has the role of their account, and is found from Home with their coming shifts', async () => {
  const owner = await server.newOwner();
  const { user } = await newStaff(owner, {});
  const employee = await hire(owner, 'Sample Émile', { userId: user.id, jobTitle: 'Joiner' });
  assert.equal(employee.roleName.split(' ')[0], 'Staff');
  assert.equal(
    (await owner.refused(409, 'POST', '/employees', { name: 'Twin', userId: user.id })).code,
    'accountTaken',
  );
  const shiftIn = (year, { id }) =>
    owner.post('/shifts', { employeeId: id, start: `${year}-01-05T09:00:00Z`, end: `${year}-01-05T17:00:00Z` });
  const coming = await shiftIn(2099, employee);
  await shiftIn(2020, employee);
  await shiftIn(2099, await hire(owner, 'Other'));
  const found = (await owner.get('/search?q=emile')).items.map(({ group, id }) => [group, id]);
  assert.deepEqual(found, [
    ['employees', employee.id],
    ['shifts', coming.id],
  ]);
});

test('a shift ends after it starts, and an overlap warns without blocking', async () => {
  const owner = await server.newOwner();
  const [one, other] = [await hire(owner, 'One'), await hire(owner, 'Other')];
  const hours = ({ id }, from, to) => ({
    employeeId: id,
    start: `2027-05-03T${from}:00Z`,
    end: `2027-05-03T${to}:00Z`,
  });
  const warningsOf = async (shift) => (await owner.post('/shifts', shift)).warnings?.map(({ code }) => code);

  const shift = await owner.post('/shifts', hours(one, '09', '13'));
  assert.ok((await owner.refused(400, 'POST', '/shifts', hours(one, '09', '09'))).fields.end);
  assert.ok((await owner.refused(400, 'PATCH', `/shifts/${shift.id}`, { start: '2027-05-03T14:00Z' })).fields.end);
  assert.match(
    (await owner.refused(400, 'PATCH', `/shifts/${shift.id}`, { end: '2028-05-03T13:00Z' })).fields.end,
    /14/,
  );
  assert.equal((await owner.patch(`/shifts/${shift.id}`, { note: 'Yard' })).warnings, undefined);
  assert.equal(await warningsOf(hours(one, '13', '15')), undefined);
  assert.equal(await warningsOf(hours(other, '10', '11')), undefined);
  assert.deepEqual(await warningsOf(hours(one, '10', '11')), ['shiftOverlap']);
});

test('overnight and clock-change shifts fall on the workspace’s own days', async () => {
  const owner = await server.newOwner({ timeZone: 'America/New_York' });
  const { id: employeeId } = await hire(owner, 'Night');
  const add = (note, start, end) => owner.post('/shifts', { employeeId, note, start, end });
  await add('spring night', '2027-03-13T22:00-05:00', '2027-03-14T06:00-04:00');
  await add('just after', '2027-03-15T00:00-04:00', '2027-03-15T00:30-04:00');
  await add('repeated hour', '2027-11-07T01:30-04:00', '2027-11-07T01:15-05:00');
  await add('25th hour', '2027-11-07T23:15-05:00', '2027-11-08T00:00-05:00');
  const on = async (day) => (await owner.get(`/shifts?from=${day}&to=${day}`)).items.map(({ note }) => note);
  assert.deepEqual(await on('2027-03-13'), ['spring night']);
  assert.deepEqual(await on('2027-03-14'), ['spring night']);
  assert.deepEqual(await on('2027-03-15'), ['just after']);
  assert.deepEqual(await on('2027-11-07'), ['repeated hour', '25th hour']);
  assert.deepEqual(await on('2027-11-08'), []);
});

test('a day starts at its first instant, also where midnight is skipped', () => {
  assert.equal(startOfDay('2027-01-01', 'Pacific/Kiritimati'), '2026-12-31T10:00:00.000Z');
  assert.equal(startOfDay('2027-01-01', 'Asia/Kathmandu'), '2026-12-31T18:15:00.000Z');
  assert.equal(startOfDay('2024-09-08', 'America/Santiago'), '2024-09-08T04:00:00.000Z');
});
