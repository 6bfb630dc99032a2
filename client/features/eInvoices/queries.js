import { exportFile } from '@/api';

export const shareEInvoice = ({ id, number }, format) =>
  exportFile(`/documents/${id}/e-invoice`, `${number}-${format}.xml`, { format });
