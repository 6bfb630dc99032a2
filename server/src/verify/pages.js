const ROWS_PER_PAGE = 1000;

// A page is a function `within(query, column)`, which keeps the rows whose column is in its range of the table's ids.
// The first and last ranges are open, so a row that points at nothing is in a page too.
export async function* pagesOf(db, table) {
  let after = '';
  do {
    const start = after;
    const from = (query, column) => query.where(column, '>', start);
    const ids = from(db.selectFrom(table), 'id').select('id').orderBy('id');
    const last = (
      await ids
        .offset(ROWS_PER_PAGE - 1)
        .limit(1)
        .executeTakeFirst()
    )?.id;
    yield (query, column) => (last ? from(query, column).where(column, '<=', last) : from(query, column));
    after = last;
  } while (after);
}
