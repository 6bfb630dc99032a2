import { addClient, addDraft, addIssued, line } from '../server/test/support/records.js';
import { button, expect, expectAccessible, field, test } from './support/index.js';
import { withMail } from './support/mail.js';

const shown = (page, text) => page.getByText(text, { exact: typeof text === 'string' }).filter({ visible: true });

test('with no mail server the app says so, and offers the PDF', async ({ page, api }) => {
  const invoice = await addIssued(api, [line(2, 1000, 10)]);
  await page.goto(`/documents/${invoice.id}`);
  await button(page, 'Email').click();
  await expect(shown(page, /connect your own mailbox/)).toBeVisible();
  await expectAccessible(page);
  const download = page.waitForEvent('download');
  await button(page, 'Share PDF').click();
  expect((await download).suggestedFilename()).toBe('INV-0001.pdf');
});

withMail('an edited template is emailed, refused, announced and tried again', async ({ page, api, inbox }) => {
  await page.goto('/templates');
  await expectAccessible(page);
  await page.getByRole('button', { name: /^Invoice Invoice/ }).click();
  await field(page, 'Subject').fill('Your bill {{invoice.cost}}');
  await button(page, 'Save').click();
  await expect(shown(page, /“invoice.cost” is not a placeholder/)).toBeVisible();
  await field(page, 'Subject').fill('Your bill ');
  await button(page, 'invoice.number').click();
  await expect(shown(page, 'Your bill INV-0042')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(shown(page, 'Edited')).toBeVisible();

  const client = await addClient(api, { email: 'ann@client.example' });
  const draft = await addDraft(api, [line(2, 1000, 10)], { partyId: client.id });
  inbox.refusals['ann@client.example'] = 550;
  await page.goto(`/documents/${draft.id}`);
  await button(page, 'Send').click();
  await button(page, 'Only issue').click();
  await button(page, 'Email').click();
  await expect(field(page, 'Subject')).toHaveValue('Your bill INV-0001');
  await field(page, 'To').fill('ann@');
  await button(page, 'Send email').click();
  await expect(shown(page, /Enter an email address/)).toBeVisible();
  await field(page, 'To').fill('Ann <ann@client.example>');
  await expectAccessible(page);
  await button(page, 'Send email').click();
  await expect(shown(page, 'Not delivered')).toBeVisible();

  await page.goto('/');
  await button(page, 'Notifications (1)').click();
  await expectAccessible(page);
  await page.getByRole('button', { name: /An email was not delivered/ }).click();
  delete inbox.refusals['ann@client.example'];
  await button(page, 'Try again').click();
  await expect(shown(page, 'Emailed')).toBeVisible();
  expect(inbox.to('ann@client.example').map(({ subject }) => subject)).toEqual(['Your bill INV-0001']);
  expect((await api.get('/notifications/unread')).count).toBe(0);

  await page.goto('/templates/invoiceSent-en');
  await button(page, 'Reset to default').click();
  await button(page.getByRole('dialog'), 'Reset to default').click();
  await expect(shown(page, 'Invoice INV-0042 from Sample Workshop')).toBeVisible();
});

withMail('reminders are set up, paused and sent by hand', async ({ page, api, inbox }) => {
  const client = await addClient(api, { email: 'late@client.example' });
  const invoice = await addIssued(api, [line(1, 4000)], { partyId: client.id });
  await page.goto(`/documents/${invoice.id}`);
  await button(page, 'Set up reminders').click();
  await button(page, 'Add a step').click();
  await field(page, 'Days').fill('60');
  await button(page, 'Add').click();
  await button(page, 'Remove: 14 days overdue').click();
  await page.getByRole('switch', { name: 'Send reminders automatically' }).click();
  await button(page, 'Confirm').click();
  await expect
    .poll(() => api.get('/reminder-settings'))
    .toEqual({ enabled: true, steps: [-3, 3, 30, 60], stepOptions: [], remindsOfProposals: false });
  await expectAccessible(page);

  await button(page, 'Back').click();
  await expect(shown(page, /^Next reminder/)).toBeVisible();
  await page.getByRole('switch', { name: 'Pause for this invoice' }).click();
  await expect(shown(page, 'Reminders are paused for this invoice.')).toBeVisible();
  await button(page, 'Remind now').click();
  await button(page.getByRole('dialog'), 'Send').click();
  await expect(shown(page, 'Reminder sent')).toBeVisible();
  expect(inbox.to('late@client.example')[0].text).toContain('INV-0001: $40.00');
  await expectAccessible(page);
});
