import { addAbortSignal, Readable } from 'node:stream';
import { finished } from 'node:stream/promises';

const LONGEST_NAME = 100;

// One part of a path inside the archive, from text that a user typed.
export const safeName = (text) =>
  [...text.replace(/[\p{Cc}\\/:*?"<>|]/gu, '-')]
    .slice(-LONGEST_NAME)
    .join('')
    .replace(/^\.+|[. ]+$/g, '') || '-';

async function fill(zip, entries, { signal, mtime }) {
  let source;
  for await (const { name, content, compress = true } of entries) {
    source = addAbortSignal(signal, Readable.from(content, { objectMode: false }));
    // yazl keeps this callback until the archive ends, so it must not keep the content with it.
    zip.addReadStreamLazy(name, { compress, mtime }, (give) => give(null, source));
    await finished(source);
  }
  zip.end();
}

// A ZIP of `entries`, each { name, content; compress }. The next is asked for only when the reader has taken the last.
// A failure breaks the stream, so that an archive with something missing never looks whole.
export async function zipOf(entries, now) {
  const { ZipFile } = await import('yazl');
  const [zip, readerLeft] = [new ZipFile(), new AbortController()];
  const fail = (error) => zip.outputStream.destroy(error);
  zip.on('error', fail);
  zip.outputStream.once('close', () => readerLeft.abort());
  fill(zip, entries, { signal: readerLeft.signal, mtime: new Date(now) }).catch(fail);
  return zip.outputStream;
}
