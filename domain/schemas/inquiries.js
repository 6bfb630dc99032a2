import { LIMITS } from '../limits.js';
import { choice, email, flag, id, longText, object, optionalChoice, text } from './fields.js';

export const INQUIRY_STATUSES = ['new', 'handled'];
export const INQUIRY_OUTCOMES = ['won', 'lost', 'spam'];

// What staff may say about where an inquiry came from. Only the server says "portal" or "form".
export const STAFF_SOURCES = ['phone', 'email', 'referral', 'staff'];
export const INQUIRY_SOURCES = [...STAFF_SOURCES, 'portal', 'form'];

export const inquirySchema = object({
  subject: text().required(),
  body: longText().required(),
  clientId: id(),
  source: choice(STAFF_SOURCES),
  senderName: text(),
  senderCompany: text(),
  senderEmail: email(),
  senderPhone: text(50),
  assigneeId: id(),
});

export const inquiryStateSchema = object({
  status: choice(INQUIRY_STATUSES),
  outcome: optionalChoice(INQUIRY_OUTCOMES),
  lostReason: text(1000),
});

export const portalInquirySchema = inquirySchema.pick(['subject', 'body']);

// An address cut short, such as name@example, would leave no way to answer a stranger.
const replyAddress = () =>
  email()
    .matches(/@[^.]+\./, 'email')
    .required();

export const publicInquirySchema = inquirySchema
  .pick(['subject', 'body', 'senderCompany', 'senderPhone'])
  .shape({ senderName: text().required(), senderEmail: replyAddress() });

export const inquiryReplySchema = object({ body: text(LIMITS.mailBody).required(), isNote: flag() });

export const inquiryFormSchema = object({ enabled: flag(), introduction: text(2000), renewLink: flag() });
