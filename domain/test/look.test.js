import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { contrastOf, paletteOf } from '../look.js';

test('contrast is WCAG’s', () => {
  assert.deepEqual([contrastOf('#000000', '#ffffff'), contrastOf('#777777', '#ffffff').toFixed(2)], [21, '4.48']);
});

test('whatever colour a firm picks, its text can be read and its buttons seen', () => {
  const grounds = { light: ['#ffffff', '#f8fafc'], dark: ['#020617', '#0f172a'] };
  const isLegible = (number) =>
    Object.entries(paletteOf(`#${number.toString(16).padStart(6, '0')}`)).every(
      ([scheme, { fill, onFill, text, tint }]) =>
        contrastOf(onFill, fill) >= 4.5 &&
        contrastOf(fill, grounds[scheme][0]) >= 1.5 &&
        [...grounds[scheme], tint].every((ground) => contrastOf(text, ground) >= 4.5),
    );
  fc.assert(fc.property(fc.nat(0xffffff), isLegible), {
    seed: 1,
    numRuns: 300,
    examples: [[0], [0xffffff], [0xffff00], [0x777777]],
  });
});
