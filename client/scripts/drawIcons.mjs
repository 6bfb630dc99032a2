// Draws the app's icons from public/mark.svg: node client/scripts/drawIcons.mjs
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { launchBrowser } from '../../e2e/support/browser.js';

const inClient = (path) => fileURLToPath(new URL(`../${path}`, import.meta.url));
const mark = readFileSync(inClient('public/mark.svg'), 'utf8');
const figure = mark.replace(/<rect.*/, '');
// Android tints its themed and notification icons, and keeps only their outline. So the tick is cut out.
const silhouette = figure
  .replace(/stroke="#\w+"/g, 'stroke="#000"')
  .replace(/<path.*\/>/s, '<mask id="cut">$&</mask><rect width="96" height="96" fill="#fff" mask="url(#cut)"/>');
const framed = (svg, viewBox) => svg.replace('0 0 96 96', viewBox);

// The stores round the corners themselves, and Android crops its icon's outer third.
const ICONS = [
  ['assets/icon', 1024, mark.replace('rx="22"', '')],
  ['assets/adaptive-icon', 1024, framed(figure, '-16 -16 128 128')],
  ['assets/monochrome-icon', 1024, framed(silhouette, '-16 -16 128 128')],
  ['assets/notification-icon', 96, framed(silhouette, '16 16 64 64')],
  ['assets/splash', 384, mark],
  ['assets/favicon', 64, mark],
  ['public/icon-192', 192, mark],
  ['public/icon-512', 512, mark],
  ['public/icon-maskable', 512, mark.replace('rx="22"', '')],
];

const browser = await launchBrowser();
for (const [name, size, svg] of ICONS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<body style="margin:0;line-height:0">${svg}</body>`);
  await page.screenshot({ path: inClient(`${name}.png`), omitBackground: true });
}
await browser.close();
