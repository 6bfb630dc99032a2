import { Readable } from 'node:stream';

const LONGEST_NAME = 100;
// Without this, some programs read the names in a DOS code page.
const UNIX_FILE = { os: 3, attrs: 0o100644 << 16 };

// One part of a path inside the archive, from text that a user typed.
export const safeName = (text) =>
  [...text.replace(/[\p{Cc}\\/:*?"<>|]/gu, '-')]
    .slice(-LONGEST_NAME)
    .join('')
    .replace(/^\.+|[. ]+$/g, '') || '-';

async function* piecesOf(entries, mtime) {
  const { Zip, ZipDeflate, ZipPassThrough } = await import('fflate');
  const pieces = [];
  const zip = new Zip((error, piece) => {
    if (error) throw error;
    pieces.push(piece);
  });
  for await (const { name, content, compress = true } of entries) {
    const file = Object.assign(compress ? new ZipDeflate(name) : new ZipPassThrough(name), { ...UNIX_FILE, mtime });
    zip.add(file);
    for await (const chunk of Readable.from(content, { objectMode: false })) {
      file.push(chunk);
      yield* pieces.splice(0);
    }
    file.push(new Uint8Array(), true);
  }
  zip.end();
  yield* pieces;
}

// A ZIP of `entries`, each { name, content; compress }. The next is asked for only when the reader has taken the last.
// A failure breaks the stream, so that an archive with something missing never looks whole.
export const zipOf = (entries, now) => Readable.from(piecesOf(entries, new Date(now)), { objectMode: false });
