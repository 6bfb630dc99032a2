import { del, openFile, post, usePagedList, useRecord, useWrite } from '@/api';

export { refreshAll } from '@/api';

export const useMyInvoices = (filters) => usePagedList('/portal/invoices', { ...filters, withCreditNotes: true });
export const useMyProposals = (filters) => usePagedList('/portal/proposals', filters);
export const useMyDocument = (id) => useRecord(id && `/portal/documents/${id}`);
export const useMyDocumentAction = (id) => useWrite((action, body) => post(`/portal/documents/${id}/${action}`, body));
export const openMyEInvoice = ({ id, number }) => openFile(`/portal/documents/${id}/e-invoice`, `${number}.xml`);
export const myFileUrl = ({ id }, fileId) => `/portal/documents/${id}/files/${fileId}`;
export const openMyPdf = ({ id, number }) => openFile(`/portal/documents/${id}/pdf`, `${number}.pdf`);

export const useMyAccount = (isOn) => useRecord(isOn ? '/portal/account' : null);
export const useMyReceipts = (order) => usePagedList('/portal/receipts', order);
export const openMyReceipt = (id, fileName) => openFile(`/portal/receipts/${id}/pdf`, fileName);
export const useMyStatement = (period) => usePagedList('/portal/statement', period);
export const openMyStatement = (fileName, period) => openFile('/portal/statement.pdf', fileName, period);

export const useInviteToPortal = () => useWrite((invite) => post('/invites', invite));
export const useWithdrawAccess = (clientId) => useWrite((id) => del(`/clients/${clientId}/portal-access/${id}`));
