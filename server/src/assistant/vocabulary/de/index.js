import { SIGNS } from '../numbered.js';
import { grammar } from './grammar.js';
import { spoken } from './spoken.js';
import { things } from './things.js';

export const tables = [SIGNS, grammar, things, spoken];
export { asides, marks, openers } from './grammar.js';
