import { readImport } from './read.js';
import { Refusal } from '#server/errors.js';

export default async function read({ bytes, ...task }) {
  try {
    return await readImport({ ...task, bytes: Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length) });
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    // An error loses its own fields on the way to another thread.
    return { refusal: { ...error } };
  }
}
