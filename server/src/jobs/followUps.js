import { sql } from 'kysely';
import { addDays } from '#domain/dates.js';
import { announceFollowUp } from '../controllers/crm/index.js';
import { task } from '../pipeline/declare.js';

// Some time zones are a day ahead of UTC. The task knows the workspace's own date.
const due = (db, now) =>
  db
    .selectFrom('followUps')
    .select(['workspaceId', 'id'])
    .where(sql`not done and not announced`)
    .where('dueDate', '<=', addDays(now.slice(0, 10), 1))
    .execute();

export default { name: 'followUps', schedule: '7 * * * *', due, task: task('followUps', 'crm', announceFollowUp) };
