import { sql } from 'kysely';
import { decimal, flag, integer, json, optionalText, text } from '../tables.js';

const OPTIONS = { pricesIncludeTax: flag(), discountPercent: decimal(), discountAmount: integer() };
const TYPED = { kind: text('item'), per: integer(1), taxIds: json([]) };

const COLUMNS = {
  workspaces: { country: optionalText(), region: optionalText(), taxRounding: text('line'), pricesIncludeTax: flag() },
  taxRates: { category: text('standard'), reason: text(), recoverable: flag(true) },
  clients: { taxIds: json([]) },
  items: { taxIds: json([]), pricesIncludeTax: flag() },
  // `taxExpense` is the part of a purchase's tax that is not recoverable.
  documents: { ...OPTIONS, taxRounding: text('line'), taxExpense: integer(), restock: flag(true) },
  documentLines: { ...TYPED, lineTotal: integer(), discountShare: integer(), taxes: json([]) },
  recurringInvoices: OPTIONS,
  recurringLines: TYPED,
  savedProposals: OPTIONS,
};

// No workspace has a country yet, so its currency says whether tax is recoverable.
const IS_IN_DOLLARS = sql`"workspaceId" in (select id from workspaces where currency = 'USD')`;

const UNNAMED_TAX = sql`'[{"id":null,"name":"","rate":' || "taxRate"
  || ',"category":"' || case when "taxRate" > 0 then 'standard' else 'zero' end
  || '","reason":"","recoverable":' || case when ${IS_IN_DOLLARS} then 'false' else 'true' end
  || ',"amount":' || tax || '}]'`;

const KIND = sql`case
  when "documentId" in (select id from documents where type in ('salesReturn', 'purchaseReturn')) then 'return'
  when "documentId" in (select id from documents where "isDeposit") then 'deposit'
  when "sourceLineId" is not null then 'deduction'
  else 'item' end`;

export async function up({ db, dialect, addColumn }) {
  for (const [table, columns] of Object.entries(COLUMNS)) {
    for (const [name, column] of Object.entries(columns)) await addColumn(table, name, column);
  }
  const taxes = dialect === 'postgres' ? sql`cast(${UNNAMED_TAX} as json)` : UNNAMED_TAX;
  const statements = [
    sql`update "taxRates" set category = 'zero' where rate = 0`,
    sql`update "taxRates" set recoverable = false where ${IS_IN_DOLLARS}`,
    sql`update "documentLines" set kind = ${KIND}, "lineTotal" = amount, taxes = ${taxes}`,
    sql`update documents set "taxExpense" = "taxTotal"
      where type in ('purchaseInvoice', 'purchaseReturn') and ${IS_IN_DOLLARS}`,
  ];
  for (const statement of statements) await statement.execute(db);
}
