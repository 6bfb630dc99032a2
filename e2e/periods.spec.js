import { addDays } from '#domain/dates.js';
import { button, shown } from './support/controls.js';
import { expect, expectAccessible, test } from './support/index.js';

test('a closed period leads to today’s date and to a credit note', async ({ page, api }) => {
  const { id: partyId } = await api.post('/clients', { name: 'Harbour Tools' });
  const draftOn = (issueDate, unitPrice) =>
    api.post('/documents', {
      type: 'salesInvoice',
      partyId,
      issueDate,
      lines: [{ description: 'Work', qty: 1, unitPrice }],
    });
  await api.patch('/numbering/salesInvoice', { numberAtIssue: true });
  const longAgo = addDays((await draftOn(undefined, 100)).issueDate, -70);
  const [issued, late] = [await draftOn(longAgo, 200), await draftOn(longAgo, 300)];
  await api.post(`/documents/${issued.id}/send`);

  await page.goto('/settings/closed-periods');
  await button(page, 'Close the books').click();
  await button(page, 'Save').click();
  await expect(button(page, 'Reopen everything')).toBeVisible();
  await expectAccessible(page);

  await page.goto(`/documents/${late.id}`);
  await expect(shown(page, 'No number')).toBeVisible();
  await button(page, 'Send').click();
  await button(page, 'Only issue').click();
  await button(page, 'Date it today').click();
  await expect(shown(page, 'INV-0002 is issued')).toBeVisible();

  await page.goto(`/documents/${issued.id}`);
  await button(page, 'More actions').click();
  await button(page, 'Void').click();
  await button(page, 'Write a credit note').click();
  await expect(page).toHaveURL(/\/return$/);
});
