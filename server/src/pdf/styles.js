import { paletteOf } from '#domain/look.js';

// Greys, but for the firm's own colour. Colours are PDF's red, green and blue.
const rgb = (hex) =>
  hex
    .match(/\w\w/g)
    .map((part) => (parseInt(part, 16) / 255).toFixed(3))
    .join(' ');

export const COLOR = {
  ink: rgb('#0f172a'),
  body: rgb('#334155'),
  muted: rgb('#64748b'),
  line: rgb('#e2e8f0'),
  pale: rgb('#f1f5f9'),
  white: rgb('#ffffff'),
};

export function brandOf(brandColor) {
  const roles = Object.entries(paletteOf(brandColor).light).map(([role, hex]) => [role, rgb(hex)]);
  return { ...Object.fromEntries(roles), ...(!brandColor && { tint: COLOR.pale }) };
}

export const TONES = {
  good: { color: rgb('#166534'), tint: rgb('#dcfce7') },
  bad: { color: rgb('#991b1b'), tint: rgb('#fee2e2') },
  plain: { color: COLOR.body, tint: COLOR.line },
};

export const STYLE = {
  title: { size: 24, weight: 600, color: COLOR.ink },
  firm: { size: 16, weight: 600, color: COLOR.ink },
  subtitle: { size: 11, color: COLOR.muted },
  label: { size: 8, weight: 600, color: COLOR.muted },
  strong: { size: 9.5, weight: 600, color: COLOR.ink },
  heading: { size: 10.5, weight: 600, color: COLOR.ink },
  body: { size: 9.5, color: COLOR.body },
  muted: { size: 9.5, color: COLOR.muted },
  small: { size: 8, color: COLOR.muted },
  due: { size: 11, weight: 600 },
};

export const GAP = 22;
export const PADDING = 8;
