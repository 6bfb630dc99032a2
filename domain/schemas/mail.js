import { LIMITS } from '../limits.js';
import { OVERDUE_TONES } from '../reminders.js';
import { EDITABLE_EVENTS } from '../templates.js';
import { amount, choice, email, flag, integer, language, list, object, percent, secret, text } from './fields.js';

export const TEMPLATE_KINDS = ['email', 'notification'];

export const wordingSchema = object({ subject: text().required(), body: text(LIMITS.mailBody).required() });

export const templateSchema = wordingSchema.shape({
  kind: choice(TEMPLATE_KINDS),
  event: choice(EDITABLE_EVENTS).required(),
  language: language().required(),
});

export const recipients = () => list(email().required(), LIMITS.mailRecipients).min(1);

export const documentEmailSchema = object({ to: recipients(), subject: text(), body: text(LIMITS.mailBody) });

export const noteSchema = object({ note: text(LIMITS.mailBody) });

export const stepOptionsSchema = object({
  days: integer(1, LIMITS.reminderDays).required(),
  tone: choice(OVERDUE_TONES),
  feeAmount: amount(),
  feePercent: percent(),
  interestRate: percent(),
});

export const reminderSettingsSchema = object({
  enabled: flag(),
  steps: list(integer(-LIMITS.reminderDays, LIMITS.reminderDays), LIMITS.reminderSteps).min(1),
  remindsOfProposals: flag(),
  stepOptions: list(stepOptionsSchema, LIMITS.reminderSteps),
});

const host = () =>
  text(253)
    .required()
    .matches(/^[a-z\d.-]+$/i, 'hostName');
const port = () => integer(1, 65_535).required();

export const mailboxSchema = object({
  address: email().required(),
  username: text(254),
  password: secret(),
  smtpHost: host(),
  smtpPort: port(),
});

export const readingSchema = object({
  imapHost: host(),
  imapPort: port(),
  password: secret(),
  folder: text(),
  makesInquiries: flag(),
});

export const pushTokenSchema = object({
  token: text()
    .required()
    .matches(/^Expo(nent)?PushToken\[.+\]$/),
});
