export { IMPORT_AREAS, listImports, undoImport } from './history.js';
export { importer } from './run.js';
