import { GAP, PADDING, STYLE } from './styles.js';
import { heightOf, setText, widthOf } from './text.js';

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
