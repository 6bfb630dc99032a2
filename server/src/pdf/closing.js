import { correction, generate } from 'lean-qr';
import { GAP, PADDING, STYLE } from './styles.js';
import { heightOf, setText, widthOf } from './text.js';

const QR_SIZE = 76;

// Rows are [label, value; style]. The last one is the figure that matters, and is set on a bar of the firm's colour.
export function setTotals(sheet, totals) {
  const rows = totals.map(([label, value, style = 'body'], at) => {
    const isLast = at === totals.length - 1;
    const [labels, values] = [label, value].map((it) =>
      setText(it, isLast ? { ...STYLE.due, color: sheet.brand.onFill } : STYLE[style], sheet.width * 0.45),
    );
    const padding = isLast ? 7 : 3;
    return { labels, values, isLast, padding, height: Math.max(heightOf(labels), heightOf(values)) + 2 * padding };
  });
  const width = Math.max(220, ...rows.map((row) => widthOf(row.labels) + widthOf(row.values) + GAP + 2 * PADDING));
  return { rows, width, height: heightOf(rows) + 2 * PADDING };
}

export function drawTotals(sheet, { rows, width }) {
  const left = sheet.right - width;
  sheet.y += PADDING;
  for (const { labels, values, isLast, padding, height } of rows) {
    if (isLast && rows.length > 1) sheet.y += 4;
    sheet.keep(height);
    if (isLast) sheet.box(left, sheet.y, width, height, sheet.brand.fill);
    sheet.stack(labels, left + PADDING, sheet.y + padding);
    sheet.stack(values, sheet.right - PADDING, sheet.y + padding, 'right');
    sheet.y += height;
  }
}

export function drawSection(sheet, [label, text]) {
  const lines = [...(label ? setText(label, STYLE.label) : []), ...setText(text, STYLE.body, sheet.width)];
  sheet.keep(heightOf(lines.slice(0, 4)));
  sheet.flow(lines);
  sheet.y += GAP * 0.7;
}

function drawQrCode(sheet, url, x, y) {
  // Trying all eight masks is most of the cost, and a link's random characters scan well under any.
  const code = generate(url, { minCorrectionLevel: correction.M, mask: 2 });
  const bars = [];
  for (let row = 0; row < code.size; row += 1) {
    for (let start = 0, end = 0; start < code.size; start = end + 1, end = start) {
      while (code.get(end, row)) end += 1;
      if (end > start) bars.push(`${start} ${row} ${end - start} 1 re`);
    }
  }
  const unit = (QR_SIZE / code.size).toFixed(4);
  sheet.raw(`q ${unit} 0 0 ${unit} ${x} ${y.toFixed(2)} cm 0 g ${bars.join(' ')} f Q`);
}

export const LINK_HEIGHT = QR_SIZE + 2 * PADDING;

// The QR code and its caption, which can also be tapped.
export function drawLink(sheet, { url, label, hint }, top, width) {
  const [x, y, room] = [sheet.left + PADDING, top + 2 * PADDING, width - QR_SIZE - 2 * GAP];
  const caption = [...setText(label, STYLE.strong, room), ...setText(hint, STYLE.small, room)];
  drawQrCode(sheet, url, x, y);
  sheet.stack(caption, x + QR_SIZE + 12, y + (QR_SIZE - heightOf(caption)) / 2);
  sheet.later((pdf) => pdf.link(x, y, QR_SIZE + 12 + widthOf(caption), QR_SIZE, url));
  return y + QR_SIZE;
}
