import { object, text } from '#domain/schemas/fields.js';
import { signedInOrKey } from '#server/pipeline/access.js';
import { get } from '#server/pipeline/declare.js';
import { describeKey } from '#server/pipeline/idempotency.js';

export default [
  get('/idempotency-keys/:key', signedInOrKey, describeKey, {
    unscoped: true,
    input: object({ key: text(255).required() }),
    output: { state: 'string', knownSince: 'string' },
  }),
];
