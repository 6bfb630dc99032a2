import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '#domain/dates.js';
import { verify } from '#server/verify/verify.js';
import { startPayingServer } from './support/payments.js';
import { assertBasesMeet, assertBooks, figuresUpTo } from './support/walk/checks.js';
import { DOCUMENT_STEPS } from './support/walk/documentSteps.js';
import { newFirm } from './support/walk/firm.js';
import { MONEY_STEPS } from './support/walk/moneySteps.js';

const STEPS = { ...DOCUMENT_STEPS, ...MONEY_STEPS };
const OFTEN = 'invoice invoice invoice invoice bill pay payOnline payOnline linePays credit credit refund confirmAgain';
const CHOICES = [...Object.keys(STEPS), ...OFTEN.split(' ')];
const [FIRST_SEED, RUNS] = [Number(process.env.PROPERTY_SEED ?? 1), Number(process.env.PROPERTY_RUNS ?? 1)];
const STEPS_A_ROUND = 60;

let today = '2027-03-10';
const paying = await startPayingServer({ now: `${today}T12:00:00Z` });

// Three rounds, with a few days between them. The last begins with a closed period.
async function walk(firm) {
  let filed;
  for (const round of [1, 2, 3]) {
    if (round === 3) {
      const { lockDate } = await firm.owner.patch('/workspace', { lockDate: addDays(today, -3) });
      filed = { lockDate, figures: await figuresUpTo(firm, lockDate) };
    }
    for (let count = 0; count < STEPS_A_ROUND; count += 1) await STEPS[firm.anyOf(CHOICES)](firm);
    await assertBooks(firm);
    firm.today = today = addDays(today, 4);
    await paying.server.travelTo(`${today}T12:00:00Z`, firm.owner);
  }
  await assertBasesMeet(firm);
  assert.deepEqual(await figuresUpTo(firm, filed.lockDate), filed.figures);
}

for (let seed = FIRST_SEED; seed < FIRST_SEED + RUNS; seed += 1) {
  test(`whatever features meet, every report tells of the same money (seed ${seed})`, async (t) => {
    const firm = await newFirm(paying, seed, today);
    await walk(firm).catch((error) => {
      t.diagnostic(firm.log.join('\n'));
      throw error;
    });
  });
}

test('every stored figure agrees with its rows', async () => {
  assert.deepEqual(await verify(paying.server.app.services.database), []);
});
