import { startMailServer } from '../../server/test/support/mailServer.js';
import { test } from './index.js';

// Tests whose server sends its mail to `inbox`.
export const withMail = test.extend({
  inbox: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const inbox = await startMailServer();
      await use(inbox);
      await inbox.close();
    },
    { scope: 'worker' },
  ],
  serverEnv: [({ inbox }, use) => use({ SMTP_URL: inbox.url }), { scope: 'worker' }],
});
