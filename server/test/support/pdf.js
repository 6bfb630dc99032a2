import { spawnSync } from 'node:child_process';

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
