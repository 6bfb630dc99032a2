import { test as base, expect } from '@playwright/test';
import { addMember, createOwner } from './accounts.js';
import { PHONE, signIn, watchErrors } from './browser.js';
import { startServer } from './server.js';

export { expect };
export { expectAccessible } from './accessibility.js';

const named = (role) => (within, name) => within.getByRole(role, { name, exact: true });
export const [button, field, heading] = ['button', 'textbox', 'heading'].map(named);

export const test = base.extend({
  serverEnv: [{}, { option: true, scope: 'worker' }],
  workspace: [{}, { option: true }],
  signedIn: [true, { option: true }],

  server: [
    async ({ serverEnv }, use) => {
      const server = await startServer(serverEnv);
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ server }, use) => use(server.url),
  owner: async ({ server, workspace }, use) => use(await createOwner(server, workspace)),
  api: ({ owner }, use) => use(owner.api),
  addMember: ({ server, owner }, use) => use((member) => addMember(server, owner, member)),

  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  consoleErrors: async ({}, use) => {
    const errors = [];
    await use(errors);
    expect(errors, 'errors in the browser console').toEqual([]);
  },

  context: async ({ context, owner, signedIn, consoleErrors }, use) => {
    watchErrors(context, (error) => consoleErrors.push(error));
    if (signedIn) await signIn(context, owner);
    await use(context);
  },

  // Another person's browser: pageOf(account), or pageOf() for a visitor.
  pageOf: async ({ browser, baseURL, consoleErrors }, use) => {
    const contexts = [];
    await use(async (account, options) => {
      const context = await browser.newContext({ ...PHONE, baseURL, ...options });
      contexts.push(context);
      watchErrors(context, (error) => consoleErrors.push(error));
      if (account) await signIn(context, account);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
