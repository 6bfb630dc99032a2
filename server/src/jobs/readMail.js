import { dueMailboxes, readMailbox } from '../controllers/incomingMail/index.js';
import { task } from '../pipeline/declare.js';

// Its area is for the draft bills that it makes.
export default {
  name: 'readMail',
  schedule: '*/20 * * * * *',
  due: dueMailboxes,
  concurrency: 4,
  task: task('readMail', 'purchases', readMailbox, { transaction: false }),
};
