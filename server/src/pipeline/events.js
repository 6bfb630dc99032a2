import { importAll } from '../config/discover.js';
import { INTERNAL_EVENTS, PUBLIC_EVENTS } from './eventNames.js';

const EVERY_PUBLIC_EVENT = '*';

// A file in listeners/ exports { 'event.name': (ctx, record, details) }. It is how a module follows one below it.
export async function loadListeners() {
  const listeners = new Map([...PUBLIC_EVENTS, ...INTERNAL_EVENTS, EVERY_PUBLIC_EVENT].map((name) => [name, []]));
  for (const [, file] of await importAll('listeners')) {
    for (const [name, listener] of Object.entries(file.default)) listenersOf(listeners, name).push(listener);
  }
  return listeners;
}

export function listenersOf(listeners, name) {
  if (!listeners.has(name)) throw new Error(`The event "${name}" is not declared in pipeline/eventNames.js`);
  return listeners.get(name);
}

// Runs last in a transaction, so that a listener to every event finds the books whole.
export async function tellOfEvents(ctx, listeners, published) {
  for (const { name, record } of published) {
    if (!PUBLIC_EVENTS.includes(name)) continue;
    const event = { name, recordId: record.id };
    for (const listener of listenersOf(listeners, EVERY_PUBLIC_EVENT)) await listener(ctx, event);
  }
}
