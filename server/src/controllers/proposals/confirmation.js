import { formatsIn, mailDocument, partiesOf } from '../invoicing/index.js';

// One mail, with the accepted proposal and any deposit invoice. Acceptance stands whether or not it can be sent.
export async function confirmAcceptance(ctx, proposal, deposit) {
  const { number, total, currency, answeredBy } = proposal;
  const { money } = formatsIn(ctx, (await partiesOf(ctx, proposal)).language, { currency });
  await mailDocument(ctx, deposit ?? proposal, {
    event: deposit ? 'proposalConfirmedWithDeposit' : 'proposalConfirmed',
    proposalValues: { number, total: money(total), answeredBy },
    enclosedIds: deposit ? [proposal.id] : [],
    optional: true,
  });
}
