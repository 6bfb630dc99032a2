import { sql } from 'kysely';
import { BYTES_PER_ROW } from './rowBytes.js';
import { workspaceTables } from './workspaceRows.js';

const textBytesOf = (columns) =>
  columns.filter(({ dataType }) => /text|json/i.test(dataType)).map(({ name }) => lengthOf(name));

const lengthOf = (column) => sql`coalesce(octet_length(cast(${sql.ref(column)} as text)), 0)`;

async function sumOver(query, parts) {
  const total = sql`coalesce(sum(${sql.join([sql.lit(BYTES_PER_ROW), ...parts], sql` + `)}), 0)`;
  return Number((await query.select(total.as('bytes')).executeTakeFirst()).bytes);
}

// Reads all that a workspace holds: its rows, its files, and the answers kept for its users' repeated calls.
export async function measureWorkspace({ reader, longReader }, workspaceId) {
  const rowsIn = (table) => longReader.selectFrom(table).where('workspaceId', '=', workspaceId);
  const answers = longReader.selectFrom('idempotencyKeys').where('userId', 'in', rowsIn('users').select('id'));
  let bytes = await sumOver(answers, [lengthOf('answer')]);
  for (const { name, columns } of await workspaceTables(reader)) {
    const files = name === 'uploads' ? [sql.ref('size')] : [];
    if (name !== 'workspaces') bytes += await sumOver(rowsIn(name), [...textBytesOf(columns), ...files]);
  }
  return bytes;
}
