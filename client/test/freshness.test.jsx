import { describe, expect, it } from '@jest/globals';
import { Button } from 'react-native';
import { post, socket, usePagedList, useRecord, useWrite } from '@/api';
import { act, keepSignedIn, launchApp, page, pass, press, startStandIn } from './app';
import { screens } from './sampleScreens';

const READS = ['/bills', '/faults', '/unmarked'];

function Figures() {
  usePagedList('/bills');
  useRecord('/faults');
  useRecord('/unmarked');
  const { run } = useWrite(() => post('/faults', {}));
  return <Button title="Report" onPress={() => run()} />;
}

// Answers a function that runs an action, and tells which reads it repeated.
async function openFigures(headersOfWrite) {
  const server = startStandIn({ 'GET /bills': page([]), 'GET /faults': {}, 'GET /unmarked': {}, 'POST /faults': {} });
  server.headers = {
    'GET /bills': { 'depends-on': 'bills people' },
    'GET /faults': { 'depends-on': 'faults people' },
    'POST /faults': headersOfWrite,
  };
  keepSignedIn();
  const form = Object.keys(screens).find((name) => name.includes('sample-new'));
  await launchApp({ url: '/sample-new', screens: { [form]: Figures } });
  return async (action) => {
    server.requests.length = 0;
    await action();
    await pass(1000);
    return READS.filter((url) => server.sent(`GET ${url}`).length > 0);
  };
}

const hear =
  (...news) =>
  () =>
    act(() => news.forEach((it) => socket.receive('changed', it)));

describe('what is read again', () => {
  it('is what a write touched, and whatever has unknown sources', async () => {
    const repeatedBy = await openFigures({ touched: 'faults log' });
    expect(await repeatedBy(() => press('Report'))).toEqual(['/faults', '/unmarked']);
    expect(await repeatedBy(hear({ touched: ['bills'] }))).toEqual(['/bills', '/unmarked']);
    expect(await repeatedBy(hear({ touched: ['bills'] }, { touched: ['faults'] }))).toEqual(READS);
  });

  it('is everything when the server does not say what was touched', async () => {
    const repeatedBy = await openFigures();
    expect(await repeatedBy(() => press('Report'))).toEqual(READS);
    expect(await repeatedBy(hear({ touched: ['log'] }, undefined))).toEqual(READS);
  });
});
