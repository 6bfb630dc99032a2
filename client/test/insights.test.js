import { describe, expect, it, jest } from '@jest/globals';
import { fetch } from 'expo/fetch';
import { File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';
import { keepSignedIn, launchApp, OWNER, page, press, refusal, screen, startStandIn, waitFor } from './app';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));

const REVENUE = {
  total: 150_000,
  rows: [
    { month: '2026-11', amount: 200_000 },
    { month: '2026-12', amount: -50_000 },
  ],
};

async function open(url, routes) {
  jest.clearAllMocks();
  Print.printToFileAsync.mockImplementation(async ({ html }) => {
    const printed = new File(Paths.cache, 'printed.pdf');
    printed.write(html);
    return { uri: printed.uri };
  });
  const server = startStandIn(routes);
  keepSignedIn();
  await launchApp({ url });
  return server;
}

async function shared() {
  await waitFor(() => expect(Sharing.shareAsync).toHaveBeenCalledTimes(1));
  const [uri, { mimeType, dialogTitle }] = Sharing.shareAsync.mock.lastCall;
  return { mimeType, name: dialogTitle, text: await new File(uri).text() };
}

describe('the report picker', () => {
  it('check 11: exporting the revenue report opens a PDF in the share sheet', async () => {
    const me = { ...OWNER, workspace: { ...OWNER.workspace, name: 'Bolts <b>& Nuts</b>' } };
    const server = await open('/insights?tab=reports', { 'GET /me': me, 'GET /reports/revenue': REVENUE });
    await press('Export PDF');

    const { mimeType, name, text } = await shared();
    const { from, to } = server.sent('GET /reports/revenue')[0].params;
    expect([mimeType, name]).toEqual(['application/pdf', `Revenue ${from} ${to}.pdf`]);
    for (const words of [
      '<h1>Revenue</h1>',
      'November 2026',
      '$2,000.00',
      '-$500.00',
      '$1,500.00',
      'Bolts &#60;b&#62;&#38; Nuts',
    ])
      expect(text).toContain(words);
  });

  it('prints nothing when the report cannot be read, and says why', async () => {
    await open('/insights?tab=reports', { 'GET /reports/revenue': () => Promise.reject(refusal(403, 'forbidden')) });
    await press('Export PDF');
    expect(await screen.findByText('Refused: forbidden')).toBeOnTheScreen();
    expect(Print.printToFileAsync).not.toHaveBeenCalled();
  });
});

describe('the charts and the calendar', () => {
  it('draws only the charts that the role may see', async () => {
    await open('/insights', {
      'GET /insights/charts': { revenue: REVENUE, expenses: null, stockValue: null, tickets: null },
    });
    expect(await screen.findByRole('radio', { name: 'December 2026: -$500.00', checked: true })).toBeOnTheScreen();
    expect(screen.queryByText('Expenses')).toBeNull();
  });

  it('lists what falls on the chosen day', async () => {
    await open('/insights?tab=calendar', {
      'GET /insights/calendar': ({ params }) => ({
        kinds: ['invoices'],
        days: [{ date: `${params.month}-20`, invoices: 1 }],
      }),
      'GET /insights/calendar/entries': page([{ id: 'd-1', number: 'INV-0001', name: 'Sample Client', amount: 300 }]),
    });
    await press('Next month');
    await press(/20, \d+, Invoices due: 1/);
    expect(await screen.findByText('INV-0001 · due')).toBeOnTheScreen();
  });
});

describe('an archive', () => {
  const bytesOf = (text) => new TextEncoder().encode(text);

  it('is written to a file piece by piece, then shared', async () => {
    await open('/settings/export');
    const pieces = new ReadableStream({
      start(stream) {
        ['PK', ' first', ' second'].forEach((piece) => stream.enqueue(bytesOf(piece)));
        stream.close();
      },
    });
    fetch.mockResolvedValue({ ok: true, body: pieces });
    await press('Export everything');
    expect(await shared()).toMatchObject({ mimeType: 'application/zip', text: 'PK first second' });
    expect(fetch).toHaveBeenCalledWith(expect.stringMatching(/\/api\/exports\/workspace\.zip$/), {
      headers: { Authorization: 'Bearer a1', 'Workspace-Id': 'w-1' },
    });
  });

  it('shows a refusal, and shares nothing', async () => {
    await open('/settings/export');
    fetch.mockResolvedValue({ ok: false, status: 413, json: async () => refusal(413, 'tooManyPdfs').data });
    await press('Export the period');
    expect(await screen.findByText('Refused: tooManyPdfs')).toBeOnTheScreen();
    expect(Sharing.shareAsync).not.toHaveBeenCalled();
  });
});
