import { SIGNS } from '../numbered.js';
import { grammar } from './grammar.js';
import { spoken } from './spoken.js';
import { things } from './things.js';
import { verbs } from './verbs.js';

export const tables = [verbs, SIGNS, grammar, things, spoken];
export { asides, marks, openers } from './grammar.js';
