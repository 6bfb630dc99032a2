import { sql } from 'kysely';

// A corrected copy of an imported invoice belongs in these books, and a return on an imported invoice does not.
// Each is marked the other way round, so `imported` says in which direction its figures move.
const IS_MISMARKED = sql`(
  (documents.imported and documents."sourceDocId" is not null)
  or (documents.type in ('salesReturn', 'purchaseReturn') and documents."sourceDocId" in (
    select id from documents as originals where originals.imported and originals."sourceDocId" is null
  ))
)`;

// A copy is added, and a return, which had been subtracted, is added back.
const TO_ADD = sql`${IS_MISMARKED} and documents.status not in ('draft', 'void')`;
const IS_SALE = sql`documents.type in ('salesInvoice', 'salesReturn')`;
const LINES = sql`documents join "documentLines" as lines
  on lines."documentId" = documents.id and lines."workspaceId" = documents."workspaceId"`;

// `keys` and `amounts` are { column: expression }.
function addTo(db, table, { from, where, keys, amounts }) {
  const names = (object) => sql.join(Object.keys(object).map((name) => sql.ref(name)));
  const allKeys = { workspaceId: sql`documents."workspaceId"`, ...keys };
  const groups = sql.join(Object.values(allKeys));
  const sums = Object.values(amounts).map((amount) => sql`sum(${amount})`);
  const raised = Object.keys(amounts).map(
    (name) => sql`${sql.ref(name)} = ${sql.ref(`${table}.${name}`)} + ${sql.ref(`excluded.${name}`)}`,
  );
  return sql`
    insert into ${sql.table(table)} (${names(allKeys)}, ${names(amounts)})
    select ${groups}, ${sql.join(sums)} from ${from} where ${where} group by ${groups}
    on conflict (${names(allKeys)}) do update set ${sql.join(raised)}`.execute(db);
}

export async function up({ db }) {
  await addTo(db, 'dailyTotals', {
    from: sql`documents`,
    where: TO_ADD,
    keys: { date: sql`"issueDate"` },
    amounts: {
      revenue: sql`case when ${IS_SALE} then subtotal else 0 end`,
      expenses: sql`case when ${IS_SALE} then 0 else subtotal end`,
    },
  });
  await addTo(db, 'dailyTaxTotals', {
    from: LINES,
    where: TO_ADD,
    keys: {
      date: sql`"issueDate"`,
      side: sql`case when ${IS_SALE} then 'sales' else 'purchases' end`,
      taxRate: sql`"taxRate"`,
    },
    amounts: { amount: sql`amount`, tax: sql`tax` },
  });
  await addTo(db, 'monthlyItemSales', {
    from: LINES,
    where: sql`${TO_ADD} and ${IS_SALE}`,
    keys: { month: sql`substr("issueDate", 1, 7)`, itemId: sql`coalesce("itemId", '')` },
    amounts: { qty: sql`cast(round(qty * 10000) as bigint)`, amount: sql`amount` },
  });
  await sql`
    update clients set revenue = revenue + missing.amount
    from (select "partyId", sum(subtotal) as amount from documents where ${TO_ADD} and ${IS_SALE} group by "partyId") as missing
    where missing."partyId" = clients.id`.execute(db);
  await sql`update documents set imported = not imported where ${IS_MISMARKED}`.execute(db);
}
