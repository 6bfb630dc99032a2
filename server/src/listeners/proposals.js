import { tellStaff } from '#server/controllers/invoicing/index.js';
import { endChase, supersedeEarlier } from '#server/controllers/proposals/index.js';

const tellOfAnswer = (ctx, proposal) => proposal.answeredVia !== 'staff' && tellStaff(ctx, proposal, proposal.status);

export default {
  'proposal.accepted': tellOfAnswer,
  'proposal.declined': tellOfAnswer,
  'document.standingChanged': (ctx, after, { before }) =>
    after.type === 'proposal' && before.status === 'sent' && after.status !== 'sent' && endChase(ctx, after),
  'document.issued': (ctx, document) => document.revision > 1 && supersedeEarlier(ctx, document),
};
