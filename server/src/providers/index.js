import { createFiles } from './files.js';

// Everything outside the process. Large libraries are imported on first use, to keep the start quick.
export const createProviders = (config) => ({
  files: createFiles(config),
});
