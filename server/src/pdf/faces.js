import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create } from 'fontkit';

const require = createRequire(import.meta.url);
const open = (file) => create(readFileSync(require.resolve(file)));

const INTER = { 400: '400Regular', 600: '600SemiBold' };

// For what Inter lacks, in order. Each package is cut into small files, and only those that a text needs are read.
const FALLBACKS = [
  ...['arabic', 'hebrew', 'thai', 'devanagari'].map((script) => ({ name: `noto-sans-${script}`, joins: true })),
  ...['sc', 'kr'].map((script) => ({ name: `noto-sans-${script}`, variable: true })),
];

const packageOf = ({ name, variable }) => `@fontsource${variable ? '-variable' : ''}/${name}`;

const rangesOf = (text) =>
  text.split(',').map((range) => {
    const [from, to = from] = range.slice('U+'.length).split('-');
    return [parseInt(from, 16), parseInt(to, 16)];
  });

let slices;
const fallbackSlices = () =>
  (slices ??= FALLBACKS.flatMap((family) =>
    Object.entries(require(`${packageOf(family)}/unicode.json`)).map(([subset, ranges]) => ({
      family,
      subset: subset.replace(/[[\]]/g, ''),
      ranges: rangesOf(ranges),
    })),
  ));

const faces = new Map();

function face(key, load) {
  // pdfkit names its own fonts F1, F2 and so on.
  if (!faces.has(key)) faces.set(key, { id: `T${faces.size}`, ...load() });
  return faces.get(key);
}

export const mainFace = (weight) =>
  face(weight, () => ({
    isMain: true,
    font: open(`@expo-google-fonts/inter/${INTER[weight]}/Inter_${INTER[weight]}.ttf`),
  }));

function fallbackFace({ family, subset }, weight) {
  // fontkit can cut a WOFF2 file only where it redraws the glyphs, which it does for a variable font.
  const style = family.variable ? 'wght-normal.woff2' : `${weight}-normal.woff`;
  const file = `${packageOf(family)}/files/${family.name}-${subset}-${style}`;
  return face(`${file} ${weight}`, () => ({
    joins: family.joins,
    font: family.variable ? open(file).getVariation({ wght: weight }) : open(file),
  }));
}

// The face that has this character, or null.
export function faceFor(codePoint, weight) {
  if (mainFace(weight).font.hasGlyphForCodePoint(codePoint)) return mainFace(weight);
  for (const slice of fallbackSlices()) {
    if (!slice.ranges.some(([from, to]) => codePoint >= from && codePoint <= to)) continue;
    const found = fallbackFace(slice, weight);
    if (found.font.hasGlyphForCodePoint(codePoint)) return found;
  }
  return null;
}

const DIGIT_NAMES = 'zero one two three four five six seven eight nine'.split(' ');
const STANDARD_GLYPH_NAMES = 258;

// Digits of one width, so that a column of amounts lines up.
// They are found by name, as asking for the "tnum" feature loads megabytes of layout tables.
export function tabularDigit(digit, weight) {
  const { font } = mainFace(weight);
  const nameIndex = STANDARD_GLYPH_NAMES + font.post.names.indexOf(`${DIGIT_NAMES[digit]}.tf`);
  return font.getGlyph(font.post.glyphNameIndex.indexOf(nameIndex), [digit.codePointAt(0)]);
}
