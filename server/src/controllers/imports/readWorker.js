import { readingFiles } from '#server/workers/files.js';
import { readImport } from './read.js';

export default readingFiles(readImport);
