import { undoDelivery } from '../controllers/invoicing/index.js';

export default { 'mail.bounced': undoDelivery };
