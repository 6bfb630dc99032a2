import PDFDocument from 'pdfkit';
import { toBytes } from 'pdfkit/output';
import { FontSet } from './embedding.js';
import { ARCHIVAL, attachFacturX } from './facturX.js';
import { brandOf } from './styles.js';

const PAPER = { A4: [595.28, 841.89], Letter: [612, 792] };
const MARGIN = 48;
const FOOTER_HEIGHT = 20;
const BASELINE = 1.07;

const short = (number) => Math.round(number * 100) / 100;

// Pages being filled from the top down, in points. `y` is where the next thing goes.
// Drawing is collected as PDF operators, as the number of pages must be known before any of them is finished.
export class Sheet {
  #fonts = new FontSet();
  pages = [];
  left = MARGIN;

  constructor(paperSize, brandColor) {
    this.brand = brandOf(brandColor);
    this.size = PAPER[paperSize] ?? PAPER.A4;
    this.right = this.size[0] - MARGIN;
    this.width = this.right - this.left;
    this.bottom = this.size[1] - MARGIN - FOOTER_HEIGHT;
    this.newPage();
  }

  newPage() {
    this.page = { operators: [], extras: [] };
    this.pages.push(this.page);
    this.y = MARGIN;
  }

  fits(height) {
    return this.y + height <= this.bottom;
  }

  // Moves to a new page unless this much is left.
  keep(height) {
    if (!this.fits(height) && this.y > MARGIN) this.newPage();
  }

  raw(operators) {
    this.page.operators.push(operators);
  }

  // For what pdfkit itself draws: pictures and links.
  later(draw) {
    this.page.extras.push(draw);
  }

  box(x, y, width, height, color) {
    this.raw(`${color} rg ${short(x)} ${short(y)} ${short(width)} ${short(height)} re f`);
  }

  rule(color, x = this.left, width = this.width) {
    this.box(x, this.y, width, 0.6, color);
  }

  // One line from text.js. `x` is its left edge, or with align "right" its right edge.
  line({ glyphs, style, width }, x, top, align) {
    const { size, color, weight = 400 } = style;
    let pen = align === 'right' ? x - width : x;
    const runs = [];
    let previous;
    for (const it of glyphs) {
      // A run goes on for as long as each glyph simply follows the one before.
      if (it.face !== previous?.face || it.dx || it.dy || previous.dx || previous.dy || previous.isSpaced) {
        const place = `${short(pen + (it.dx * size) / 1000)} ${short(top + size * BASELINE - (it.dy * size) / 1000)}`;
        runs.push(`/${it.face.id} ${size} Tf 1 0 0 -1 ${place} Tm <`);
      }
      runs[runs.length - 1] += this.#fonts.codeOf(it, weight);
      pen += (it.advance * size) / 1000;
      previous = it;
    }
    if (previous) this.raw(`BT ${color} rg ${runs.join('> Tj ')}> Tj ET`);
  }

  // Draws lines below each other at a fixed place, and answers where they end.
  stack(lines, x, top, align) {
    let y = top;
    for (const line of lines) {
      this.line(line, x, y, align);
      y += line.height;
    }
    return y;
  }

  // Draws lines at `y`, going on to further pages.
  flow(lines, x = this.left) {
    for (const line of lines) {
      this.keep(line.height);
      this.y = this.stack([line], x, this.y);
    }
  }

  toPdf({ title, author, language, facturX }) {
    const info = { Title: title, Author: author, Creator: author };
    const pdf = new PDFDocument({
      autoFirstPage: false,
      font: null,
      info,
      lang: language,
      displayTitle: true,
      ...(facturX && ARCHIVAL),
    });
    const bytes = toBytes(pdf);
    const fonts = this.#fonts.embedIn(pdf);
    for (const { operators, extras } of this.pages) {
      pdf.addPage({ size: this.size, margin: 0 });
      Object.assign(pdf.page.fonts, fonts);
      pdf.addContent(Buffer.from(operators.join('\n') + '\n', 'latin1'));
      extras.forEach((draw) => draw(pdf));
    }
    if (facturX) attachFacturX(pdf, facturX);
    pdf.end();
    return bytes;
  }
}
