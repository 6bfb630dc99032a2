import { closePromise, IS_OPEN_PROMISE } from '../controllers/crm/index.js';
import { task } from '../pipeline/declare.js';

// Today's too, as it is over already in some time zones.
const due = (db, now) =>
  db
    .selectFrom('interactions')
    .select(['workspaceId', 'id'])
    .where(IS_OPEN_PROMISE)
    .where('promisedDate', '<=', now.slice(0, 10))
    .execute();

export default { name: 'promises', schedule: '5 * * * *', due, task: task('promises', 'crm', closePromise) };
