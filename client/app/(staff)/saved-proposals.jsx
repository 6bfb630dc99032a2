export { SavedProposalsScreen as default } from '@/features/proposals/SavedProposalsScreen';
