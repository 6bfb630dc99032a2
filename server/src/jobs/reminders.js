import { noteSureMatches } from '../controllers/banking/index.js';
import { sendDueReminders, workspacesToRemind } from '../controllers/invoicing/index.js';
import { task } from '../pipeline/declare.js';

async function remind(ctx) {
  await noteSureMatches(ctx);
  await sendDueReminders(ctx);
}

export default {
  name: 'reminders',
  schedule: '*/15 * * * *',
  due: workspacesToRemind,
  task: task('send reminders', 'invoices', remind, { transaction: false }),
};
