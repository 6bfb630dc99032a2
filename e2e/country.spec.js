import { signUp } from './support/accounts.js';
import { button, field, fillIn, sheet, shown } from './support/controls.js';
import { expect, expectAccessible, test } from './support/index.js';

test('a new workspace takes its province’s taxes and its country’s currency', async ({ server, pageOf }) => {
  const page = await pageOf(await signUp(server));
  await page.goto('/');
  await field(page, 'Business name').fill('Sample Bakery');
  await button(page, /^Country:/).click();
  await page.getByRole('searchbox').fill('usa');
  await expect(button(page, 'United States of America')).toBeVisible();
  await page.getByRole('searchbox').fill('cana');
  await button(page, 'Canada').click();
  await button(page, 'Create workspace').click();
  await expect(page.getByText('This is required.')).toHaveCount(2);
  await button(page, /^Province:/).click();
  await page.getByRole('searchbox').fill('que');
  await button(page, 'Quebec').click();
  await page.getByRole('radio', { name: 'Yes' }).click();
  await expect(shown(page, /GST 5% \+ QST 9.975%/)).toBeVisible();
  await expect(button(page, 'Currency: CAD')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Create workspace').click();
  await expect(shown(page, 'Revenue this month')).toBeVisible();

  await page.goto('/settings/country');
  await expect(field(page, 'Name of the tax number')).toHaveValue('QST no.');
  await button(page, /Quebec, Canada/).click();
  await button(sheet(page), /^Country:/).click();
  await page.getByRole('searchbox').fill('australia');
  await button(page, 'Australia').click();
  await button(sheet(page), 'Save').click();
  await expect(field(page, 'Title of invoices')).toHaveValue('Tax invoice');
});

test('sending from the editor asks for what is missing, and then sends', async ({ page, api }) => {
  await api.patch('/workspace', { country: 'DE' });
  const { id: partyId } = await api.post('/clients', { name: 'Harbour Tools', address: 'Kai 7\n24103 Kiel' });
  const lines = [{ description: 'Shelves', qty: 1, unitPrice: 50_000 }];
  const { id } = await api.post('/documents', { type: 'salesInvoice', partyId, lines });
  await page.goto(`/documents/${id}/edit`);
  await button(page, 'Add service date or delivery address').click();
  await field(page, 'Delivery or site address').fill('Pier 4');
  await button(page, 'Send').click();
  await button(page, 'Only issue').click();
  await expect(button(sheet(page), 'Send anyway')).toBeVisible();
  await fillIn(sheet(page), { Address: 'Weg 1', Postcode: '10115', City: 'Berlin', 'USt-IdNr.': 'DE136695977' });
  await button(sheet(page), 'Save and send').click();
  await expect(sheet(page)).toContainText('This VAT ID is not valid');
  await expectAccessible(page);
  await field(sheet(page), 'USt-IdNr.').fill('DE136695976');
  await button(sheet(page), 'Save and send').click();
  await expect(page.getByText('Not sent yet')).toBeVisible();
  expect(await api.get(`/documents/${id}`)).toMatchObject({
    status: 'sent',
    deliveryAddress: 'Pier 4',
    parties: { firm: { city: 'Berlin', vatId: 'DE136695976' } },
  });
});
