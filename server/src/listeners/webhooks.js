import { queueEvent } from '../controllers/webhooks/index.js';

export default { '*': queueEvent };
