import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startServer } from './support/server.js';

const server = await startServer({ now: '2027-02-01T04:30:00Z' });

test('tickets and shifts fall on the workspace’s own days', async () => {
  const owner = await server.newOwner({ timeZone: 'America/New_York' });
  await owner.post('/tickets', { subject: 'Late on 31 January' });
  await server.travelTo('2027-02-01T05:30:00Z', owner);
  for (const subject of ['Early on 1 February', 'Another']) await owner.post('/tickets', { subject });
  const { tickets } = await owner.get('/insights/charts');
  assert.deepEqual([tickets.total, tickets.rows.length], [3, 12]);
  assert.deepEqual(tickets.rows.slice(-2), [
    { month: '2027-01', amount: 1 },
    { month: '2027-02', amount: 2 },
  ]);

  // The clocks go forward on 14 March, so that day is 23 hours long.
  const { id: employeeId } = await owner.post('/employees', { name: 'Sample Fitter' });
  for (const start of ['2027-03-14T04:59:00Z', '2027-03-14T05:00:00Z', '2027-03-15T03:59:00Z', '2027-03-15T04:00:00Z'])
    await owner.post('/shifts', { employeeId, start, end: '2027-03-15T04:30:00Z' });
  assert.deepEqual((await owner.get('/insights/calendar?month=2027-03')).days, [
    { date: '2027-03-13', shifts: 1 },
    { date: '2027-03-14', shifts: 2 },
    { date: '2027-03-15', shifts: 1 },
  ]);
  const { items } = await owner.get('/insights/calendar/entries?kind=shifts&date=2027-03-14');
  assert.deepEqual(
    items.map(({ name, start }) => `${name} ${start}`),
    ['Sample Fitter 2027-03-14T05:00:00.000Z', 'Sample Fitter 2027-03-15T03:59:00.000Z'],
  );
});
