// Phones sent "Vertrag Müller.pdf" as "Vertrag%20M%C3%BCller.pdf".
function asTyped(name) {
  try {
    const decoded = decodeURIComponent(name);
    return encodeURIComponent(decoded) === name && !/[\p{Cc}/]/u.test(decoded) ? decoded : name;
  } catch {
    return name;
  }
}

export async function up({ db }) {
  for (const [table, column] of Object.entries({ uploads: 'name', imports: 'fileName' })) {
    const rows = await db.selectFrom(table).select(['id', column]).execute();
    for (const { id, [column]: name } of rows.filter((row) => asTyped(row[column]) !== row[column])) {
      await db
        .updateTable(table)
        .set({ [column]: asTyped(name) })
        .where('id', '=', id)
        .execute();
    }
  }
}
