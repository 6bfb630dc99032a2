export { mergeClients, previewMerge } from './merge.js';
export { editClient } from './rename.js';
