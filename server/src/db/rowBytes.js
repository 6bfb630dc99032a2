import { storedForm } from './compilers.js';

// For a row's numbers, dates and index entries.
export const BYTES_PER_ROW = 200;

// About what writing this row adds.
export function bytesOf(row) {
  let bytes = BYTES_PER_ROW;
  for (const name in row) {
    const value = storedForm(row[name]);
    if (typeof value === 'string') bytes += Buffer.byteLength(value);
  }
  return bytes;
}
