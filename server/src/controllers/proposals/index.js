export { accept, acceptProposal, decline, declineProposal } from './answer.js';
export { chaseProposal, endChase, expiryMailHooks, proposalsToChase } from './chase.js';
export { convertProposal, showDeal } from './convert.js';
export { createDeposit } from './deposits.js';
export { demandOpen } from './find.js';
export { PIPELINE_TABLE, IS_INVOICED, listProposalsAtStage, showPipeline } from './pipeline.js';
export { reviseProposal } from './revise.js';
export {
  SAVED_TABLE,
  deleteSavedProposal,
  listSavedProposals,
  saveProposalForReuse,
  showSavedProposal,
} from './saved.js';
export { supersedeEarlier } from './supersede.js';
