import { checkDueCheckout, dueCheckouts } from '../controllers/payments/index.js';
import { task } from '../pipeline/declare.js';

// Asks the providers what webhooks may not have told us, and closes the checkouts of invoices that have changed.
export default {
  name: 'checkPayments',
  schedule: '*/30 * * * * *',
  due: dueCheckouts,
  concurrency: 8,
  task: task('checkPayments', 'invoices', checkDueCheckout, { transaction: false, duringMaintenance: true }),
};
