import { randomInt } from 'node:crypto';
import { digest } from './secret.js';

// No letters or digits that look alike: people read these codes aloud and type them.
const ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

const randomGroup = () => Array.from({ length: 4 }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');

export const newReadableCode = () => [randomGroup(), randomGroup(), randomGroup()].join('-');

export const digestOfCode = (code) => digest(code.toUpperCase().replace(/[\s-]/g, ''));
