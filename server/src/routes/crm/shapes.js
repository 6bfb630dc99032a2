import { forEachCustomKey } from '#domain/customFields.js';
import { fields, pick } from '#server/pipeline/shapes.js';
import { EMAIL } from '../notifications/shapes.js';

const CONTACT = { ...fields('string', 'name jobTitle email phone'), getsInvoices: 'boolean' };

export const CLIENT = {
  ...fields('string', 'id workspaceId name kind company email phone address postcode city region country'),
  ...fields(
    'string',
    'vatId taxNumber registerNumber buyerReference electronicAddress eInvoiceFormat language currency notes ownerId',
  ),
  ...fields('integer', 'version paymentTerms revenue balance credit payable supplierCredit'),
  ...forEachCustomKey('string'),
  tags: ['string'],
  taxIds: ['string'],
  contacts: [CONTACT],
  archived: 'boolean',
  ...fields('instant', 'createdAt lastContactAt'),
};

// What is open with a party in one currency.
export const OWED = { currency: 'string', ...fields('integer', 'balance credit') };

export const LOOKALIKE = { ...pick(CLIENT, 'id name company email phone archived'), sharedField: 'string' };

export const INTERACTION = {
  ...fields('string', 'id clientId type note byUserId userName followUpAssigneeId followUpAssigneeName promiseStatus'),
  ...fields('date', 'followUpDate promisedDate'),
  ...fields('integer', 'version promisedAmount'),
  followUpDone: 'boolean',
  at: 'instant',
};

export const INQUIRY_SUMMARY = {
  ...fields('string', 'id clientId clientName subject body status outcome lostReason source assigneeId'),
  ...fields('string', 'senderName senderCompany senderEmail senderPhone'),
  ...fields('instant', 'createdAt firstReplyAt'),
  ...fields('integer', 'version secondsToFirstReply'),
};

export const REPLY = { ...fields('string', 'id body sentTo userName'), isNote: 'boolean', createdAt: 'instant' };

export const INQUIRY = {
  ...INQUIRY_SUMMARY,
  ...fields('string', 'assigneeName replyTo'),
  proposal: { ...fields('string', 'id number status'), expired: 'boolean' },
  replies: [REPLY],
  troubledEmails: [EMAIL],
  matches: [LOOKALIKE],
};
