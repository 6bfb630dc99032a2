// A browser draws these itself.
export const [Line, Path, Rect, Svg] = ['line', 'path', 'rect', 'svg'];
