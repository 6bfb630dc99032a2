import assert from 'node:assert/strict';
import { addDays } from '#domain/dates.js';
import { isInvoice, isIssued, isReturn, isUnpaid } from '#domain/documents.js';
import { monthlyInstalments } from '#domain/instalments.js';
import { fileForm } from '../caller.js';

const isOpenToChange = (it) => isInvoice(it) && isIssued(it);

function termsOf({ anyOf, roll, parties, taxIds: [gst, qst, levy, eu], day }) {
  const lineOf = () => ({
    ...{ description: 'Work', qty: 1 + roll(4), unitPrice: 500 + roll(40_000) },
    ...anyOf([{ taxIds: [gst, qst] }, { taxIds: [gst] }, { taxIds: [gst, levy] }, { taxRate: 19 }, { taxIds: [eu] }]),
  });
  return {
    ...{ partyId: anyOf(parties).id, issueDate: day(), lines: Array.from({ length: 1 + roll(2) }, lineOf) },
    ...{ pricesIncludeTax: roll(2) === 0, taxRounding: anyOf(['line', 'total']) },
    ...anyOf([{}, {}, { discountPercent: 3.5 }, { discountAmount: 333 }]),
    ...anyOf([{ currency: 'EUR' }, { currency: 'EUR' }, { currency: 'USD', exchangeRate: anyOf([0.86, 0.9153]) }]),
  };
}

const issuing = (types) => (firm) =>
  firm.post('/documents', { type: firm.anyOf(types), ...termsOf(firm), send: { applyCredit: firm.roll(2) === 0 } });

// Acts on any one of the documents that fit.
export const onDocument = (fits, act) => async (firm) => {
  const document = await firm.any('documents', fits);
  return document && act(firm, document, (action, input) => firm.post(`/documents/${document.id}/${action}`, input));
};

// Opening a draft and saving it untouched changes no figure.
async function reopen(firm, { id }) {
  const figuresOf = ({ total, baseTotal, taxes }) => ({ total, baseTotal, taxes });
  const draft = await firm.owner.get(`/documents/${id}`);
  const lines = draft.lines.map((it) => ({ ...it, taxIds: it.taxes.flatMap((tax) => tax.id ?? []) }));
  const saved = await firm.write('PATCH', `/documents/${id}`, { ...draft, lines });
  if (saved && !isReturn(draft)) assert.deepEqual(figuresOf(saved), figuresOf(draft));
}

async function sendReopened(firm, draft) {
  await reopen(firm, draft);
  return firm.post(`/documents/${draft.id}/send`);
}

// Some drafts wait while other things happen.
const sendOrLeave = (firm, draft) => draft && (firm.roll(3) === 0 || sendReopened(firm, draft));
const isJob = (it) => it.status === 'accepted';

export const DOCUMENT_STEPS = {
  invoice: issuing(['salesInvoice']),
  bill: issuing(['purchaseInvoice']),
  loneCredit: issuing(['salesReturn', 'purchaseReturn']),
  async proposal(firm) {
    const { lines, ...terms } = termsOf(firm);
    const offered = [...lines, { ...lines[0], optional: true }];
    const depositPercent = firm.anyOf([null, 30]);
    const sent = await firm.post('/documents', {
      ...{ ...terms, type: 'proposal', lines: offered, depositPercent, issueDate: firm.today, send: {} },
    });
    const lineIds = firm.anyOf([[], [sent.lines.at(-1).id]]);
    return firm.post(`/documents/${sent.id}/accept`, { lineIds, emailClient: false });
  },
  deposit: onDocument(isJob, async (firm, _, act) => sendOrLeave(firm, await act('deposit', { percent: 25 }))),
  convert: onDocument(isJob, async (firm, _, act) => sendOrLeave(firm, await act('convert'))),
  sendDraft: onDocument((it) => it.status === 'draft', sendReopened),
  duplicate: onDocument(isOpenToChange, async (firm, _, act) => sendOrLeave(firm, await act('duplicate'))),
  void: onDocument(
    (it) => isInvoice(it) && it.status === 'sent',
    (_firm, _invoice, act) => act('void'),
  ),
  correct: onDocument(
    (it) => isInvoice(it) && it.status === 'sent',
    async (firm, _, act) => sendOrLeave(firm, await act('correct')),
  ),
  credit: onDocument(isOpenToChange, async (firm, { id }, act) => {
    const lineId = (await firm.owner.get(`/documents/${id}`)).lines[0].id;
    const lines = firm.anyOf([undefined, [{ lineId, qty: 1 }], [{ lineId, amount: 111 }]]);
    return sendOrLeave(firm, await act('return', { lines, issueDate: firm.day() }));
  }),
  voidCredit: onDocument(
    (it) => isReturn(it) && isIssued(it),
    (_firm, _note, act) => act('void'),
  ),
  writeOff: onDocument(isUnpaid, (firm, _, act) => act('write-off', { reason: 'Lost', date: firm.day() })),
  undoWriteOff: onDocument(
    (it) => it.writtenOff,
    (firm, _, act) => act('undo-write-off', { asOfToday: firm.roll(2) === 0 }),
  ),
  split: onDocument(
    (it) => it.type === 'salesInvoice' && isUnpaid(it) && it.balance > 2,
    (firm, { id, balance, issueDate }) =>
      firm.write('PUT', `/documents/${id}/instalments`, { instalments: monthlyInstalments(balance, 3, issueDate) }),
  ),
  expense: (firm) =>
    firm.post('/expenses', {
      ...{
        total: 100 + firm.roll(9000),
        date: firm.day(),
        description: 'Parts',
        taxIds: firm.taxIds.slice(firm.roll(3), 3),
      },
      ...{ bankAccountId: firm.accounts[0].id, partyId: firm.anyOf([undefined, firm.anyOf(firm.parties).id]) },
    }),
  voidExpense: onDocument(
    (it) => it.isExpense && isIssued(it),
    (firm, { id }) => firm.post(`/expenses/${id}/void`),
  ),
  import(firm) {
    const rowOf = (name) =>
      `OLD-${(firm.serial += 1)},${name},${firm.day()},${50 + firm.roll(300)}.25,${firm.anyOf(['EUR', 'USD'])}`;
    const rows = ['Invoice number,Customer,Invoice date,Balance,Currency', rowOf(firm.anyOf(firm.parties).name)];
    return firm.post('/imports/invoices?rates=USD:0.8877', fileForm(rows.join('\n'), 'open.csv'));
  },
  async undoImport(firm) {
    const made = await firm.any('imports', (it) => !it.undoneAt);
    return made && firm.post(`/imports/${made.id}/undo`);
  },
  async merge(firm) {
    const duplicate = firm.parties.length > 2 && firm.parties.pop();
    return duplicate && firm.post(`/clients/${firm.anyOf(firm.parties).id}/merge`, { duplicateId: duplicate.id });
  },
  async promise(firm) {
    const promise = { promisedAmount: 20_000, promisedDate: addDays(firm.today, 5) };
    const clientId = firm.anyOf(firm.parties).id;
    return firm.post(`/clients/${clientId}/interactions`, { type: 'call', note: 'Will pay', ...promise });
  },
};
