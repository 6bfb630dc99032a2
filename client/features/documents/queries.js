import { del, openArchive, patch, post, put, request, save, usePagedList, useRecord, useWrite } from '@/api';

export { refreshAll } from '@/api';

export const useDocuments = (filters, options) => usePagedList('/documents', filters, options);
export const useDocumentTotals = (filters, options) => useRecord('/document-totals', filters, options);
export const downloadPdfs = (documents, name) =>
  openArchive('/exports/documents.zip', name, { ids: documents.map(({ id }) => id).join() });
export const useDocument = (id) => useRecord(id && `/documents/${id}`);
export const useHistory = (id) => useRecord(`/documents/${id}/history`);
export const useReturnableLines = (id) =>
  useRecord(id && `/documents/${id}/returnable`, {}, { save: false, gcTime: 0 });

// The editor shows the warnings itself, unless sending is about to ask about them.
export const useSaveDocument = () => useWrite((document) => save('/documents', document), { warn: false });
export const useDeleteDocument = () => useWrite((id) => del(`/documents/${id}`));
export const useDocumentAction = (options) =>
  useWrite((id, action, body) => post(`/documents/${id}/${action}`, body), options);

export const useParties = (filters) => usePagedList('/pickers/parties', filters);
export const useParty = (id) => useRecord(id && `/pickers/parties/${id}`);
export const useAddParty = () => useWrite((party) => post('/pickers/parties', party));
export const useLineItems = (filters) => usePagedList('/pickers/items', filters);
export const readLineItem = (id) => request({ url: `/pickers/items/${id}` });
export const useAddLineItem = () => useWrite((item) => post('/pickers/items', item));
export const useRecentChoices = (type) => useRecord('/pickers/recent', { type });
export const useWarehouseChoices = (filters) => usePagedList('/pickers/warehouses', filters);

export const useTaxRates = () => usePagedList('/tax-rates');
export const useSaveTaxRate = () => useWrite((taxRate) => save('/tax-rates', taxRate));
export const useDeleteTaxRate = () => useWrite((id) => del(`/tax-rates/${id}`));
export const useSaveDefaultTaxes = () => useWrite((body) => put('/default-taxes', body));
export const useSaveUsualPricing = () => useWrite((changes) => patch('/workspace', changes));
export const useNumbering = () => usePagedList('/numbering');
export const useSaveNumbering = () => useWrite((type, changes) => patch(`/numbering/${type}`, changes));
