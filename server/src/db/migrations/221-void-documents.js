import { sql } from 'kysely';

export async function up({ db }) {
  await sql`alter table documents drop constraint "adds_up"`.execute(db);
  await sql`
    update documents set status = 'void'
    where status = 'draft' and type in ('salesReturn', 'purchaseReturn')
      and "sourceDocId" in (select id from documents where status = 'void')`.execute(db);
  await sql`update documents set balance = 0 where status = 'void'`.execute(db);
  await sql`
    alter table documents add constraint "adds_up" check (
      total = subtotal + "taxTotal"
      and balance = case when status = 'void' then 0 else total - "paidAmount" - "creditedAmount" end
    )`.execute(db);
}
