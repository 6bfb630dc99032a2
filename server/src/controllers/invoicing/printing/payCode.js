import { isUnpaid } from '#domain/documents.js';
import { payCodeFor } from '#server/formats/payCodes.js';

// What a banking app scans to pay `amount` of an invoice into today's account, with its `label` and `hint`.
// The reference is the invoice's number, which is what a bank line is matched by.
export function payCodeOf({ workspace }, invoice, amount, { t, money }) {
  if (!workspace.iban || invoice.type !== 'salesInvoice' || !isUnpaid(invoice)) return undefined;
  const { party } = invoice.parties ?? {};
  const code = payCodeFor({
    ...{ amount, iban: workspace.iban, bic: workspace.bic, number: invoice.number },
    currency: invoice.currency,
    creditor: { ...workspace, name: workspace.legalName || workspace.name },
    debtor: { ...party, name: party?.company || party?.name, country: party?.country ?? workspace.country },
  });
  const hint = code && t('eInvoices:pay.hint', { amount: money(amount, invoice.currency), number: invoice.number });
  return code && { ...code, label: t('eInvoices:pay.label'), hint };
}
