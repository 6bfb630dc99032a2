import { SIGNS } from '../numbered.js';
import { actions } from './actions.js';
import { filler } from './filler.js';
import { grammar } from './grammar.js';
import { measures } from './measures.js';
import { spoken } from './spoken.js';
import { states } from './states.js';
import { things } from './things.js';
import { time } from './time.js';
import { further } from './further.js';

export const tables = [SIGNS, filler, grammar, time, things, states, measures, actions, spoken, further];
export { marks } from './filler.js';
export { asides, openers } from './openers.js';
