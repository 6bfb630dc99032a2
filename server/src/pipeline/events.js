import { importAll } from '../config/discover.js';

// A file in listeners/ exports { 'event.name': (ctx, record, details) }. It is how a module follows one below it.
export async function loadListeners() {
  const listeners = new Map();
  for (const [, file] of await importAll('listeners')) {
    for (const [name, listener] of Object.entries(file.default)) {
      listeners.set(name, [...(listeners.get(name) ?? []), listener]);
    }
  }
  return listeners;
}
