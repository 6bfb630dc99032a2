// Amounts are left out for a role that may not see the documents behind them.
export function presentClient(ctx, { revenue, balance, credit, payable, supplierCredit, ...client }) {
  return {
    ...client,
    ...(ctx.can('invoices') && { revenue, balance, credit }),
    ...(ctx.can('purchases') && { payable, supplierCredit }),
  };
}
