const RECENT_PAYMENTS = 50;

// The accounts in use, and for a payment method the one that it went to last time, or else the only one.
export async function usualAccountsOf(ctx) {
  const accounts = ctx.db.selectFrom('bankAccounts').select(['id', 'name']).where('archived', '=', false);
  const bankAccounts = await accounts.orderBy('sortName').execute();
  const latest = ctx.db
    .selectFrom('payments')
    .select(['method', 'bankAccountId'])
    .orderBy('date', 'desc')
    .orderBy('id', 'desc');
  const recent = await latest.limit(RECENT_PAYMENTS).execute();

  function usualAccountOf(method) {
    const last = recent.find((it) => it.method === method && it.bankAccountId);
    if (last) return bankAccounts.find(({ id }) => id === last.bankAccountId)?.id ?? null;
    return method !== 'cash' && bankAccounts.length === 1 ? bankAccounts[0].id : null;
  }

  return { bankAccounts, usualAccountOf };
}

// A provider pays out by bank transfer, so until it has an account of its own it shares that of transfers.
export async function accountForProvider(ctx, provider) {
  const { usualAccountOf } = await usualAccountsOf(ctx);
  return usualAccountOf(provider) ?? usualAccountOf('bank');
}
