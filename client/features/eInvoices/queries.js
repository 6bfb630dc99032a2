import { exportFile, openFile, useRecord, useUpload } from '@/api';

export const shareEInvoice = ({ id, number }, format) =>
  exportFile(`/documents/${id}/e-invoice`, `${number}-${format}.xml`, { format });

export const useImportEInvoice = () => useUpload('/imports/e-invoice', { quiet: true });
export const useReceived = (id) => useRecord(id && `/documents/${id}/received`);
export const openReadable = ({ id, supplierNumber }) =>
  openFile(`/documents/${id}/received/pdf`, `${supplierNumber || id}.pdf`);
