import { billSchedule, schedulesDue } from '../controllers/invoicing/index.js';
import { task } from '../pipeline/declare.js';

export default {
  name: 'billRecurring',
  schedule: '*/15 * * * *',
  due: schedulesDue,
  task: task('billRecurring', 'invoices', billSchedule, { transaction: false }),
};
