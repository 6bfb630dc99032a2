import { splashGone } from './support/browser.js';
import { button, expect, heading, test } from './support/index.js';

const REST = '**/rest-*.js';
const hold = (page, url) => new Promise((resolve) => page.route(url, resolve, { times: 1 }));

test('Home takes under 550 kB, and a screen that is opened before its code has come follows', async ({ page }) => {
  const rest = hold(page, REST);
  await page.goto('/');
  await splashGone(page);
  await expect(heading(page, 'Home')).toBeVisible();
  const files = await page.evaluate(() => performance.getEntries().map((entry) => entry.transferSize ?? 0));
  expect(files.reduce((sum, bytes) => sum + bytes)).toBeLessThan(550_000);

  await button(page, 'Clients').click();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await (await rest).abort();
  await expect(heading(page, 'Clients')).toBeVisible();
});

test('a person’s language is there before the first screen, whatever the browser’s is', async ({ page, api }) => {
  await api.patch('/me', { language: 'de' });
  const strings = hold(page, '**/de-*.js');
  await page.goto('/');
  const held = await strings;
  await expect(page.locator('#root')).toHaveText('');
  await held.continue();
  await expect(page.getByRole('tab', { name: 'Mehr' })).toBeVisible();
});

test('a tab that was open during an upgrade reloads when it needs a file of its old build', async ({ page }) => {
  await page.goto('/settings/preferences');
  await button(page, /^Language/).click();
  const gone = (route) => route.fulfill({ status: 404 });
  for (const files of ['**/de-*.js', '**/index-*.js']) await page.route(files, gone, { times: 1 });
  await Promise.all([page.waitForEvent('load'), button(page, 'Deutsch').click()]);
  await expect(button(page, /^Sprache/)).toBeVisible();
});
