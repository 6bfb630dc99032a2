export { dueMailboxes, readMailbox } from './readMailbox.js';
export { deleteMail, listMails, showMail } from './records.js';
export { startReading, stopReading } from './settings.js';
