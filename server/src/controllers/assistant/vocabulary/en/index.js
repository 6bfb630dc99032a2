import { SIGNS } from '../numbered.js';
import { actions } from './actions.js';
import { grammar } from './grammar.js';
import { things } from './things.js';
import { time } from './time.js';

export const tables = [SIGNS, grammar, time, things, actions];
export { openers } from './actions.js';
