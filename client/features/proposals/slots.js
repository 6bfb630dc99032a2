import { proposalFields, savedProposalStart } from './editorSections';
import { ProposalButtons } from './ProposalButtons';
import { ProposalStory, ProposalTerms } from './ProposalStory';
import { useLinkActions } from './sharing';
import { useProposalActions } from './useProposalActions';

export const documentButtons = [{ Component: ProposalButtons, order: 20 }];
export const documentNotices = [{ Component: ProposalStory, order: 30 }];
export const documentSections = [{ Component: ProposalTerms, order: 10 }];
export const documentActions = [
  { hook: useProposalActions, order: 20 },
  { hook: useLinkActions, order: 30 },
];
export const editorSections = [savedProposalStart, proposalFields];
