import { addMember, createOwner, logIn } from './accounts.js';
import { launchBrowser, PHONE, signIn, splashGone, watchErrors } from './browser.js';
import { startServer } from './server.js';

const DRAWING = 300;

// A signed-in browser outside the test runner, for screenshots and trying things out.
export async function preview(use, { env, workspace, language = 'en', credentials, ...browserOptions } = {}) {
  const [server, browser] = await Promise.all([startServer(env), launchBrowser()]);

  async function pageOf(account, options) {
    const context = await browser.newContext({
      ...PHONE,
      locale: language,
      baseURL: server.url,
      ...browserOptions,
      ...options,
    });
    context.setDefaultTimeout(10_000);
    watchErrors(context, console.error);
    if (account) await signIn(context, account);
    return context.newPage();
  }

  try {
    const owner = await (credentials
      ? logIn(server, credentials.email, credentials.password)
      : createOwner(server, { language, ...workspace }));
    const page = await pageOf(owner);
    async function shot(path, from = page) {
      await splashGone(from);
      await from.waitForTimeout(DRAWING);
      await from.screenshot({ path });
    }
    await use({
      server,
      owner,
      api: owner.api,
      page,
      pageOf,
      shot,
      addMember: (member) => addMember(server, owner, member),
    });
  } finally {
    await Promise.all([browser.close(), server.stop()]);
  }
}
