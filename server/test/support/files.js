import { parse } from 'csv-parse/sync';
import { unzipSync } from 'fflate';

export const rowsOfCsv = (bytes, options) => parse(Buffer.from(bytes), { bom: true, columns: true, ...options });

// { name: Buffer }
export const filesOfZip = (bytes) =>
  Object.fromEntries(Object.entries(unzipSync(bytes)).map(([name, content]) => [name, Buffer.from(content)]));
