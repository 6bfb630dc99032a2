import { LIMITS } from '#domain/limits.js';
import { tooLarge } from '#server/errors.js';

// How far down the headings may be. Titles, totals and footers are allowed for on top of the limit of rows.
export const TITLE_ROWS = 50;
export const MOST_ROWS = LIMITS.importRows + 2 * TITLE_ROWS;

export const tooManyRows = () => tooLarge('imports:file.tooManyRows', { most: LIMITS.importRows });
