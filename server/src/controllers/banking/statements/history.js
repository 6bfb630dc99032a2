import { countOf, page } from '#server/db/queries.js';
import { conflict } from '#server/errors.js';
import { forRows, inTurns } from '#server/formats/slices.js';

export async function listStatements(ctx, { id, ...paging }) {
  await ctx.db.find('bankAccounts', id);
  return page(ctx.db.selectFrom('bankStatements').selectAll().where('bankAccountId', '=', id), paging, ['id'], 'desc');
}

async function removeWhole(ctx, id) {
  const statement = await ctx.db.find('bankStatements', id);
  const own = (query) => query.where('statementId', '=', id);
  const explained = await countOf(
    own(ctx.db.selectFrom('bankLines')).where('explained', '=', true).where('setAside', '=', false),
  );
  if (explained) throw conflict('statements:linesExplained', { lines: explained });
  const lines = await own(ctx.db.selectFrom('bankLines')).select('id').execute();
  for await (const ids of inTurns(lines.map((line) => line.id))) await ctx.db.remove('bankLines', ids);
  await ctx.db.remove('bankStatements', id);
  ctx.audit('reverse', 'bankStatement', statement, { label: statement.fileName });
  return statement;
}

export async function undoStatement(ctx, { id }) {
  const { count } = await ctx.db.find('bankStatements', id);
  return ctx.conclude((tx) => removeWhole(tx, id), forRows(count));
}
