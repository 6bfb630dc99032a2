// Makes the exported web app quick to send: a page for each language, and compressed copies of the code.
import fs from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { LANGUAGES } from '../../domain/languages.js';

const DIST = 'dist';
const [brotli, gzip] = [promisify(zlib.brotliCompress), promisify(zlib.gzip)];

const files = (await fs.readdir(DIST, { recursive: true })).map((file) => file.replaceAll(path.sep, '/'));
const page = await fs.readFile(`${DIST}/index.html`, 'utf8');

// The strings then come beside the code, and not after it.
function writePageIn(language) {
  const strings = files.find((file) => path.basename(file).startsWith(`${language}-`) && file.endsWith('.js'));
  const html = page
    .replace('<html lang="en"', `<html lang="${language}"`)
    .replace('</head>', `<link rel="preload" href="/${strings}" as="script"></head>`);
  return fs.writeFile(`${DIST}/index.${language}.html`, html);
}

// Brotli's best takes seconds and saves a tenth, which counts only in the first download.
async function compress(file) {
  const bytes = await fs.readFile(`${DIST}/${file}`);
  const quality = path.basename(file).startsWith('rest-') ? 9 : zlib.constants.BROTLI_MAX_QUALITY;
  const [br, gz] = await Promise.all([
    brotli(bytes, { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: quality } }),
    gzip(bytes, { level: zlib.constants.Z_BEST_COMPRESSION }),
  ]);
  await Promise.all([fs.writeFile(`${DIST}/${file}.br`, br), fs.writeFile(`${DIST}/${file}.gz`, gz)]);
}

await Promise.all([
  ...LANGUAGES.map(writePageIn),
  ...files.filter((file) => /\.(js|css|ico)$/.test(file)).map(compress),
]);
