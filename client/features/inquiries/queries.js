import { del, post, put, save, usePagedList, useRecord, useWrite } from '@/api';

export const useInquiries = (filters) => usePagedList('/inquiries', filters);
export const useInquirySummary = () => useRecord('/inquiries/summary');
export const useInquiry = (id) => useRecord(id && `/inquiries/${id}`);
export const useSaveInquiry = () => useWrite((inquiry) => save('/inquiries', inquiry));
export const useDeleteInquiry = () => useWrite((id) => del(`/inquiries/${id}`));
export const useReply = () => useWrite((id, reply) => post(`/inquiries/${id}/replies`, reply));
export const useMakeClient = () => useWrite((id) => post(`/inquiries/${id}/client`));
export const useMakeProposal = () => useWrite((id) => post(`/inquiries/${id}/proposal`));

export const usePublicForm = () => useRecord('/inquiry-form');
export const useSavePublicForm = () => useWrite((changes) => put('/inquiry-form', changes));

export const useOwnInquiries = () => usePagedList('/portal/inquiries');
export const useAsk = () => useWrite((inquiry) => post('/portal/inquiries', inquiry));
