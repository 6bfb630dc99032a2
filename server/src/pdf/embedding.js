import { deflateSync } from 'node:zlib';
import { glyphOf } from './shaping.js';

// Cutting a font down to a document's glyphs costs more than all the rest of a PDF. So every document starts from the
// same everyday characters, and most of them then share one cut, which is remembered.
const EVERYDAY = [
  ...Array.from({ length: 95 }, (_, at) => String.fromCharCode(32 + at)),
  ...'\u00a0\u202f€£¥·–—−’“”«»°ºàáâäçèéêíîñóôöùúûüßÉÄÖÜ',
];
const MOST_CUTS = 32;

const cuts = new Map();
const everydayCodes = new Map();

const hex = (number) => number.toString(16).padStart(4, '0');

// Glyph → its code in the PDF, in order of first use. Code 0 stays the font's own "missing" glyph.
const codeFor = (codes, glyph) => codes.get(glyph) ?? codes.set(glyph, hex(codes.size + 1)).get(glyph);

function startingCodes(face, weight) {
  if (face.isMain && !everydayCodes.has(face)) {
    everydayCodes.set(face, new Map());
    for (const character of EVERYDAY) codeFor(everydayCodes.get(face), glyphOf(character, weight).glyph);
  }
  return new Map(everydayCodes.get(face));
}

// What lets a reader search and copy the text.
function unicodeMap(glyphs) {
  const textOf = (glyph) =>
    Buffer.from(String.fromCodePoint(...glyph.codePoints), 'utf16le')
      .swap16()
      .toString('hex');
  const entries = glyphs.map((glyph, at) => `1 beginbfchar <${hex(at + 1)}> <${textOf(glyph)}> endbfchar`);
  return `/CIDInit /ProcSet findresource begin 12 dict begin begincmap
/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def /CMapName /Adobe-Identity-UCS def
/CMapType 2 def 1 begincodespacerange <0000> <ffff> endcodespacerange
${entries.join('\n')}
endcmap CMapName currentdict /CMap defineresource pop end end`;
}

function cutFont({ id, font }, glyphs) {
  const key = `${id} ${glyphs.map((glyph) => glyph.id)}`;
  let cut = cuts.get(key);
  if (!cut) {
    const subset = font.createSubset();
    const places = Buffer.alloc(2 * (glyphs.length + 1));
    glyphs.forEach((glyph, at) => places.writeUInt16BE(subset.includeGlyph(glyph.id), 2 * (at + 1)));
    const widths = glyphs.map((glyph) => (glyph.advanceWidth * 1000) / font.unitsPerEm);
    const [program, toGlyph, toText] = [subset.encode(), places, unicodeMap(glyphs)].map((it) => deflateSync(it));
    cut = { widths, program, toGlyph, toText };
  }
  // Kept in order of use, so that the least wanted goes first.
  cuts.delete(key);
  cuts.set(key, cut);
  if (cuts.size > MOST_CUTS) cuts.delete(cuts.keys().next().value);
  return cut;
}

function embed(pdf, face, glyphs) {
  const add = (dictionary, stream) => {
    const reference = pdf.ref(dictionary);
    reference.end(stream);
    return reference;
  };
  const addStream = (bytes) => add({ Filter: 'FlateDecode' }, bytes);
  const { font } = face;
  const { widths, program, toGlyph, toText } = cutFont(face, glyphs);
  const scaled = (units) => Math.round((units * 1000) / font.unitsPerEm);
  const tag = face.id
    .slice(1)
    .padStart(6, '0')
    .replace(/\d/g, (digit) => 'ABCDEFGHIJ'[digit]);
  const BaseFont = `${tag}+${font.postscriptName}`;
  const FontDescriptor = add({
    Type: 'FontDescriptor',
    FontName: BaseFont,
    Flags: 4,
    FontBBox: [font.bbox.minX, font.bbox.minY, font.bbox.maxX, font.bbox.maxY].map(scaled),
    ItalicAngle: 0,
    Ascent: scaled(font.ascent),
    Descent: scaled(font.descent),
    CapHeight: scaled(font.capHeight || font.ascent),
    StemV: 0,
    FontFile2: addStream(program),
  });
  const CIDSystemInfo = { Registry: new String('Adobe'), Ordering: new String('Identity'), Supplement: 0 };
  const outlines = { Subtype: 'CIDFontType2', FontDescriptor, W: [1, widths], CIDToGIDMap: addStream(toGlyph) };
  const DescendantFonts = [add({ Type: 'Font', BaseFont, CIDSystemInfo, ...outlines })];
  const ToUnicode = addStream(toText);
  return add({ Type: 'Font', Subtype: 'Type0', BaseFont, Encoding: 'Identity-H', DescendantFonts, ToUnicode });
}

// The glyphs that one document uses.
export class FontSet {
  #codes = new Map();

  codeOf({ face, glyph }, weight) {
    if (!this.#codes.has(face)) this.#codes.set(face, startingCodes(face, weight));
    return codeFor(this.#codes.get(face), glyph);
  }

  // Answers the fonts by the names that pages call them.
  embedIn(pdf) {
    return Object.fromEntries([...this.#codes].map(([face, codes]) => [face.id, embed(pdf, face, [...codes.keys()])]));
  }
}
