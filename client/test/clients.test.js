import { expect, it, jest } from '@jest/globals';
import { openLink } from '@/platform/links';
import { keepSignedIn, launchApp, page, pass, press, screen, startStandIn, type } from './app';

jest.mock('@/platform/links', () => ({ openLink: jest.fn(), watchIncomingLinks: () => () => {} }));

const CLIENT = {
  ...{ id: '1', name: 'Harbour Tools', kind: 'customer', tags: [], contacts: [], lastContactAt: null },
  ...{ phone: '+44 (0)20 7946-0018', email: 'a?bcc=b@example.com' },
  ...{ balance: 2200, overdue: 0, revenue: 2000, usualDaysToPay: null },
};

async function openClient() {
  const server = startStandIn({
    'GET /clients/1': CLIENT,
    'GET /clients/1/timeline': page([]),
    'POST /clients/1/interactions': { id: 'entry' },
  });
  keepSignedIn();
  await launchApp({ url: '/clients/1' });
  return server;
}

it('dials a client, and has the log entry ready afterwards', async () => {
  const server = await openClient();
  await press('Call');
  await pass(200);
  expect(openLink).toHaveBeenLastCalledWith('tel:+442079460018');
  type('What was said', 'Wants a price');
  await press('Save');
  expect(server.sent('POST /clients/1/interactions')[0].body).toMatchObject({ type: 'call', note: 'Wants a price' });
});

it('writes to the one address, whatever it holds', async () => {
  await openClient();
  await press('Email');
  await pass(200);
  expect(openLink).toHaveBeenLastCalledWith('mailto:a%3Fbcc%3Db@example.com');
  expect(screen.getByRole('radio', { name: 'Email' })).toBeChecked();
});
