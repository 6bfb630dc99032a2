import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { SwissQRBill } from 'swissqrbill/pdf';
import { STYLE } from './styles.js';
import { setText } from './text.js';

// The standard allows four typefaces. Arimo is Liberation Sans under its other name.
const FONT = 'Liberation Sans';
const open = (cut) =>
  readFileSync(createRequire(import.meta.url).resolve(`@expo-google-fonts/arimo/${cut}/Arimo_${cut}.ttf`));
const FACES = { [FONT]: open('400Regular'), [`${FONT}-Bold`]: open('700Bold') };

// The slip must be at the very foot of a page, so it gets one of its own.
export function addQrBill(sheet, { payCode: { swiss, label, hint }, heading, language }) {
  sheet.newPage();
  sheet.flow([heading, label].flatMap((text) => setText(text, STYLE.strong, sheet.width)));
  sheet.flow(setText(hint, STYLE.body, sheet.width));
  sheet.later((pdf) => {
    for (const [name, bytes] of Object.entries(FACES)) pdf.registerFont(name, bytes);
    new SwissQRBill(swiss, { fontName: FONT, language: { de: 'DE', fr: 'FR' }[language] ?? 'EN' }).attachTo(pdf);
  });
}
