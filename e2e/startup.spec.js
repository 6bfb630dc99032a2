import { button, expect, expectAccessible, field, heading, test } from './support/index.js';

// The server notices a change within a second.
async function changeSettings(server, flags, expected) {
  await server.cli('settings', ...flags);
  await expect.poll(async () => (await fetch(`${server.url}/api/settings`)).json()).toMatchObject(expected);
}

test.afterEach(({ server }) =>
  changeSettings(server, ['--maintenance', 'off', '--min-version', '1.0.0'], {
    maintenance: false,
    minVersion: '1.0.0',
  }),
);

test('check 1: maintenance shows its message, and Retry stays there until the flag is cleared', async ({
  page,
  server,
}) => {
  await changeSettings(server, ['--maintenance', 'on', '--message', 'Back at noon'], { maintenance: true });
  await page.goto('/');
  await expect(page.getByText('Back at noon')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Retry').click();
  await expect(page.getByText('The work is not finished yet.')).toBeVisible();
  await expect(page.getByText('Back at noon')).toBeVisible();

  await changeSettings(server, ['--maintenance', 'off'], { maintenance: false });
  await button(page, 'Retry').click();
  await expect(heading(page, 'Home')).toBeVisible();
});

test('check 2: a forced update comes before maintenance, and Back does not pass it', async ({ page, server }) => {
  await page.goto('/');
  await page.getByRole('tab', { name: 'More' }).click();
  await changeSettings(server, ['--maintenance', 'on', '--min-version', '9.0.0'], { minVersion: '9.0.0' });
  await page.reload();
  await expect(heading(page, 'Update required')).toBeVisible();
  await expect(page.getByText('9.0.0')).toBeVisible();
  await expectAccessible(page);

  await page.goBack();
  await expect(heading(page, 'Update required')).toBeVisible();
  await page.goto('/more');
  await expect(heading(page, 'Update required')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
});

test('the splash stays until Home has its figures', async ({ page }) => {
  const asked = new Promise((resolve) => page.route('**/api/dashboard', resolve, { times: 1 }));
  await page.goto('/');
  const held = await asked;
  await expect(heading(page, 'Home')).toBeAttached();
  await expect(page.locator('#splash')).toBeVisible();
  await held.continue();
  await expect(page.locator('#splash')).toHaveCount(0);
  await expect(page.getByRole('button', { name: 'Unpaid total' })).toContainText('$0.00');
});

test('Home follows a change made elsewhere', async ({ page, api }) => {
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Open tickets' })).toBeVisible();
  await api.patch('/workspace', { enabledModules: ['accounting'] });
  await expect(page.getByRole('button', { name: 'Open tickets' })).toHaveCount(0);
});

test('a wide window has a side menu, which asks before it drops typing', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await page.goto('/settings/roles/new');
  const clients = button(page.getByRole('navigation'), 'Clients');
  await field(page, 'Name').fill('Night shift');
  await clients.click();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Name')).toHaveValue('Night shift');

  await clients.click();
  await button(page, 'Discard').click();
  await expect(page).toHaveTitle(/^Clients/);
  await expect(clients).toHaveAttribute('aria-current', 'page');
  await button(page, 'Back').click();
  await expect(heading(page, 'Home')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
  await expectAccessible(page);
});

test.describe('with its files kept by the browser', () => {
  test.use({ serviceWorkers: 'allow' });

  test('the app starts offline, and cannot write', async ({ page, context }) => {
    await page.goto('/');
    await expect.poll(() => page.evaluate(async () => Boolean(await caches.match('/')))).toBe(true);
    await context.setOffline(true);
    await page.reload();
    await expect(page.getByText('You are offline.')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Unpaid total' })).toContainText('$0.00');
    await expect(button(page, 'New invoice')).toBeDisabled();
    await page.goto('/settings/preferences');
    await expect(heading(page, 'Language and appearance')).toBeVisible();
    await page.goto('/');

    await context.setOffline(false);
    await expect(button(page, 'New invoice')).toBeEnabled();
  });
});
