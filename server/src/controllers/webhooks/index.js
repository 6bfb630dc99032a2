export { forgetOldDeliveries, listDeliveries, queueEvent, resendDelivery, sendTest } from './deliveries.js';
export { WEBHOOK_TABLE, createWebhook, deleteWebhook, listWebhooks, showWebhook, updateWebhook } from './endpoints.js';
export { sendWebhooks } from './send.js';
