import { button, expect, expectAccessible, test } from './support/index.js';

const shown = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true });

async function choose(page, name, lines) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (await chooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\r\n'), 'latin1') });
}

test('a firm moves in: clients with a column matched by hand, then invoices, which are undone', async ({
  page,
  api,
}) => {
  await page.goto('/clients');
  await page.getByText('Import from a file').click();
  await expect(button(page, 'Choose a file')).toBeVisible();
  await expectAccessible(page);
  await choose(page, 'kunden.csv', ['Wer;E-Mail', 'Größe & Söhne;a@example.com', 'Sample Bad;no address']);
  await expect(button(page, 'Match the columns first')).toBeDisabled();
  await page.getByRole('button', { name: /^Match columns/ }).click();
  await button(page, 'Wer: Leave out').click();
  await button(page, 'Name').click();
  await button(page, 'Update the preview').click();
  await expect(shown(page, 'Row 3')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expectAccessible(page);
  expect((await api.get('/clients')).items).toEqual([]);
  await button(page, 'Import 1 client').click();
  await expect(shown(page, 'Imported 1 client')).toBeVisible();
  await expectAccessible(page);

  await page.goto('/imports/invoices');
  await choose(page, 'open.csv', ['Invoice,Client,Date,Balance', 'A-1,Größe & Söhne,03/04/2026,120.50']);
  await expect(button(page, 'Answer the question first')).toBeDisabled();
  await page.getByRole('radio', { name: '31/01, day first' }).click();
  await expect(shown(page, 'A-1 · Apr 3, 2026')).toBeVisible();
  await button(page, 'Import 1 invoice').click();
  await expect(shown(page, 'Imported 1 invoice')).toBeVisible();
  await expect(shown(page, '$120.50')).toBeVisible();
  expect((await api.get('/clients')).items).toMatchObject([{ name: 'Größe & Söhne', balance: 12050 }]);

  await page.goto('/settings');
  await button(page, 'Import').click();
  await expect(shown(page, 'open.csv')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Undo').first().click();
  await button(page, 'Undo the import').click();
  await expect(shown(page, 'Undone')).toBeVisible();
  expect((await api.get('/clients')).items).toMatchObject([{ balance: 0 }]);
});
