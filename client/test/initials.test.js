import { expect, it } from '@jest/globals';
import { initialsOf } from '@/components/Avatar';

it.each([
  ['Größe & Söhne', 'GS'],
  ['“Élan” (Paris)', 'ÉP'],
  ['山田', '山'],
  ['***', ''],
])('the initials of %s are %s', (name, initials) => {
  expect(initialsOf(name)).toBe(initials);
});
