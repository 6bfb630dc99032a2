import { sweepUpload, unusedUploads } from '../controllers/workspace/index.js';
import { task } from '../pipeline/declare.js';

export default {
  name: 'sweepUploads',
  schedule: '37 * * * *',
  due: (db, now) => unusedUploads(db, now).execute(),
  task: task('sweepUploads', 'settings', sweepUpload),
};
