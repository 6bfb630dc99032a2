import { SIGNATURE } from '#domain/signature.js';
import { COLOR, GAP, STYLE } from './styles.js';
import { heightOf, setText } from './text.js';

const WIDTH = 220;
const SCALE = WIDTH / SIGNATURE.width;

function drawStrokes(sheet, strokes) {
  const pathOf = (stroke) =>
    `${stroke[0]} ${stroke[1]} m ${stroke.map((it, at) => (at % 2 ? `${it} l` : it)).join(' ')}`;
  const place = `${SCALE.toFixed(4)} 0 0 ${SCALE.toFixed(4)} ${sheet.left} ${sheet.y.toFixed(2)} cm`;
  sheet.raw(`q ${place} ${COLOR.ink} RG 3.5 w 1 J 1 j ${strokes.map(pathOf).join(' ')} S Q`);
}

export function drawSigning(sheet, { strokes, label, name, time }) {
  const heading = setText(label, STYLE.label);
  const caption = [...setText(name, STYLE.strong, sheet.width), ...setText(time, STYLE.muted, sheet.width)];
  const inkHeight = strokes ? SIGNATURE.height * SCALE : 0;
  sheet.keep(heightOf(heading) + inkHeight + heightOf(caption) + 6);
  sheet.flow(heading);
  if (strokes) {
    drawStrokes(sheet, strokes);
    sheet.y += inkHeight;
    sheet.rule(COLOR.muted, sheet.left, WIDTH);
    sheet.y += 4;
  }
  sheet.flow(caption);
  sheet.y += GAP;
}
