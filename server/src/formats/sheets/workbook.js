import { unzipSync, zipSync } from 'fflate';
import { LIMITS } from '#domain/limits.js';
import { tooLarge } from '#server/errors.js';
import { MOST_ROWS, tooManyRows } from './bounds.js';

// The reader fills in every cell up to a sheet's farthest, so all sheets together may span only so many:
// a fixed number, and more for each cell that holds something.
const SPAN = { free: 2_000_000, perFilledCell: 20, most: 30_000_000 };
// Even a row of one cell takes the memory of this many.
const NARROWEST_ROW = 20;

const EMPTY_CELL = /<(\w+:)?c\s[^<>]*\/>/g;
const EMPTY_ROW = /<(\w+:)?row\s[^<>]*(\/>|>\s*<\/(\w+:)?row>)/g;
const PLACE = /<(?:\w+:)?(c|row)\s[^<]*?\br\s*=\s*["']([^"'\d]*)([^"']*)/g;

const columnOf = (letters) => [...letters].reduce((sum, it) => sum * 26 + it.charCodeAt(0) - 64, 0);

function measure(xml) {
  let [rows, filled, lastRow, lastColumn] = [0, 0, 0, NARROWEST_ROW];
  for (const [, tag, letters, row] of xml.matchAll(PLACE)) {
    if (tag === 'c') filled += 1;
    if (Number(row) > lastRow) [rows, lastRow] = [rows + 1, Number(row)];
    lastColumn = Math.max(lastColumn, columnOf(letters));
    if (rows > MOST_ROWS) throw tooManyRows();
  }
  return { filled, spanned: lastRow * lastColumn };
}

// The files of a ZIP whose names fit, unless together they are past the limit.
export function unpack(bytes, wanted) {
  let unpacked = 0;
  function filter({ name, originalSize }) {
    const isRead = wanted.test(name);
    if (isRead) unpacked += originalSize;
    if (unpacked <= LIMITS.importUnpackedBytes) return isRead;
    throw tooLarge('imports:file.unpacksTooLarge', { megabytes: LIMITS.importUnpackedBytes / 2 ** 20 });
  }
  return unzipSync(bytes, { filter });
}

// Packed again from no more than the sizes that it declares, so a workbook cannot unpack to more than was checked.
export function boundedWorkbook(bytes) {
  const parts = unpack(bytes, /\.(xml|rels)$/);
  const total = { filled: 0, spanned: 0 };
  for (const [name, part] of Object.entries(parts)) {
    const xml = Buffer.from(part.buffer, part.byteOffset, part.length)
      .toString('latin1')
      // Formatting alone often reaches a sheet's last row.
      .replace(EMPTY_CELL, '')
      .replace(EMPTY_ROW, '')
      // The reader takes a failed formula for an empty cell, which would pass for an amount of 0.
      .replaceAll(' t="e"', ' t="str"');
    const { filled, spanned } = measure(xml);
    total.filled += filled;
    total.spanned += spanned;
    parts[name] = Buffer.from(xml, 'latin1');
  }
  const allowed = Math.min(SPAN.free + SPAN.perFilledCell * total.filled, SPAN.most);
  if (total.spanned > allowed) throw tooLarge('imports:file.tooManyCells');
  return zipSync(parts, { level: 0 }).buffer;
}
