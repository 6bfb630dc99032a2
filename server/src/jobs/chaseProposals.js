import { chaseProposal, proposalsToChase } from '../controllers/proposals/index.js';
import { task } from '../pipeline/declare.js';

export default {
  name: 'chaseProposals',
  schedule: '2 * * * *',
  due: proposalsToChase,
  task: task('chase proposals', 'proposals', chaseProposal),
};
