import { drawSection, drawTotals, setTotals } from './closing.js';
import { codesOf, drawCodes } from './codes.js';
import { drawHead } from './layouts.js';
import { openLogo } from './logo.js';
import { drawFiles } from './photos.js';
import { Sheet } from './sheet.js';
import { drawSigning } from './signing.js';
import { COLOR, GAP, STYLE } from './styles.js';
import { drawTable } from './table.js';
import { heightOf, setText } from './text.js';

const NARROWEST_CODES = 200;

function drawWatermark(sheet, text) {
  const style = { size: 100, weight: 600, color: COLOR.pale };
  const size = Math.min(130, Math.floor((100 * sheet.width) / setText(text, style)[0].width));
  const [line] = setText(text, { ...style, size });
  const above = sheet.page.operators.splice(0);
  sheet.raw(`q 0.82 -0.57 0.57 0.82 ${sheet.size[0] / 2} ${sheet.size[1] / 2} cm`);
  sheet.line(line, -line.width / 2, -line.height / 2);
  sheet.raw(['Q', ...above].join('\n'));
}

const MOST_SMALL_PRINT_LINES = 5;

// The firm's register and bank details, which close every page.
function setSmallPrint(sheet, text) {
  const lines = text ? setText(text, STYLE.small, sheet.width) : [];
  return lines.length > MOST_SMALL_PRINT_LINES
    ? setText(text.replace(/[\r\n]+/g, ' · '), STYLE.small, sheet.width)
    : lines;
}

function finishPages(sheet, { footer, pageLabel, watermark }, smallPrint) {
  const [name] = setText(footer, STYLE.small, sheet.width * 0.75);
  sheet.pages.forEach((page, at) => {
    Object.assign(sheet, { page, y: sheet.bottom + 18 });
    if (watermark) drawWatermark(sheet, watermark.toUpperCase());
    sheet.rule(COLOR.line);
    sheet.y = sheet.stack(smallPrint, sheet.left, sheet.y + 6) - 6;
    sheet.line(name, sheet.left, sheet.y + 6);
    const label = pageLabel.replace('{{page}}', at + 1).replace('{{pages}}', sheet.pages.length);
    sheet.line(setText(label, STYLE.small)[0], sheet.right, sheet.y + 6, 'right');
  });
}

// The QR codes go beside the totals, or below them where they are very wide or very many.
function drawFigures(sheet, { columns, rows, totals: totalRows = [], ...content }) {
  const codes = codesOf(content);
  const totals = setTotals(sheet, totalRows);
  const height = Math.max(totals.height, heightOf(codes));
  if (columns) drawTable(sheet, { columns, rows, keepAfter: height });
  sheet.keep(height);
  const { y: top, page } = sheet;
  drawTotals(sheet, totals);
  const isBeside = page === sheet.page && sheet.width - totals.width >= NARROWEST_CODES;
  if (isBeside) sheet.y = Math.max(sheet.y, drawCodes(sheet, codes, top, sheet.width - totals.width));
  else {
    sheet.keep(heightOf(codes));
    sheet.y = drawCodes(sheet, codes, sheet.y, sheet.width);
  }
  sheet.y += GAP;
}

// Runs on a worker thread. Everything in `content` is already text: index.js describes it.
// Answers the PDF. With no content, answers whether the logo is usable.
export default async function render({ content, logo }) {
  const picture = logo && openLogo(logo);
  if (!content) return Boolean(picture);
  const sheet = new Sheet(content.paperSize, content.brandColor);
  const smallPrint = setSmallPrint(sheet, content.smallPrint);
  sheet.bottom -= heightOf(smallPrint);
  drawHead(sheet, content, picture);
  if (content.introduction) drawSection(sheet, ['', content.introduction]);
  drawFigures(sheet, content);
  content.sections?.filter(([, text]) => text).forEach((section) => drawSection(sheet, section));
  if (content.signing) drawSigning(sheet, content.signing);
  if (content.files) drawFiles(sheet, content.files);
  finishPages(sheet, content, smallPrint);
  if (content.payCode?.swiss) (await import('./qrBill.js')).addQrBill(sheet, content);
  return sheet.toPdf({
    title: content.heading,
    author: content.firmName,
    language: content.language,
    facturX: content.facturX,
  });
}
