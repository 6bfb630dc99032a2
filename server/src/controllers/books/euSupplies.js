import { sql } from 'kysely';
import { otherMembersOf } from '#domain/euSales.js';
import { between } from '#server/db/queries.js';
import { IS_REVENUE } from './lineTotals.js';

// What the document printed or, if it printed none, what its client has now.
const ofParty = (field) =>
  sql`coalesce(nullif(parties -> 'party' ->> ${sql.lit(field)}, ''),
    (select ${sql.ref(field)} from clients where clients.id = documents."partyId"), '')`;

export const VAT_ID = ofParty('vatId');

// Spelled as in the index that holds these rows.
const HAS_EU_CATEGORY = sql`category in ('intraEu', 'reverseCharge')`;

const BUYER_COUNTRY = sql`coalesce(nullif(substr(${VAT_ID}, 1, 2), ''), ${ofParty('country')})`;

// The rows of bookedTaxes that belong in a list of EU sales. Reverse charge also exists at home and outside the EU.
export const euSupplies = (ctx, { from, to }) =>
  between(ctx.db.selectFrom('bookedTaxes'), 'issueDate', from, to)
    .innerJoin('documents', (join) =>
      join.onRef('documents.id', '=', 'documentId').onRef('documents.workspaceId', '=', 'bookedTaxes.workspaceId'),
    )
    .where(HAS_EU_CATEGORY)
    .where(IS_REVENUE)
    .where((eb) => eb('category', '=', 'intraEu').or(BUYER_COUNTRY, 'in', ['', ...otherMembersOf(ctx.workspace)]));
