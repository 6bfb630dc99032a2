import { drawSection } from './closing.js';
import { logoIn, openPhoto } from './logo.js';
import { GAP, STYLE } from './styles.js';
import { setText } from './text.js';

const [PER_ROW, BETWEEN] = [2, 12];

// Prints the photos side by side, and names the files that cannot be printed.
export function drawFiles(sheet, { items, photosLabel, othersLabel }) {
  const opened = items.map(({ name, bytes }) => ({ name, picture: bytes && openPhoto(bytes) }));
  const photos = opened.filter(({ picture }) => picture);
  const width = (sheet.width - BETWEEN) / PER_ROW;
  const height = width * 0.75;
  photos.forEach(({ picture }, at) => {
    const column = at % PER_ROW;
    if (column === 0) sheet.keep(height + GAP);
    if (at === 0) sheet.y = sheet.stack(setText(photosLabel, STYLE.label), sheet.left, sheet.y) + 4;
    const [x, y] = [sheet.left + column * (width + BETWEEN), sheet.y];
    sheet.later((pdf) => pdf.image({ ...logoIn(pdf, picture), label: `Photo${at}` }, x, y, { fit: [width, height] }));
    if (column === PER_ROW - 1 || at === photos.length - 1) sheet.y += height + BETWEEN;
  });
  const others = opened.filter(({ picture }) => !picture).map(({ name }) => name);
  if (others.length) drawSection(sheet, [othersLabel, others.join('\n')]);
}
