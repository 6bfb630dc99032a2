import { hideFirstSteps, listFirstSteps, showDashboard, showToday } from '#server/controllers/insights/index.js';
import { anyStaff, staff } from '#server/pipeline/access.js';
import { get, remove } from '#server/pipeline/declare.js';
import { fields } from '#server/pipeline/shapes.js';

const DASHBOARD = fields('integer', 'revenueThisMonth unpaidTotal lowStockCount openTickets');
const FIRST_STEPS = { steps: [{ name: 'string', done: 'boolean', documentId: 'string' }] };
const TASK = {
  ...fields('string', 'kind id name type number partyId'),
  ...fields('integer', 'amount count version'),
  since: 'date',
  at: 'instant',
};
const TODAY = {
  money: { ...fields('integer', 'overdue overdueCount'), months: [{ month: 'string', amount: 'integer' }] },
  tasks: [TASK],
  waiting: [{ kind: 'string', count: 'integer' }],
};
const mayInvoice = staff('invoices', 'create');

export default [
  get('/dashboard', anyStaff, showDashboard, { output: DASHBOARD }),
  get('/today', anyStaff, showToday, { output: TODAY, longRead: true }),
  get('/first-steps', mayInvoice, listFirstSteps, { output: FIRST_STEPS }),
  remove('/first-steps', mayInvoice, hideFirstSteps, { audit: false }),
];
