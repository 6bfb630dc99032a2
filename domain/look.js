import { memoize } from './memoize.js';

// A firm's colour and layout, as its clients see them.

export const PDF_LAYOUTS = ['classic', 'banner', 'letter'];
export const HEX_COLOR = /^#[\da-f]{6}$/i;

const [WHITE, BLACK, INK] = ['#ffffff', '#000000', '#0f172a'];
// The least contrasting grounds that coloured text stands on, in light and in dark.
const [PALE_GROUND, DARK_GROUND] = ['#f1f5f9', '#1e293b'];
const READABLE = 4.5;
const VISIBLE = 1.5;

export const channelsOf = (hex) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16));

function luminanceOf(hex) {
  const linear = (share) => (share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4);
  const [red, green, blue] = channelsOf(hex).map((channel) => linear(channel / 255));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

// As WCAG defines it, from 1 to 21.
export function contrastOf(one, other) {
  const [darker, lighter] = [one, other].map(luminanceOf).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

function mix(hex, other, share) {
  const target = channelsOf(other);
  const mixed = channelsOf(hex).map((channel, at) => Math.round(channel + (target[at] - channel) * share));
  return `#${mixed.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

// The nearest shade on the way to `end` that has this contrast with the ground.
function shadeOn(ground, hex, end, contrast) {
  const shades = Array.from({ length: 21 }, (_, step) => mix(hex, end, step / 20));
  return shades.find((shade) => contrastOf(shade, ground) >= contrast);
}

function rolesOn(ground, hex, end, tint) {
  const fill = shadeOn(ground, hex, end, VISIBLE);
  const onFill = [WHITE, INK, BLACK].find((color) => contrastOf(color, fill) >= READABLE);
  return { fill, onFill, tint, text: shadeOn(tint, shadeOn(ground, hex, end, READABLE), end, READABLE) };
}

// { light, dark }, each a `fill` with its `onFill` text, and a `text` colour that reads on the page and on `tint`.
// A firm with no colour gets plain ink.
export const paletteOf = memoize((brandColor) => {
  const hex = brandColor ?? INK;
  return {
    light: rolesOn(PALE_GROUND, hex, BLACK, mix(hex, WHITE, 0.92)),
    dark: rolesOn(DARK_GROUND, hex, WHITE, mix(hex, INK, 0.85)),
  };
});
