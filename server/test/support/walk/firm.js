import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { addDays } from '#domain/dates.js';
import { addClient } from '../records.js';
import { allOf } from '../workload.js';

const NAMES = ['Harbour Tools', 'Alder Farm', 'Kestrel Print', 'Osprey Marine'];
const TAXES = [
  { name: 'GST', rate: 5 },
  { name: 'QST', rate: 9.975 },
  { name: 'Levy', rate: 7, recoverable: false },
  { name: 'EU', rate: 0, category: 'intraEu' },
];

// A firm in euros, with its own dice. `log` is every write that it made, for reading when a check fails.
export async function newFirm({ server, stripe, newMerchant }, seed, today) {
  const owner = await newMerchant({ currency: 'EUR' });
  const dice = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 20_000 });
  const roll = (sides) => dice.pop() % sides;
  const firm = { owner, stripe, today, roll, log: [], checkouts: [], parties: [], accounts: [], taxIds: [], serial: 0 };
  for (const name of NAMES) firm.parties.push(await addClient(owner, { name, kind: 'both' }));
  for (const name of ['Current', 'Savings', 'Stripe']) firm.accounts.push(await owner.post('/bank-accounts', { name }));
  await owner.patch('/payment-connections/stripe', { bankAccountId: firm.accounts[2 * roll(2)].id });
  stripe.now = () => `${firm.today}T12:00:00Z`;
  for (const tax of TAXES) firm.taxIds.push((await owner.post('/tax-rates', tax)).id);

  // Answers the record, or nothing if a rule refused. One answer in four is lost, and the call is made again.
  async function write(method, path, input) {
    const key = { 'Idempotency-Key': randomUUID() };
    const { status, body } = await owner.call(method, path, input, key);
    firm.log.push(
      `${method} ${path} ${JSON.stringify(input)} → ${status} ${body.error?.code ?? body.number ?? ''} ${body.id}`,
    );
    const isOfDate = status === 400 && Object.keys(body.error.fields).every((name) => /date/i.test(name));
    assert.ok(status < 300 || status === 409 || isOfDate, JSON.stringify(body));
    firm.refusal = body.error?.code;
    if (status >= 300) return undefined;
    if (roll(4) === 0) assert.deepEqual((await owner.call(method, path, input, key)).body, body);
    return body;
  }

  const anyOf = (list) => list[roll(list.length || 1)];
  const stored = (table, order = 'id') =>
    server.db.selectFrom(table).selectAll().where('workspaceId', '=', owner.workspace.id).orderBy(order).execute();
  return Object.assign(firm, {
    anyOf,
    write,
    post: (path, input) => write('POST', path, input),
    all: (path) => allOf(owner, path),
    stored,
    // Mostly one of the latest few, so that several things happen to each.
    any: async (table, fits = Boolean) => anyOf((await stored(table)).filter(fits).slice(roll(4) ? -2 : 0)),
    day: () => addDays(firm.today, -anyOf([0, 0, 0, 2, 9, 35])),
  });
}
