import { toMajorText } from '#domain/money.js';
import { fileForm } from './caller.js';

const pathOf = ({ id }, options) => `/bank-accounts/${id}/statements?${new URLSearchParams(options)}`;

export const tryStatement = (caller, account, content, options) =>
  caller.call('POST', pathOf(account, options), fileForm(content, 'statement.csv'));
export const importStatement = (caller, account, content, options) =>
  caller.post(pathOf(account, options), fileForm(content, 'statement.csv'));

const rowOf = ({ date, amount, counterparty = '', account = '', text = '' }) =>
  [date, toMajorText(amount, 'EUR'), counterparty, account, text].map((it) => `"${it}"`).join();

export const statementOf = (lines) =>
  ['Date,Amount,Counterparty,Counterparty account,Reference', ...lines.map(rowOf)].join('\n');

// Oldest first.
export async function linesOf(caller, { id }, filters = '') {
  const lines = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await caller.get(`/bank-accounts/${id}/lines?limit=200${filters}${cursor && `&cursor=${cursor}`}`);
    lines.push(...page.items);
    cursor = page.nextCursor;
  }
  return lines.reverse();
}
