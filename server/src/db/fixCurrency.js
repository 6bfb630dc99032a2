import { sql } from 'kysely';

// Where an amount can first be stored. Every other amount belongs to a row of one of these.
const AMOUNT_HOLDERS = {
  documents: sql`true`,
  recurringInvoices: sql`true`,
  payments: sql`true`,
  bankTransfers: sql`true`,
  bankLines: sql`true`,
  otherMoney: sql`true`,
  bankAccounts: sql`"openingBalance" <> 0`,
  items: sql`(price <> 0 or cost <> 0)`,
};

const HOLDS_AN_AMOUNT = sql`(${sql.join(
  Object.entries(AMOUNT_HOLDERS).map(
    ([table, condition]) =>
      sql`exists (select 1 from ${sql.table(table)} where "workspaceId" = workspaces.id and ${condition})`,
  ),
  sql` or `,
)})`;

// Amounts are minor units with no currency of their own, so another currency would change what each of them means.
export const fixCurrencyOnceUsed = (scoped) =>
  scoped
    .updateTable('workspaces')
    .set({ currencyFixed: sql`true` })
    .where(HOLDS_AN_AMOUNT)
    .execute();
