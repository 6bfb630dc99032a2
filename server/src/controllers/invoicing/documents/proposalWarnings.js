// One that was made from an inquiry starts with no price, and a draft can outlast its own expiry date.
export function warnOfUnreadyProposal(ctx, draft, lines) {
  if (lines.every(({ amount }) => amount === 0)) ctx.warn('proposals:unpriced', { number: draft.number });
  if (draft.dueDate < ctx.today) ctx.warn('proposals:pastExpiry', { number: draft.number });
}
