export { exportPeriod } from './period.js';
export { exportWorkspace } from './workspace.js';
export { exportChosenPdfs } from './chosenPdfs.js';
