import { expect, it, jest } from '@jest/globals';
import { fireEvent } from '@testing-library/react-native';
import { openLink } from '@/platform/links';
import { OWNER } from './standIn';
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

it('hands a reply to the mail app where the server sends no mail, and keeps a copy', async () => {
  const inquiry = {
    ...{ id: '7', subject: 'Rope & tar', body: 'How much?', status: 'new', source: 'form', senderName: 'Joe' },
    ...{ replyTo: 'joe@example.com', secondsToFirstReply: null, replies: [], troubledEmails: [], matches: [] },
  };
  const server = startStandIn({ 'GET /inquiries/7': inquiry, 'POST /inquiries/7/replies': inquiry });
  keepSignedIn();
  await launchApp({ url: '/inquiries/7' });
  await press('Reply');
  type('Your reply', 'Ten\neach');
  fireEvent.press(screen.getAllByRole('button', { name: 'Reply' })[0]);
  await pass(200);
  expect(openLink).toHaveBeenLastCalledWith(
    'mailto:joe@example.com?subject=Re%3A%20Rope%20%26%20tar&body=Ten%0D%0Aeach',
  );
  expect(server.sent('POST /inquiries/7/replies')[0].body).toEqual({ body: 'Ten\neach', isNote: true });
});

it('names the chosen client in a draft that was kept through a restart', async () => {
  startStandIn({ 'GET /clients': page([CLIENT]) });
  keepSignedIn();
  await launchApp({ url: '/tickets/new' });
  await press('Client: No client');
  await pass(200);
  await press(/Harbour Tools/);
  await pass(1000);
  await launchApp({ url: '/tickets/new' });
  expect(screen.getByRole('button', { name: 'Client: Harbour Tools' })).toBeOnTheScreen();
});

it.each(['/clients/new', '/clients/1/edit', '/inquiries/new', '/items/new', '/employees/new', '/tickets/new'])(
  'shows no form at %s to a role that only views clients',
  async (url) => {
    const role = { id: 'viewer', name: 'Viewer', permissions: { crm: { view: true } } };
    startStandIn({ 'GET /me': { ...OWNER, role }, 'GET /clients/1': CLIENT });
    keepSignedIn();
    await launchApp({ url });
    await pass(200);
    expect(screen.getByText('Your role does not allow this.')).toBeOnTheScreen();
  },
);
