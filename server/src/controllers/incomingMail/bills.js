import { Refusal } from '#server/errors.js';
import { notify } from '../notifications/index.js';
import { importEInvoice } from '../supplierInvoices/index.js';

export const mayBeEInvoice = ({ name, type }) => /\.(xml|pdf)$/i.test(name) || /\/(xml|pdf)$/.test(type);

const NEEDS_RATE = {};

// A file that is no e-invoice, or one that cannot be read, makes nothing. Only a person can give an exchange rate.
export async function draftBills(ctx, files) {
  const drafts = [];
  for (const { bytes, name } of files.filter(mayBeEInvoice)) {
    const draft = await importEInvoice(ctx, { bytes, name, onlyEInvoices: true }).catch((error) => {
      if (!(error instanceof Refusal)) throw error;
      return error.problems?.exchangeRate && NEEDS_RATE;
    });
    if (draft) drafts.push(draft);
  }
  return drafts;
}

export async function announceBills(ctx, drafts, { from, subject }) {
  for (const { id } of drafts.filter(({ isRepeat }) => !isRepeat)) {
    const values = { sender: { name: from.address }, mail: { subject } };
    const news = id ? { event: 'billReceived', link: `/documents/${id}` } : { event: 'billNeedsRate' };
    await notify(ctx, { ...news, values, area: 'purchases' });
  }
}
