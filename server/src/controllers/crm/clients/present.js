const NO_SALES = { revenue: undefined, balance: undefined, credit: undefined };
const NO_PURCHASES = { payable: undefined, supplierCredit: undefined };

// Amounts are left out for a role that may not see the documents behind them.
export const presentClient = (ctx, client) => ({
  ...client,
  lastContactAt: client.lastContactAt || null,
  ...(!ctx.can('invoices') && NO_SALES),
  ...(!ctx.can('purchases') && NO_PURCHASES),
});
