import assert from 'node:assert/strict';
import { test } from 'node:test';
import { translator } from '#server/config/translate.js';

test('a count of a million keeps its language', () => {
  assert.match(translator('fr')('accounts:invitesWithdrawn', { count: 1_000_000 }), /^1000000 invitations en attente/);
});
