import { sendDueReminders, workspacesToRemind } from '../controllers/invoicing/index.js';
import { task } from '../pipeline/declare.js';

export default {
  name: 'reminders',
  schedule: '*/15 * * * *',
  due: workspacesToRemind,
  task: task('send reminders', 'invoices', sendDueReminders, { transaction: false }),
};
