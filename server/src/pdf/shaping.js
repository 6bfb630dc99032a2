import bidiFactory from 'bidi-js';
import { faceFor, mainFace, tabularDigit } from './faces.js';

const bidi = bidiFactory();

const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
const ATTACHES = /[\p{M}\u200c\u200d]/u;
const INVISIBLE = /\p{Default_Ignorable_Code_Point}/u;
const MISSING = '□';

// A placed glyph. Measures are in thousandths of the type size, as PDF has them.
function placed(face, glyph, { xAdvance = glyph.advanceWidth, xOffset = 0, yOffset = 0 } = {}) {
  const scale = 1000 / face.font.unitsPerEm;
  const isSpaced = xAdvance !== glyph.advanceWidth;
  return { face, glyph, isSpaced, advance: xAdvance * scale, dx: xOffset * scale, dy: yOffset * scale };
}

const characters = { 400: new Map(), 600: new Map() };

// A character on its own, which is all that most scripts need. Null if nothing is drawn for it.
export function glyphOf(character, weight) {
  let found = characters[weight].get(character);
  if (found !== undefined) return found;
  const face = faceFor(character.codePointAt(0), weight);
  if (INVISIBLE.test(character)) found = null;
  else if (!face) return glyphOf(MISSING, weight);
  else if (/\d/.test(character)) found = placed(face, tabularDigit(character, weight));
  else found = placed(face, face.font.glyphForCodePoint(character.codePointAt(0)));
  characters[weight].set(character, found);
  return found;
}

// Stretches of one face and one direction, in the order typed.
function runsOf(text, weight, levels) {
  const runs = [];
  let index = 0;
  for (const character of text) {
    const [last, level] = [runs.at(-1), levels?.[index] ?? 0];
    const staysWithLast = ATTACHES.test(character) && last?.face.font.hasGlyphForCodePoint(character.codePointAt(0));
    const face = staysWithLast ? last.face : (glyphOf(character, weight)?.face ?? last?.face ?? mainFace(weight));
    if (last?.face === face && last.level === level) last.text += character;
    else runs.push({ face, level, text: character });
    index += character.length;
  }
  return runs;
}

// Unicode's rule L2: from the deepest level up, turn round each stretch that is at least that deep.
function inVisualOrder(runs) {
  for (let level = Math.max(...runs.map((run) => run.level)); level > 0; level -= 1) {
    for (let start = 0, end = 0; start < runs.length; start = end + 1, end = start) {
      while (runs[end]?.level >= level) end += 1;
      runs.splice(start, end - start, ...runs.slice(start, end).reverse());
    }
  }
  return runs;
}

// Wrapping shapes a word several times, and words repeat.
const MOST_WORDS = 1000;
const words = new Map();

function glyphsOf({ face, level, text }, weight) {
  const backwards = level % 2 === 1;
  if (!face.joins && !ATTACHES.test(text)) {
    const visual = backwards ? [...text].reverse().map((it) => bidi.getMirroredCharacter(it) ?? it) : [...text];
    return visual.map((character) => glyphOf(character, weight)).filter(Boolean);
  }
  const key = `${face.id} ${backwards} ${text}`;
  if (!words.has(key)) {
    if (words.size >= MOST_WORDS) words.clear();
    const { glyphs, positions } = face.font.layout(text, [], undefined, undefined, backwards ? 'rtl' : 'ltr');
    words.set(
      key,
      glyphs.map((glyph, at) => placed(face, glyph, positions[at])),
    );
  }
  return words.get(key);
}

export const directionOf = (paragraph) =>
  RIGHT_TO_LEFT.test(paragraph) && bidi.getEmbeddingLevels(paragraph).paragraphs[0].level ? 'rtl' : 'ltr';

const PLAIN = /^[ -¬®-\u024f\u2010-\u2027\u202f\u20ac]*$/;

// One line of text as glyphs from left to right.
export function shape(text, weight, direction = 'ltr') {
  if (direction === 'ltr' && PLAIN.test(text)) return Array.from(text, (character) => glyphOf(character, weight));
  const isMixed = direction === 'rtl' || RIGHT_TO_LEFT.test(text);
  const runs = runsOf(text, weight, isMixed ? bidi.getEmbeddingLevels(text, direction).levels : null);
  return inVisualOrder(runs).flatMap((run) => glyphsOf(run, weight));
}
