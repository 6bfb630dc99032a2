import { describe, expect, it, jest } from '@jest/globals';
import { router } from 'expo-router';
import { BackHandler, Modal, Platform, TextInput } from 'react-native';
import {
  act,
  fireEvent,
  keepSignedIn,
  launchApp,
  NO_ANSWER,
  pass,
  press,
  refusal,
  screen,
  startStandIn,
  type,
} from './app';
import { screens } from './sampleScreens';

async function openForm(routes, url = '/sample-new') {
  const server = startStandIn(routes);
  keepSignedIn();
  await launchApp({ url, screens });
  return server;
}

const inTurn =
  (...answers) =>
  () =>
    answers.shift()();
const refuse = (failure) => () => Promise.reject(failure);

describe('a form', () => {
  it('sends nothing while a field is missing or unreadable, and says why', async () => {
    const server = await openForm({ 'POST /samples': { id: '1' } });
    type('Price', '1.005');
    await press('Save');
    expect(screen.getByText('This is required.')).toBeOnTheScreen();
    expect(screen.getByText('This has too many decimals.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Price')).toHaveDisplayValue('1.005');

    type('Name', ' Harbour ');
    type('Price', '19.99');
    await press('Save');
    expect(server.sent('POST /samples').map(({ body }) => body)).toEqual([{ name: 'Harbour', price: 1999 }]);
  });

  it('shows the server’s error once, and keeps the typing', async () => {
    await openForm({
      'POST /samples': refuse(refusal(400, 'invalidInput', { fields: { name: 'This name is taken.' } })),
    });
    type('Name', 'Harbour');
    await press('Save');
    expect(screen.getAllByText('This name is taken.')).toHaveLength(1);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Harbour');
  });

  it('repeats its idempotency key after a lost answer, and sends a double tap once', async () => {
    const server = await openForm({ 'POST /samples': inTurn(refuse(NO_ANSWER), () => ({ id: '1' })) });
    type('Name', 'Harbour');
    await press('Save');
    await press('Save');
    await press('Save');
    const keys = server.sent('POST /samples').map(({ headers }) => headers['Idempotency-Key']);
    expect(keys).toEqual([expect.stringMatching(/^\w{32}$/), keys[0]]);
  });

  it('keeps its typing over a restart, until it is saved', async () => {
    await openForm({ 'POST /samples': { id: '1' } });
    type('Name', 'Half a na');
    await pass(400);
    await launchApp({ url: '/sample-new', screens });
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Half a na');

    await press('Save');
    await launchApp({ url: '/sample-new', screens });
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
  });

  it('asks before the system’s Back drops typing that no draft keeps', async () => {
    await openForm({}, '/');
    act(() => router.push('/settings/roles/new'));
    await pass(500);
    const listen = jest.spyOn(BackHandler, 'addEventListener');
    type('Name', 'Night shift');
    const [, pressBack] = listen.mock.lastCall;
    const leaveAnd = async (answer) => {
      act(() => expect(pressBack()).toBe(true));
      await pass(500);
      await press(answer);
    };
    await leaveAnd('Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Night shift');
    await leaveAnd('Discard');
    expect(screen.queryByLabelText('Name')).toBeNull();
  });

  it('asks before it drops a sheet’s typing, on iOS without a second modal', async () => {
    await openForm({}, '/settings/profile');
    await press('Change name');
    await pass(200);
    type('Name', 'Someone else');
    await press('Close');
    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 1 : 2);
    await press('Discard');
    expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0);
  });

  it('moves on at Return, and submits only from a password', async () => {
    const server = await openForm({ 'POST /samples': { id: '1' }, 'POST /auth/reset-password': {} });
    const focus = jest.spyOn(TextInput.prototype, 'focus');
    const pressReturn = (label) => act(async () => fireEvent(screen.getByLabelText(label), 'submitEditing'));
    type('Name', 'Harbour');
    await pressReturn('Name');
    expect(focus.mock.contexts.at(-1).props['aria-label']).toBe('Company');
    await pressReturn('Price');
    expect(server.sent('POST /samples')).toEqual([]);

    await launchApp({ url: '/reset-password?code=1' });
    type('New password', 'another long password');
    fireEvent(screen.getByLabelText('New password'), 'submitEditing');
    await pass(200);
    expect(server.sent('POST /auth/reset-password')).toHaveLength(1);
  });

  it('takes in someone else’s change without losing its own', async () => {
    const patch = inTurn(refuse(refusal(409, 'staleVersion')), () => ({ id: '1' }));
    const sample = { id: '1', name: 'Harbour', company: 'Old', version: 1 };
    const server = await openForm({ 'GET /samples/1': sample, 'PATCH /samples/1': patch }, '/sample-edit');
    type('Name', 'Mine');
    server.routes['GET /samples/1'] = { ...sample, company: 'Theirs', version: 2 };
    await press('Save');
    expect(screen.getByText(/Someone else changed this/)).toBeOnTheScreen();

    await press('Save');
    expect(server.sent('PATCH /samples/1').map(({ body }) => body)).toEqual([
      { name: 'Mine', company: 'Old', version: 1 },
      { name: 'Mine', company: 'Theirs', version: 2 },
    ]);
  });
});
