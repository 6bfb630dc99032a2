export { forgetAccountMail, forgetMentionsOf } from './forget.js';
export { notify } from './notify.js';
export { repointMessages } from './repoint.js';
export { demandMailServer, distinctAddresses, sendMail } from './sendMail.js';
export { compose } from './templates/wording.js';

export { countUnread, listNotifications, markAllRead, markRead, registerPushToken, removePushToken } from './inbox.js';
export { mailsAbout, presentMail, retryMail } from './outbox/deliveries.js';
export { drainOutbox } from './outbox/drain.js';
export { createTemplate, listTemplates, resetTemplate, showTemplate, updateTemplate } from './templates/templates.js';
export { dropUnsent } from './queue/enqueue.js';
export { resumeOutbox } from './queue/allowance.js';
