export { MyProposalsScreen as default } from '@/features/portal/DocumentLists';
