import { SIGNS } from '../numbered.js';
import { grammar } from './grammar.js';
import { things } from './things.js';

export const tables = [SIGNS, grammar, things];
export { asides, openers } from './grammar.js';
