const NO_SALES = { revenue: undefined, balance: undefined, credit: undefined };
const NO_PURCHASES = { payable: undefined, supplierCredit: undefined };

// Amounts are left out for a role that may not see the documents behind them. It changes the rows, which is quicker.
export function presentClients(ctx, clients) {
  const hidden = { ...(!ctx.can('invoices') && NO_SALES), ...(!ctx.can('purchases') && NO_PURCHASES) };
  for (const client of clients) Object.assign(client, hidden).lastContactAt ||= null;
  return clients;
}

export const presentClient = (ctx, client) => presentClients(ctx, [{ ...client }])[0];
