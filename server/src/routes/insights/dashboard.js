import { hideFirstSteps, listFirstSteps, showDashboard } from '#server/controllers/insights/index.js';
import { anyStaff, staff } from '#server/pipeline/access.js';
import { get, remove } from '#server/pipeline/declare.js';
import { fields } from '#server/pipeline/shapes.js';

const DASHBOARD = fields('integer', 'revenueThisMonth unpaidTotal lowStockCount openTickets');
const FIRST_STEPS = { steps: [{ name: 'string', done: 'boolean', documentId: 'string' }] };
const mayInvoice = staff('invoices', 'create');

export default [
  get('/dashboard', anyStaff, showDashboard, { output: DASHBOARD }),
  get('/first-steps', mayInvoice, listFirstSteps, { output: FIRST_STEPS }),
  remove('/first-steps', mayInvoice, hideFirstSteps, { audit: false }),
];
