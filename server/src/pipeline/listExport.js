import { LIMITS } from '#domain/limits.js';
import { idsText } from '#domain/schemas/fields.js';
import { csvStyleSchema } from '#domain/schemas/reports.js';
import { translator } from '../config/translate.js';
import { choiceNamer, columnsOf } from '../formats/columns.js';
import { CSV_TYPE, csvOf, csvStyleOf, everyPage } from '../formats/csv.js';
import { execute, validate } from './execute.js';

// `only` keeps the rows with these ids.
const OPTIONS = csvStyleSchema.shape({ only: idsText() });

export const isExportable = ({ method, access, output }) =>
  method === 'GET' && Boolean(output.items && output.nextCursor) && !['public', 'visitor'].includes(access.audience);

// Any list as CSV. Every page runs through the list's own declaration, so the file has what the screen could show.
export async function exportList(services, list, request, caller, options) {
  const { language } = request;
  const { only, ...spelling } = validate({ input: OPTIONS }, { input: options });
  const style = csvStyleOf({ ...caller, language }, spelling);
  const wanted = only ? new Set(only.split(',')) : null;
  const [t, source] = [translator(language), list.exportsAs ?? list];
  const nameChoices = choiceNamer(t);
  const { shape = source.output.items[0], rowOf = (row) => row } = list.csv ?? {};
  async function read(cursor) {
    const input = { ...request.input, limit: LIMITS.pageSize, cursor };
    const { items, nextCursor } = await execute(services, source, { ...request, input, setHeaders: null }, caller);
    const rows = wanted ? items.filter(({ id }) => wanted.delete(id)) : items;
    return { items: rows.map((row) => nameChoices(rowOf(row, t))), nextCursor: wanted?.size === 0 ? null : nextCursor };
  }
  return {
    // The first page is read before anything is sent, so that a refusal is still an ordinary error.
    body: csvOf(columnsOf(shape, t, caller.workspace), everyPage(read, await read()), style),
    type: CSV_TYPE,
    fileName: `${list.path.split('/').at(-1)}.csv`,
  };
}
