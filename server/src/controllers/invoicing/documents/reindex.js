import { searchTextOf } from '#domain/text.js';
import { documentSearchText } from '../../books/index.js';

// An issued document keeps the name that was printed on it, and is found by its party's present name as well.
export async function reindexDocumentsOf(ctx, { id, name }) {
  const documents = await ctx.db
    .selectFrom('documents')
    .select(['id', 'number', 'partyName', 'orderReference', 'supplierNumber'])
    .where('partyId', '=', id)
    .execute();
  for (const document of documents) {
    const searchText = searchTextOf(documentSearchText(document), document.partyName !== name && name);
    await ctx.db.update('documents', document, { searchText });
  }
}
