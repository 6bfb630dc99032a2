export { forgetAccountMail, forgetMentionsOf } from './forget.js';
export { notify } from './notify.js';
export { repointMessages } from './repoint.js';
export { canSendMail, demandMailServer, mailboxOf } from './mailbox/sender.js';
export { distinctAddresses, sendMail } from './sendMail.js';
export { compose } from './templates/wording.js';

export { countUnread, listNotifications, markAllRead, markRead, registerPushToken, removePushToken } from './inbox.js';
export { connectMailbox, demandMailboxOwner, disconnectMailbox, NOT_READ, showMailbox } from './mailbox/manage.js';
export { markBounced } from './outbox/bounced.js';
export { mailsAbout, presentMail, retryMail } from './outbox/deliveries.js';
export { drainByRecord, drainOutbox } from './outbox/drain.js';
export { createTemplate, listTemplates, resetTemplate, showTemplate, updateTemplate } from './templates/templates.js';
export { dropUnsent, enqueue } from './queue/enqueue.js';
export { resumeOutbox } from './queue/allowance.js';
