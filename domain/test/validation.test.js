import assert from 'node:assert/strict';
import { test } from 'node:test';
import { documentSchema } from '../schemas/documents.js';
import { longText, object, text } from '../schemas/fields.js';
import { checkInput } from '../validation.js';

const pathsRefused = (schema, input) => Object.keys(checkInput(schema, input).problems ?? {}).sort();

test('a field that is left out is still asked for where it is needed', () => {
  assert.deepEqual(pathsRefused(documentSchema, {}), ['lines', 'partyId', 'type']);
  const lines = [
    { kind: 'heading', description: 'Kitchen' },
    { description: 'Work', discount: 101 },
  ];
  assert.deepEqual(pathsRefused(documentSchema, { type: 'proposal', partyId: 'a', lines }), [
    'lines[1].discount',
    'lines[1].qty',
    'lines[1].unitPrice',
  ]);

  const body = longText().test('required', 'required', (typed, { parent }) => Boolean(typed || parent.file));
  const message = object({ body, file: text() });
  assert.deepEqual([pathsRefused(message, {}), pathsRefused(message, { file: 'a' })], [['body'], []]);
});
