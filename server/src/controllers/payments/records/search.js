import { sql } from 'kysely';
import { searchTextOf } from '#domain/text.js';
import { matching } from '#server/db/queries.js';

export const ownWordsOf = ({ note, providerRef }) => searchTextOf(note, providerRef);

const ALL_WORDS = sql`documents."searchText" || ' ' || payments."ownWords"`;

// Two queries with no row in common. Most payments have no words of their own, and are found through their invoice's
// search index. The rest are read from a small index, and match on their own words and the invoice's together.
export function searchesFor(ctx, q, paymentsFrom) {
  const worded = paymentsFrom('payments')
    .select(ALL_WORDS.as('words'))
    .where(sql`payments."ownWords" <> ''`);
  return [
    matching(paymentsFrom('documents').where('ownWords', '=', ''), q),
    matching(ctx.db.selectFromQuery(worded, 'payments').selectAll(), q, 'words'),
  ];
}
