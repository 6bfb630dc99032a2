import { offload } from '../workers/pool.js';

// Hashes { text }, or says whether { text, hash } match.
export const passwords = { bcrypt: offload(new URL('passwordWorker.js', import.meta.url)) };
