import { storage } from '@/platform/storage';

const ALL_ACCOUNTS = 'account:';
let prefix = null;
let values = new Map();

// Small values of the signed-in account, such as drafts. They are read at once, and are wiped at sign-out.
export const accountStorage = {
  get: (name) => values.get(name),
  set(name, value) {
    if (!prefix) return;
    values.set(name, value);
    storage.write(`${prefix}value:${name}`, value);
  },
  // In memory only.
  hold: (name, value) => void (prefix && values.set(name, value)),
  remove(name) {
    if (values.delete(name)) storage.remove(`${prefix}value:${name}`);
  },
};

// Answers the prefix of everything that is stored for this account.
export async function openAccountStorage(userId) {
  prefix = `${ALL_ACCOUNTS}${userId}:`;
  values = new Map((await storage.readAll(`${prefix}value:`)).map(({ name, value }) => [name, value]));
  return prefix;
}

export function wipeAccountStorage() {
  prefix = null;
  values = new Map();
  return storage.removeAll(ALL_ACCOUNTS);
}
