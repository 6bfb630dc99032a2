import { describe, expect, it } from '@jest/globals';
import { addDays, formatDate, formatMonth, todayIn } from '#domain/dates.js';
import { keepSignedIn, launchApp, OWNER, pass, press, screen, startStandIn } from './app';

const AMOUNTS = { subtotal: 2000, taxTotal: 0, total: 2000, balance: 2000, paidAmount: 0, creditedAmount: 0 };
const today = () => todayIn(OWNER.workspace.timeZone, Date.now());

async function pressSendOnDraftOf(issueDate) {
  const dates = { issueDate, dueDate: addDays(issueDate, 14) };
  const draft = { id: 'doc-1', type: 'salesInvoice', number: 'INV-0001', status: 'draft', version: 1, lines: [] };
  Object.assign(draft, AMOUNTS, dates, { partyName: 'Harbour Tools' });
  const sendOrAsk = ({ askAbout }) =>
    askAbout.includes('earlierMonth')
      ? { ...draft, question: 'earlierMonth' }
      : { ...Object.assign(draft, { status: 'sent' }) };
  startStandIn({
    'PATCH /documents/doc-1': ({ body: { send, ...changes } }) => {
      Object.assign(draft, changes, { version: 2 });
      return sendOrAsk(send);
    },
    'POST /documents/doc-1/send': ({ body }) => sendOrAsk(body),
    'GET /documents/doc-1': () => ({ ...draft }),
  });
  keepSignedIn();
  await launchApp({ url: '/documents/doc-1' });
  await answer('Send');
  await answer('Only issue');
  return draft;
}

async function answer(name) {
  await press(name);
  for (let step = 0; step < 3; step++) await pass(500);
}

describe('sending a draft of an earlier month', () => {
  const OLD = '2020-04-10';

  it('names the month, and dates it today on the same terms', async () => {
    const draft = await pressSendOnDraftOf(OLD);
    expect(screen.getByText(`Book it in ${formatMonth('2020-04', 'en')}?`)).toBeOnTheScreen();
    await answer('Date it today');
    expect(draft).toMatchObject({ status: 'sent', issueDate: today(), dueDate: addDays(today(), 14) });
  });

  it.each([
    [`Keep ${formatDate(OLD, 'en')}`, 'sent'],
    ['Cancel', 'draft'],
  ])('keeps its date on "%s"', async (button, status) => {
    const draft = await pressSendOnDraftOf(OLD);
    await answer(button);
    expect(draft).toMatchObject({ status, issueDate: OLD });
  });
});
