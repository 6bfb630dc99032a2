import { beforeEach, expect, it, jest } from '@jest/globals';
import { socket } from '@/api';
import { useStartup } from '@/store/startup';
import { act, keepSignedIn, launchApp, page, pass, press, screen, setNetwork, startStandIn, type } from '@/test/app';

const CHANNEL = { id: 'c-1', name: 'Yard', memberIds: ['user-1', 'user-2'], members: [] };
const HELLO = {
  channelId: 'c-1',
  seq: 1,
  sendId: 's-1',
  authorId: 'user-2',
  authorName: 'Sample Fitter',
  text: 'Hello',
  at: '2027-01-05T09:00:00.000Z',
};

const sent = () => socket.sent.filter(([event]) => event === 'message.send').map(([, message]) => message);
const open = () => launchApp({ url: '/channels/c-1' });

async function say(text) {
  type('Message', text);
  await press('Send');
}

let server;
beforeEach(async () => {
  socket.sent.length = 0;
  server = startStandIn({
    'GET /channels/c-1': CHANNEL,
    'GET /channels/c-1/messages': page([HELLO]),
    'POST /channels/c-1/read': {},
  });
  keepSignedIn();
  await open();
});

it('shows a message once, however often the socket echoes it', async () => {
  await say('On my way');
  await act(async () => socket.receive('message.new', { ...HELLO, ...sent()[0], seq: 2, authorId: 'user-1' }));
  await pass(50);
  expect(screen.getAllByText('On my way')).toHaveLength(1);
  expect(screen.queryByText('Waiting to send')).toBeNull();
});

it('marks nothing read beneath the lock', async () => {
  const lastRead = () => server.sent('POST /channels/c-1/read').at(-1)?.body.seq;
  act(() => useStartup.setState({ locked: true }));
  await act(async () => socket.receive('message.new', { ...HELLO, seq: 2, sendId: 's-2' }));
  await pass(1000);
  expect(lastRead()).not.toBe(2);
  act(() => useStartup.setState({ locked: false }));
  await pass(1000);
  expect(lastRead()).toBe(2);
});

it('shows who is typing until they fall silent', async () => {
  await act(async () => socket.receive('typing', { channelId: 'c-1', userId: 'user-2', name: 'Sample Fitter' }));
  expect(screen.getByText('Sample Fitter is typing…')).toBeOnTheScreen();
  await pass(5000);
  expect(screen.queryByText('Sample Fitter is typing…')).toBeNull();
});

it('keeps offline messages through a restart, and sends them once and in order', async () => {
  await act(async () => setNetwork(false));
  await say('First');
  await say('Second');
  await open();
  expect(screen.getByText('Hello')).toBeOnTheScreen();
  expect(screen.getAllByText('Waiting to send')).toHaveLength(2);
  expect(sent()).toEqual([]);

  await act(async () => setNetwork(true));
  await pass(200);
  await open();
  expect(sent().map(({ text }) => text)).toEqual(['First', 'Second']);
});

it('repeats a message whose answer was lost under the same id, and keeps a refused one', async () => {
  const emit = jest.spyOn(socket, 'emitWithAck').mockRejectedValueOnce(new Error('timed out'));
  await say('Lost');
  await pass(3000);
  expect(emit.mock.calls).toEqual([emit.mock.calls[0], emit.mock.calls[0]]);

  emit.mockResolvedValueOnce({ status: 403, error: { code: 'forbidden', message: 'Not allowed' } });
  await say('Refused');
  expect(screen.getByText('Not sent')).toBeOnTheScreen();
  await press('Retry');
  expect(sent().map(({ text }) => text)).toEqual(['Lost', 'Refused']);
  emit.mockRestore();
});
