import { id, object, text } from './fields.js';

export const apiKeySchema = object({ name: text(80).required(), roleId: id().required() });
