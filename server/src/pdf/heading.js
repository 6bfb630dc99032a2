import { logoIn } from './logo.js';
import { GAP, STYLE, TONES } from './styles.js';
import { heightOf, setText, widthOf } from './text.js';

const LOGO_BOX = [180, 60];

export function drawBadge(sheet, { text, tone }, top) {
  const [line] = setText(text.toUpperCase(), { ...STYLE.label, color: TONES[tone].color });
  sheet.box(sheet.right - line.width - 14, top, line.width + 14, line.height + 6, TONES[tone].tint);
  return sheet.stack([line], sheet.right - 7, top + 3, 'right') + 3;
}

export function drawMasthead(sheet, { title, subtitle, badge, firmName }, logo) {
  const { left, right, width, y: top } = sheet;
  const titles = [
    ...setText(title, { ...STYLE.title, color: sheet.brand.text }, width * 0.58),
    ...setText(subtitle, STYLE.subtitle, width * 0.58),
  ];
  let bottom = sheet.stack(titles, right, top - 6, 'right');
  if (badge) bottom = drawBadge(sheet, badge, bottom + 4);
  if (logo) sheet.later((pdf) => pdf.image(logoIn(pdf, logo), left, top, { fit: LOGO_BOX }));
  const name = logo ? [] : setText(firmName, STYLE.firm, width - widthOf(titles) - GAP);
  sheet.y = Math.max(bottom, logo ? top + LOGO_BOX[1] : sheet.stack(name, left, top + 2)) + GAP;
}

const MOST_ADDRESS_LINES = 16;
const ADDRESS_SIZES = [9.5, 7, 5];

export function joinRows(lines, most) {
  const rows = lines.filter(Boolean).flatMap((text) => text.split(/[\r\n]+/));
  return rows.join(rows.length > most ? ', ' : '\n');
}

// However it was typed, an address stays on the first page.
function addressBlock({ label, name, lines }, width, room) {
  const text = joinRows(lines, MOST_ADDRESS_LINES);
  let block;
  for (const size of ADDRESS_SIZES) {
    const [strong, body] = [STYLE.strong, STYLE.body].map((style) => ({ ...style, size }));
    block = [...setText(label, STYLE.label), ...setText(name, strong, width), ...setText(text, body, width)];
    if (heightOf(block) <= room) break;
  }
  return block;
}

const SPACE = { glyphs: [], style: STYLE.label, width: 0, height: 5 };

export const factsBlock = (facts, width) =>
  facts.flatMap(([label, value], at) => [
    ...(at ? [SPACE] : []),
    ...setText(label, STYLE.label, width),
    ...setText(value, STYLE.body, width),
  ]);

// Both addresses side by side, with dates and references at the right. A place of delivery goes under the second.
export function drawParties(sheet, { addresses, facts = [], place }) {
  const [column, top] = [sheet.width * 0.37, sheet.y];
  const placeLines = place ? [SPACE, ...factsBlock([[place[0], joinRows([place[1]], 5)]], column - GAP)] : [];
  const room = sheet.bottom - top - heightOf(placeLines);
  const blocks = addresses.map((address) => addressBlock(address, column - GAP, room));
  const factLines = factsBlock(facts, sheet.width - 2 * column);
  blocks.at(-1).push(...placeLines);
  blocks.forEach((lines, at) => sheet.stack(lines, sheet.left + at * column, top));
  sheet.stack(factLines, sheet.right, top, 'right');
  sheet.y = top + Math.max(...[...blocks, factLines].map(heightOf)) + GAP;
}
