// A signature is a list of strokes, each [x, y, x, y, …] in whole units of this box.
// The shared page's script includes this file, so it imports nothing.
export const SIGNATURE = { width: 600, height: 260, strokes: 100, points: 1000 };
export const SIGNATURE_VIEW = `0 0 ${SIGNATURE.width} ${SIGNATURE.height}`;
const SHORTEST_STEP = 3;

const pointsIn = (strokes) => strokes.flat().length / 2;
const within = (value, most) => Math.min(Math.max(Math.round(value), 0), most);
const sideOf = (index) => (index % 2 ? SIGNATURE.height : SIGNATURE.width);

const isStroke = (stroke) =>
  Array.isArray(stroke) &&
  stroke.length > 0 &&
  stroke.length % 2 === 0 &&
  stroke.every((value, index) => Number.isInteger(value) && value === within(value, sideOf(index)));

export const isSignature = (strokes) => strokes.every(isStroke) && pointsIn(strokes) <= SIGNATURE.points;

// Adds a touch at `x` and `y` of a pad that is `width` wide. A full pad takes no more.
export function withTouch(strokes, { x, y, width, isFirst }) {
  const point = [x, y].map((value, index) => within((value * SIGNATURE.width) / width, sideOf(index)));
  if (pointsIn(strokes) >= SIGNATURE.points || strokes.length >= SIGNATURE.strokes) return strokes;
  if (isFirst || strokes.length === 0) return [...strokes, point];
  const stroke = strokes.at(-1);
  const step = Math.hypot(point[0] - stroke.at(-2), point[1] - stroke.at(-1));
  return step < SHORTEST_STEP ? strokes : [...strokes.slice(0, -1), [...stroke, ...point]];
}

// As an SVG path. The first point is repeated, so that a dot shows.
export const signaturePath = (strokes) => strokes.map((it) => `M${it[0]} ${it[1]}L${it.join(' ')}`).join('');
