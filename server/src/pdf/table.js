import { COLOR, PADDING, STYLE } from './styles.js';
import { heightOf, setText, widthOf } from './text.js';

const SIZES = [9.5, 8.5, 7.5, 6.5];
const NARROWEST_TEXT = 130;
const WIDEST_FIGURE = 140;
const ROW_PADDING = 6;
// A taller row may be split between two pages, rather than leave most of one empty.
const TALLEST_WHOLE_ROW = 180;

const HEADING_KEEPS = 50;

const cellOf = (cell = '') => (typeof cell === 'object' && cell !== null ? cell : { text: cell });
const needOf = ({ text, style = 'body' }) => widthOf(setText(text, STYLE[style]));

// Figures get the width that they need and the text column gets the rest. Type shrinks, and then headings wrap,
// before a figure does.
function measure(sheet, columns, rows) {
  const growing = Math.max(
    0,
    columns.findIndex((column) => column.grow),
  );
  const room = sheet.width - 2 * PADDING * columns.length;
  const widestIn = (at) => rows.reduce((most, row) => Math.max(most, needOf(cellOf(row[at]))), 0);
  const cells = columns.map((_, at) => (at === growing ? 0 : widestIn(at)));
  function fit(linesOfLabel) {
    const needs = columns.map(({ label }, at) => {
      const labels = linesOfLabel(label).map((text) => needOf({ text, style: 'label' }));
      return at === growing ? 0 : Math.min(WIDEST_FIGURE, Math.max(cells[at], ...labels));
    });
    const needed = needs.reduce((sum, need) => sum + need);
    return { needs, needed, size: SIZES.find((it) => (needed * it) / SIZES[0] + NARROWEST_TEXT <= room) };
  }
  const unbroken = fit((label) => [label]);
  const { needs, needed, size = SIZES.at(-1) } = unbroken.size ? unbroken : fit((label = '') => label.split(' '));
  const scale = Math.min(size / SIZES[0], (room - NARROWEST_TEXT / 2) / needed);
  let x = sheet.left + PADDING;
  const placed = columns.map(({ label, align }, at) => {
    const width = at === growing ? room - needed * scale : needs[at] * scale;
    x += width + 2 * PADDING;
    return { label, align, width, x: x - 2 * PADDING - (align === 'right' ? 0 : width) };
  });
  return { columns: placed, scale: size / SIZES[0] };
}

// A cell is text, or { text; note, style } with a smaller note beneath it and a style's name.
export function drawTable(sheet, table) {
  const { columns, scale } = measure(sheet, table.columns, table.rows);
  const styled = (name) => ({ ...STYLE[name], size: Math.floor(STYLE[name].size * scale * 100) / 100 });
  const headings = columns.map(({ label, width }) => setText(label, styled('label'), width));

  function drawHeadings() {
    const height = Math.max(...headings.map(heightOf)) + 2 * ROW_PADDING;
    sheet.box(sheet.left, sheet.y, sheet.width, height, sheet.brand.tint);
    columns.forEach(({ x, align }, at) => sheet.stack(headings[at], x, sheet.y + ROW_PADDING, align));
    sheet.y += height;
  }

  function turnPage() {
    sheet.newPage();
    drawHeadings();
  }

  function drawRow(cells, height) {
    if (!sheet.fits(height)) turnPage();
    sheet.y += ROW_PADDING;
    for (let at = 0; cells.some((lines) => lines[at]); at += 1) {
      const lineHeight = Math.max(...cells.map((lines) => lines[at]?.height ?? 0));
      if (!sheet.fits(lineHeight)) turnPage();
      columns.forEach(({ x, align }, column) => cells[column][at] && sheet.line(cells[column][at], x, sheet.y, align));
      sheet.y += lineHeight;
    }
    sheet.y += ROW_PADDING;
    sheet.rule(COLOR.line);
  }

  if (table.rows.length === 0) drawHeadings();
  table.rows.forEach((row, index) => {
    const isHeading = cellOf(row[0]).style === 'heading';
    const cells = columns.map(({ width }, at) => {
      const { text, note, style = 'body' } = cellOf(row[at]);
      return [
        ...setText(text, styled(style), isHeading ? sheet.width - 2 * PADDING : width),
        ...(note ? setText(note, styled('small'), width) : []),
      ];
    });
    const height = Math.min(Math.max(...cells.map(heightOf)) + 2 * ROW_PADDING, TALLEST_WHOLE_ROW);
    if (index === 0) {
      sheet.keep(height + 40);
      drawHeadings();
    }
    if (isHeading && index > 0) sheet.y += ROW_PADDING;
    // The last row stays with the totals, so that they never stand alone on a page.
    const below = index === table.rows.length - 1 ? Math.min(table.keepAfter, TALLEST_WHOLE_ROW) : 0;
    drawRow(cells, height + (isHeading ? Math.max(below, HEADING_KEEPS) : below));
  });
}
