import { testUntestedKeys, untestedConnections } from '../controllers/payments/index.js';
import { task } from '../pipeline/declare.js';

export default {
  name: 'testPaymentKeys',
  schedule: '*/5 * * * *',
  due: untestedConnections,
  concurrency: 8,
  task: task('testPaymentKeys', 'invoices', testUntestedKeys, { transaction: false }),
};
