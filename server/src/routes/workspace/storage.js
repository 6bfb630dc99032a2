import { showStorage } from '#server/controllers/workspace/index.js';
import { staff } from '#server/pipeline/access.js';
import { get } from '#server/pipeline/declare.js';
import { fields } from '#server/pipeline/shapes.js';

export default [
  get('/workspace/storage', staff('settings', 'view'), showStorage, {
    output: fields('integer', 'usedBytes limitBytes'),
  }),
];
