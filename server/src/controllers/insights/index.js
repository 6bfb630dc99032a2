export { showDashboard } from './dashboard.js';
