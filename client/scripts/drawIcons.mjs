// Draws the app's icons from public/mark.svg: node client/scripts/drawIcons.mjs
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { launchBrowser } from '../../e2e/support/browser.js';

const inClient = (path) => fileURLToPath(new URL(`../${path}`, import.meta.url));
const mark = readFileSync(inClient('public/mark.svg'), 'utf8');

// The stores round the corners themselves, and Android crops its icon's outer third.
const ICONS = [
  ['icon', 1024, mark.replace('rx="22"', '')],
  ['adaptive-icon', 1024, mark.replace(/<rect.*/, '').replace('0 0 96 96', '-16 -16 128 128')],
  ['splash', 384, mark],
  ['favicon', 64, mark],
];

const browser = await launchBrowser();
for (const [name, size, svg] of ICONS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<body style="margin:0;line-height:0">${svg}</body>`);
  await page.screenshot({ path: inClient(`assets/${name}.png`), omitBackground: true });
}
await browser.close();
