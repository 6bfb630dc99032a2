import { countOf, page } from '#server/db/queries.js';
import { conflict } from '#server/errors.js';

export async function listStatements(ctx, { id, ...paging }) {
  await ctx.db.find('bankAccounts', id);
  return page(ctx.db.selectFrom('bankStatements').selectAll().where('bankAccountId', '=', id), paging, ['id'], 'desc');
}

export async function undoStatement(ctx, { id }) {
  const statement = await ctx.db.find('bankStatements', id);
  const own = (query) => query.where('statementId', '=', id);
  const explained = await countOf(
    own(ctx.db.selectFrom('bankLines')).where('explained', '=', true).where('setAside', '=', false),
  );
  if (explained) throw conflict('statements:linesExplained', { lines: explained });
  await own(ctx.db.deleteFrom('bankLines')).execute();
  await ctx.db.remove('bankStatements', id);
  ctx.audit('reverse', 'bankStatement', statement, { label: statement.fileName });
  return statement;
}
