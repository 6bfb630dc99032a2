import { del, openFile, patch, post, put, request, usePagedList, useRecord, useWrite } from '@/api';
import { useFormat } from '@/store';

export { refreshAll } from '@/api';

export const usePayments = (filters) => usePagedList('/payments', filters);
export const usePayment = (id) => useRecord(id && `/payments/${id}`);
export const openReceipt = (id, fileName) => openFile(`/payments/${id}/pdf`, fileName);
export const readInvoice = (id) => request({ url: `/documents/${id}`, timeout: 3000 });
export const useInvoicePayments = (id) => usePagedList(id && `/documents/${id}/payments`);
export const usePaymentOptions = (isAllowed = true) => useRecord(isAllowed ? '/payment-options' : null);
export const useSettlement = (id) => useRecord(id && `/documents/${id}/settlement`);
// The credit in the currency that is being shown.
export const useCredit = (partyId, side) =>
  useRecord(partyId && `/clients/${partyId}/credit`, { side, currency: useFormat().currency });
export const useUnpaidInvoices = (partyId, side) => useRecord(partyId ? '/receipts/invoices' : null, { partyId, side });

// `action` is payments, payment-link, share-link, apply-credit or withdraw-credit.
export const useInvoiceAction = () => useWrite((id, action, body) => post(`/documents/${id}/${action}`, body));
// `action` is refunds, reverse, receipt or check.
export const usePaymentAction = () => useWrite((id, action, body) => post(`/payments/${id}/${action}`, body));
export const useChangePayment = () => useWrite((id, changes) => patch(`/payments/${id}`, changes));
export const useRecordReceipt = () => useWrite((receipt) => post('/receipts', receipt));
export const useRefundCredit = () => useWrite((partyId, refund) => post(`/clients/${partyId}/credit/refunds`, refund));
export const useReverseRefund = () => useWrite((id) => post(`/refunds/${id}/reverse`));

export const useProblems = () => usePagedList('/attention');
export const useProblemCount = () => useRecord('/attention/count').data?.count ?? 0;
export const useDismissProblem = () => useWrite((id) => del(`/attention/${id}`));

const connection = (provider) => `/payment-connections/${provider}`;
export const useConnections = () => useRecord('/payment-connections');
export const useSaveKeys = () => useWrite((provider, keys) => put(connection(provider), keys));
export const useChangeConnection = () => useWrite((provider, changes) => patch(connection(provider), changes));
export const useDisconnect = () => useWrite((provider) => del(connection(provider)));
// `trial` is test or webhook. Both answer { ok, message }.
export const useConnectionTrial = () => useWrite((provider, trial) => post(`${connection(provider)}/${trial}`));
export const useRecordInFull = (options) =>
  useWrite(({ id, balance }, payment) => post(`/documents/${id}/payments`, { ...payment, amount: balance }), options);
export const usePaymentTotals = (filters, options) => useRecord('/payment-totals', filters, options);
