import { sql } from 'kysely';
import { optionalText } from '../tables.js';

// Lines are indexed by their document, so finding one by its id alone reads them all.
export async function up({ db, addColumn }) {
  await addColumn('passedOnExpenses', 'lineDocumentId', optionalText());
  await sql`update "passedOnExpenses" set "lineDocumentId" = (select "documentId" from "documentLines" where id = "lineId")
    where "lineId" is not null`.execute(db);
}
