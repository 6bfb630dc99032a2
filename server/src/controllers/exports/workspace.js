import { decimalsOf } from '#domain/money.js';
import { workspaceRows, workspaceTables } from '#server/db/workspaceRows.js';
import { csvOf, everyPage } from '#server/formats/csv.js';
import { safeName } from '#server/formats/zip.js';
import { forbidden } from '#server/errors.js';
import { sendArchive, uploadEntry } from './archive.js';
import { exportedColumns, isExported, withoutOthersPrivateRows } from './privacy.js';

// For other programs: the tables as they are stored, in one spelling whatever the owner's language.
const PLAIN = { decimalMark: '.' };

async function pagesOf(ctx, table) {
  const dialect = ctx.config.databaseUrl ? 'postgres' : 'sqlite';
  const narrow = (query) => withoutOthersPrivateRows(query, table, ctx.user.id).select(exportedColumns(table));
  return everyPage(await workspaceRows({ db: ctx.unscoped, dialect, workspaceId: ctx.workspace.id }, table, narrow));
}

async function* entriesOf(ctx) {
  const { id: workspaceId, name, currency } = ctx.workspace;
  const about = { name, currency, decimals: decimalsOf(currency), at: ctx.now };
  yield { name: 'README.txt', content: ctx.t('exports:readme', about) };

  const tables = (await workspaceTables(ctx.unscoped)).filter(isExported);
  for (const table of tables) {
    const columns = exportedColumns(table).map((key) => ({ key, label: key }));
    yield { name: `tables/${table.name}.csv`, content: csvOf(columns, await pagesOf(ctx, table), PLAIN) };
  }
  const uploadsTable = tables.find((table) => table.name === 'uploads');
  for await (const uploads of await pagesOf(ctx, uploadsTable)) {
    for (const { id, name } of uploads) yield uploadEntry(ctx, { id, workspaceId }, `uploads/${id}/${safeName(name)}`);
  }
}

export function exportWorkspace(ctx) {
  if (!ctx.role.isOwner) throw forbidden('exports:ownerOnly');
  return sendArchive(ctx, { recordType: 'workspace', module: 'settings' }, entriesOf(ctx));
}
