import { sql } from 'kysely';
import { searchTextOf } from '#domain/text.js';
import { matching } from '#server/db/queries.js';

export const ownWordsOf = ({ note, providerRef, reference }) => searchTextOf(note, providerRef, reference);

const ALL_WORDS = sql`coalesce(documents."searchText", (select "sortName" from clients where clients.id = payments."partyId"))
  || ' ' || payments."ownWords"`;

// Three queries with no row in common. Most payments have no words of their own, and are found through their invoice's
// search index. The rest are read from a small index, and match on their own words and the invoice's together.
// Money in advance has no invoice, and its party's name stands in.
export function searchesFor(ctx, q, paymentsFrom) {
  const withWords = paymentsFrom('payments').select(ALL_WORDS.as('words'));
  const worded = withWords.where(sql`payments."ownWords" <> ''`);
  const advances = withWords.where(sql`"documentId" is null`).where('ownWords', '=', '');
  return [
    matching(paymentsFrom('documents').where('ownWords', '=', ''), q),
    ...[worded, advances].map((it) => matching(ctx.db.selectFromQuery(it, 'payments').selectAll(), q, 'words')),
  ];
}
