import { directionOf, shape } from './shaping.js';

const LINE_SPACING = 1.42;
// A word with the spaces after it. Chinese and Japanese may break after any character.
const WORDS = /[\u3000-\u9fff\uff00-\uffef] *|[^ \u3000-\u9fff\uff00-\uffef]+ *| +/gu;
// A word that is wider than its line is cut after a hyphen, slash or @, and failing that between letters.
const CUTS = [/[^-/@]*[-/@]+|[^-/@]+/gu, /\P{M}\p{M}*|\p{M}+/gu];

const advanceOf = (glyphs) => glyphs.reduce((sum, glyph) => sum + glyph.advance, 0);

const paragraphsOf = (text) =>
  String(text ?? '')
    .toWellFormed()
    .normalize()
    .split(/\r\n|[\n\r\u2028\u2029]/)
    .map((paragraph) => paragraph.replace(/\p{Cc}/gu, ' ').trimEnd());

function breakLines(paragraph, room, weight) {
  const lines = [''];
  let used = 0;
  const add = (piece, [cut, ...finer]) => {
    const width = advanceOf(shape(piece.trimEnd(), weight));
    if (width > room && cut) return piece.match(cut).forEach((part) => add(part, finer));
    if (used > 0 && used + width > room) [lines[lines.length], used] = ['', 0];
    lines[lines.length - 1] += piece;
    used += width + advanceOf(shape(piece.slice(piece.trimEnd().length), weight));
  };
  paragraph.match(WORDS).forEach((word) => add(word, CUTS));
  return lines.map((line) => line.trimEnd());
}

// Sets text as lines no wider than `width`. A style is { size, color; weight }.
export function setText(text, style, width = Infinity) {
  const { size, weight = 400 } = style;
  const lineOf = (glyphs) => ({ glyphs, style, width: (advanceOf(glyphs) * size) / 1000, height: size * LINE_SPACING });
  return paragraphsOf(text).flatMap((paragraph) => {
    const direction = directionOf(paragraph);
    const whole = lineOf(shape(paragraph, weight, direction));
    if (whole.width <= width + 0.01) return [whole];
    return breakLines(paragraph, (width * 1000) / size, weight).map((line) => lineOf(shape(line, weight, direction)));
  });
}

export const heightOf = (lines) => lines.reduce((sum, line) => sum + line.height, 0);

export const widthOf = (lines) => lines.reduce((widest, line) => Math.max(widest, line.width), 0);
