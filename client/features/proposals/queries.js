import { del, post, request, usePagedList, useRecord, useWrite } from '@/api';

export const useJob = ({ id, type, status }) =>
  useRecord(type === 'proposal' && status !== 'draft' ? `/documents/${id}/job` : null);
export const usePipeline = (period) => useRecord('/pipeline', period);
export const usePipelineProposals = (filters) => usePagedList('/pipeline/proposals', filters);

export const useRevokeLink = () => useWrite((id) => del(`/documents/${id}/share-link`));

export const useSavedProposals = (filters) => usePagedList('/saved-proposals', filters);
export const readSavedProposal = (id) => request({ url: `/saved-proposals/${id}` });
export const useSaveForReuse = () => useWrite((body) => post('/saved-proposals', body));
export const useDeleteSavedProposal = () => useWrite((id) => del(`/saved-proposals/${id}`));

export { openFile, useUpload } from '@/api';
