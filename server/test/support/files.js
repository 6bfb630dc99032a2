import assert from 'node:assert/strict';
import { unzipSync } from 'fflate';
import Papa from 'papaparse';

export function rowsOfCsv(bytes, { delimiter = ',' } = {}) {
  const { data, errors } = Papa.parse(Buffer.from(bytes).toString(), { delimiter, header: true, skipEmptyLines: true });
  assert.deepEqual(errors, []);
  return data;
}

// { name: Buffer }
export const filesOfZip = (bytes) =>
  Object.fromEntries(Object.entries(unzipSync(bytes)).map(([name, content]) => [name, Buffer.from(content)]));
