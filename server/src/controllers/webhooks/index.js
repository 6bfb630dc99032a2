export { forgetOldDeliveries, listDeliveries, queueEvent, resendDelivery, sendTest } from './deliveries.js';
export { createWebhook, deleteWebhook, listWebhooks, showWebhook, updateWebhook } from './endpoints.js';
export { sendWebhooks } from './send.js';
