import { sql } from 'kysely';

export async function up({ db }) {
  await sql`
    update workspaces set "currencyFixed" = true where id in (
      select "workspaceId" from payments
      union select "workspaceId" from "bankTransfers"
      union select "workspaceId" from "bankAccounts" where "openingBalance" <> 0
      union select "workspaceId" from items where price <> 0 or cost <> 0
    )`.execute(db);
}
