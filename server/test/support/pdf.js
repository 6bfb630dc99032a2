import { spawnSync } from 'node:child_process';
import jsQR from 'jsqr';

// For a test's `skip` option. CI installs poppler-utils.
export const NO_PDF_READER = Boolean(spawnSync('pdftotext', ['-v']).error) && 'pdftotext is not installed';

function read(pdf, mode) {
  const { stdout, stderr } = spawnSync('pdftotext', [mode, '-', '-'], {
    input: Buffer.from(pdf),
    encoding: 'utf8',
    maxBuffer: 2 ** 28,
  });
  if (stderr) throw new Error(`The PDF is damaged: ${stderr}`);
  return stdout;
}

// Each page's text, with single spaces and without direction marks.
export const pagesOf = (pdf) =>
  read(pdf, '-layout')
    .split('\f')
    .slice(0, -1)
    .map((page) => page.replace(/[\u202a-\u202e]/g, '').replace(/[^\S\n]+/g, ' '));

export const textOf = (pdf) => pagesOf(pdf).join('\n');

// Each page's words, with their boxes.
export const wordsOf = (pdf) =>
  read(pdf, '-bbox')
    .split('<page')
    .slice(1)
    .map((page) =>
      Array.from(page.matchAll(/xMin="(.+?)" yMin="(.+?)" xMax="(.+?)" yMax="(.+?)">(.*?)</g), (match) => {
        const [left, top, right, bottom] = match.slice(1, 5).map(Number);
        return { left, top, right, bottom, text: match[5] };
      }),
    );

// The text of each QR code in a column of a page, from the top. The scanner reads one code, so it sees a strip at a time.
export function qrCodesOf(pdf, { page = 1, leftInPoints = 40 } = {}) {
  const [width, strip] = [480, 480];
  const options = `-gray -r 216 -x ${leftInPoints * 3} -W ${width} -f ${page} -l ${page}`.split(' ');
  const { stdout } = spawnSync('pdftoppm', options, { input: Buffer.from(pdf), maxBuffer: 2 ** 28 });
  const greys = stdout.subarray(stdout.indexOf('255\n') + 4);
  const pixels = new Uint8ClampedArray(new Uint32Array(greys).map((grey) => grey * 0x01010101).buffer);
  const found = new Set();
  for (let top = 0; (top + strip) * width <= greys.length; top += 80) {
    const part = pixels.subarray(4 * width * top, 4 * width * (top + strip));
    found.add(jsQR(part, width, strip, { inversionAttempts: 'dontInvert' })?.data);
  }
  return [...found].filter(Boolean);
}
