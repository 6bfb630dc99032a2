import { ENCODINGS } from '#domain/encodings.js';
import { LIMITS } from '#domain/limits.js';
import { choice, flag, text } from '#domain/schemas/fields.js';
import { fields } from '#server/pipeline/shapes.js';

export const ABOUT_A_ROW = { row: 'integer', message: 'string' };

export const SHEET_OPTIONS = {
  dryRun: flag(),
  columns: text(15_000),
  sheet: text(),
  encoding: choice(Object.keys(ENCODINGS)),
  decimalMark: choice(['point', 'comma']),
};

// How a file was read, and what is wrong or open in it.
export const SHEET_LAYOUT = {
  headerRow: 'integer',
  errors: [ABOUT_A_ROW],
  notices: [ABOUT_A_ROW],
  ...fields('string', 'sheet encoding'),
  encodings: [fields('string', 'value example')],
  sheets: ['string'],
  columns: [fields('string', 'heading field example')],
  fields: [fields('string', 'value label')],
  missing: ['string'],
  questions: [{ ...fields('string', 'name column value'), row: 'integer' }],
};

export const FILE_UPLOAD = {
  upload: LIMITS.importBytes,
  transaction: false,
  limits: [{ name: 'imports', points: 60, seconds: 60, by: ({ user }) => user.id }],
};
