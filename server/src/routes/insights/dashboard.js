import { showDashboard } from '#server/controllers/insights/index.js';
import { anyStaff } from '#server/pipeline/access.js';
import { get } from '#server/pipeline/declare.js';
import { fields } from '#server/pipeline/shapes.js';

const DASHBOARD = fields('integer', 'revenueThisMonth unpaidTotal lowStockCount openTickets');

export default [get('/dashboard', anyStaff, showDashboard, { output: DASHBOARD })];
