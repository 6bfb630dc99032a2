import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { callerAt } from '../../apiClient.js';
import { addClient, addProduct, line } from './records.js';

const WORKERS = 6;
const PATIENCE_MS = 60_000;

export async function allOf(caller, path) {
  const items = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await caller.get(`${path}${path.includes('?') ? '&' : '?'}limit=200&cursor=${cursor}`);
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}

// Sells and collects without pause, as the app would: an unanswered write is repeated with the same Idempotency-Key.
// `currentUrl()` names the server for each attempt.
export async function startWorkload(owner, currentUrl = () => owner.url) {
  const [client, item] = [await addClient(owner), await addProduct(owner)];
  await owner.post('/warehouses', { name: 'Main' });
  const caller = () => callerAt(currentUrl(), owner.session);
  const tally = { invoices: new Map(), retries: 0 };
  let running = true;

  async function write(path, body) {
    const headers = { 'Idempotency-Key': randomUUID() };
    for (const giveUpAt = Date.now() + PATIENCE_MS; Date.now() < giveUpAt; await sleep(30)) {
      const answer = await caller()
        .call('POST', path, body, headers)
        .catch(() => ({ status: 503 }));
      if (answer.status < 300) return answer.body;
      assert.equal(answer.status, 503, `${path} answered ${JSON.stringify(answer.body)}`);
      tally.retries += 1;
    }
    throw new Error(`The server did not recover for ${path}`);
  }

  async function work() {
    while (running) {
      const sale = { type: 'salesInvoice', partyId: client.id, lines: [line(2, 500, 10, { itemId: item.id })] };
      const { id, number } = await write('/documents', sale);
      await write(`/documents/${id}/send`);
      await write(`/documents/${id}/payments`, { amount: 400, method: 'cash' });
      tally.invoices.set(id, number);
      await caller()
        .call('GET', '/dashboard')
        .catch(() => {});
    }
  }

  const workers = Promise.all(Array.from({ length: WORKERS }, work));
  workers.catch(() => (running = false));
  const finishedOneMore = async (count = tally.invoices.size) => {
    while (running && tally.invoices.size <= count) await sleep(10);
  };

  // Everything acknowledged is there exactly once, and nothing else is.
  async function stopAndCheck() {
    running = false;
    await workers;
    const stored = await allOf(caller(), '/documents');
    const count = tally.invoices.size;
    assert.deepEqual(new Map(stored.map(({ id, number }) => [id, number])), tally.invoices);
    assert.ok(count > 0 && stored.every(({ paidAmount }) => paidAmount === 400));
    assert.equal(Math.max(...stored.map(({ number }) => Number(number.slice(4)))), count);
    assert.equal((await caller().get(`/items/${item.id}`)).stock, -2 * count);
    assert.equal((await caller().get('/dashboard')).unpaidTotal, 700 * count);
    return `${count} invoices, ${tally.retries} calls repeated`;
  }

  // More than the workers can have had under way.
  const finishedAWholeOne = () => finishedOneMore(tally.invoices.size + WORKERS);

  return { tally, finishedOneMore, finishedAWholeOne, stopAndCheck };
}
