import { tellStaff } from '#server/controllers/invoicing/index.js';
import { supersedeEarlier } from '#server/controllers/proposals/index.js';

const tellOfAnswer = (ctx, proposal) => proposal.answeredVia !== 'staff' && tellStaff(ctx, proposal, proposal.status);

export default {
  'proposal.accepted': tellOfAnswer,
  'proposal.declined': tellOfAnswer,
  'document.issued': (ctx, document) => document.revision > 1 && supersedeEarlier(ctx, document),
};
