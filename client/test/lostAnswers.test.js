import { describe, expect, it } from '@jest/globals';
import { keepSignedIn, launchApp, NO_ANSWER, press, refusal, screen, startStandIn, type } from './app';
import { screens } from './sampleScreens';

const openForm = () => launchApp({ url: '/sample-new', screens });

// Keeps keys as the server does, and loses its first answer: after the work, or before it.
async function loseFirstSave({ arrives }) {
  const [bodies, made] = [new Map(), []];
  let isLost = true;
  const server = startStandIn({
    'POST /samples': ({ headers: { 'Idempotency-Key': key }, body }) => {
      if (bodies.has(key) && bodies.get(key) !== body.name) throw refusal(409, 'idempotencyKeyReused');
      if (!bodies.has(key) && (arrives || !isLost)) made.push(bodies.set(key, body.name).get(key));
      server.routes[`GET /idempotency-keys/${key}`] = () => ({
        state: bodies.has(key) ? 'done' : 'unused',
        knownSince: new Date(Date.now() - 7 * 86_400_000).toISOString(),
      });
      if (!isLost) return { id: '1' };
      isLost = false;
      throw NO_ANSWER;
    },
  });
  keepSignedIn();
  await openForm();
  type('Name', 'Harbour');
  await press('Save');
  return { server, made };
}

describe('a draft whose save got no answer', () => {
  it('learns that it went through, and starts afresh', async () => {
    await loseFirstSave({ arrives: true });
    await openForm();
    expect(screen.getByText(/Your last entry here was saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
  });

  it('keeps its key when it cannot ask', async () => {
    const { server, made } = await loseFirstSave({ arrives: true });
    const [{ headers }] = server.sent('POST /samples');
    delete server.routes[`GET /idempotency-keys/${headers['Idempotency-Key']}`];
    await openForm();
    expect(screen.getByText(/may have gone through/)).toBeOnTheScreen();
    await press('Save');
    expect([server.sent('POST /samples').length, made]).toEqual([2, ['Harbour']]);
  });

  it('is an ordinary draft if it never arrived', async () => {
    const { made } = await loseFirstSave({ arrives: false });
    await openForm();
    expect(screen.getByText('Your unsaved changes were kept.')).toBeOnTheScreen();
    type('Name', 'Harbour Tools');
    await press('Save');
    expect(made).toEqual(['Harbour Tools']);
  });

  it('makes no second record of later typing before it has said so', async () => {
    const { made } = await loseFirstSave({ arrives: true });
    type('Name', 'Harbour Tools');
    await press('Save');
    expect(screen.getByText(/An earlier save went through/)).toBeOnTheScreen();
    expect(made).toEqual(['Harbour']);

    await press('Save');
    expect(made).toEqual(['Harbour', 'Harbour Tools']);
  });
});
