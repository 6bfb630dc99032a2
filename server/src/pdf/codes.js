import { correction, generate } from 'lean-qr';
import { epcModules } from '../formats/payCodes.js';
import { GAP, PADDING, STYLE } from './styles.js';
import { heightOf, setText, widthOf } from './text.js';

// The link's code is the smaller, so that a banking app is pointed at the other.
const [PAY_SIZE, LINK_SIZE] = [84, 56];
const ABOVE = 2 * PADDING;

function drawModules(sheet, code, x, y, size) {
  const bars = [];
  for (let row = 0; row < code.size; row += 1) {
    for (let start = 0, end = 0; start < code.size; start = end + 1, end = start) {
      while (code.get(end, row)) end += 1;
      if (end > start) bars.push(`${start} ${row} ${end - start} 1 re`);
    }
  }
  const unit = (size / code.size).toFixed(4);
  sheet.raw(`q ${unit} 0 0 ${unit} ${x} ${y.toFixed(2)} cm 0 g ${bars.join(' ')} f Q`);
}

// Trying all eight masks is most of the cost, and a link's random characters scan well under any.
const linkModules = (url) => generate(url, { minCorrectionLevel: correction.M, mask: 2 });

export function codesOf({ payCode, link }) {
  const codes = [
    payCode?.epc && { ...payCode, size: PAY_SIZE, modules: epcModules(payCode.epc) },
    link && { ...link, size: LINK_SIZE, modules: linkModules(link.url) },
  ];
  return codes.filter(Boolean).map((code) => ({ ...code, height: code.size + ABOVE }));
}

// Each code with its caption, one below the other. A link's can also be tapped. Answers where they end.
export const drawCodes = (sheet, codes, top, width) =>
  codes.reduce((above, { modules, size, label, hint, url }) => {
    const [x, y, room] = [sheet.left + PADDING, above + ABOVE, width - size - 2 * GAP];
    const caption = [...setText(label, STYLE.strong, room), ...setText(hint, STYLE.small, room)];
    drawModules(sheet, modules, x, y, size);
    sheet.stack(caption, x + size + 12, y + (size - heightOf(caption)) / 2);
    if (url) sheet.later((pdf) => pdf.link(x, y, size + 12 + widthOf(caption), size, url));
    return y + size;
  }, top);
