import { byId, flag, listOf } from '#domain/schemas/fields.js';
import { pushTokenSchema } from '#domain/schemas/mail.js';
import * as notifications from '#server/controllers/notifications/index.js';
import { anyStaff, inPerson, member } from '#server/pipeline/access.js';
import { get, post, put, remove } from '#server/pipeline/declare.js';
import { fields, NOTHING, pageOf } from '#server/pipeline/shapes.js';
import { EMAIL } from './shapes.js';

const NOTIFICATION = { ...fields('string', 'id event title body link'), ...fields('instant', 'createdAt readAt') };

const own = inPerson(member);
const personal = { audit: false, output: NOTHING };

export default [
  get('/notifications', own, notifications.listNotifications, {
    input: listOf({ unread: flag() }),
    output: pageOf(NOTIFICATION),
  }),
  get('/notifications/unread', own, notifications.countUnread, { output: { count: 'integer' } }),
  post('/notifications/read', own, notifications.markAllRead, personal),
  post('/notifications/:id/read', own, notifications.markRead, { ...personal, input: byId, output: NOTIFICATION }),

  put('/push-token', own, notifications.registerPushToken, { ...personal, unscoped: true, input: pushTokenSchema }),
  remove('/push-token', own, notifications.removePushToken, { ...personal, unscoped: true }),

  // Needs `edit` in the area that the mail is about.
  post('/emails/:id/retry', anyStaff, notifications.retryMail, { input: byId, output: EMAIL }),
];
