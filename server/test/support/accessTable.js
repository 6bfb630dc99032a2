import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { filesIn } from '#server/config/discover.js';
import { addClient, addDraft, addIssued, addProduct, line, pay } from './records.js';
import { connectSocket } from './sockets.js';

const folder = path.join(import.meta.dirname, '../access');
const files = await Promise.all(filesIn(folder, '.js').map((name) => import(pathToFileURL(path.join(folder, name)))));

// Each file in test/access exports `routes`, written by hand: { 'POST /path/:id': [who, input] }.
// `who` is public, visitor, user, member, staff, portal, or grants such as "crm:view invoices:edit" (any one is enough).
// "inPerson" after it refuses API keys. So does `user`, unless "key" follows.
// `input(records)` is a valid input, path values included, for each route that takes one.
export const ROUTES = Object.assign({}, ...files.map((file) => file.routes));

// One record of each kind. A file's `seed(owner, records)` answers more of them.
export async function seedRecords(owner) {
  const client = await addClient(owner, { email: 'client@example.com' });
  const item = await addProduct(owner);
  const warehouse = await owner.post('/warehouses', { name: 'Main' });
  const draft = await addDraft(owner, [line(1, 1000)], { partyId: client.id });
  const invoice = await addIssued(owner, [line(5, 1000)], { partyId: client.id });
  const payment = await pay(owner, invoice, 100);
  const role = await owner.post('/roles', { name: 'Spare' });
  const records = { user: owner.user, client, item, warehouse, draft, invoice, payment, role };
  for (const file of files) Object.assign(records, await file.seed?.(owner, records));
  return records;
}

// Puts an input's values in the path, and the rest in the query or the body.
function requestFor(name, input = {}) {
  const [method, pattern] = name.split(' ');
  const rest = { ...input };
  const filled = pattern.replace(/:(\w+)/g, (_, key) => {
    delete rest[key];
    return encodeURIComponent(input[key] ?? 'unknown');
  });
  return method === 'GET' ? [method, `${filled}?${new URLSearchParams(rest)}`] : [method, filled, rest];
}

export async function answerTo(caller, name, input) {
  if (!name.startsWith('SOCKET')) return caller.call(...requestFor(name, input));
  caller.socket ??= await connectSocket(caller).catch((error) => ({ emitWithAck: async () => error.data }));
  const body = await caller.socket.emitWithAck(name.split(' ')[1], input ?? {});
  return { status: body?.error ? body.status : 200, body };
}

// [path, value] for each plain value inside an input.
export const leavesOf = (value, at = []) =>
  typeof value === 'object' && value !== null
    ? Object.entries(value).flatMap(([key, inner]) => leavesOf(inner, [...at, key]))
    : [[at, value]];

export function withLeaf(input, at, value) {
  const copy = structuredClone(input);
  at.slice(0, -1).reduce((inner, key) => inner[key], copy)[at.at(-1)] = value;
  return copy;
}
