import { sendWebhooks } from '../controllers/webhooks/index.js';

export default { name: 'webhooks', schedule: '*/15 * * * * *', chore: sendWebhooks };
