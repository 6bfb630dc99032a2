import { choice, date, flag, id, instant, longText, object, positiveAmount } from './fields.js';

export const INTERACTION_TYPES = ['call', 'meeting', 'email', 'note'];

export const interactionSchema = object({
  type: choice(INTERACTION_TYPES).required(),
  note: longText().required(),
  at: instant(),
  followUpDate: date(),
  followUpAssigneeId: id(),
  promisedDate: date(),
  promisedAmount: positiveAmount().nullable(),
});

export const followUpSchema = object({ dueDate: date().nonNullable(), assigneeId: id(), done: flag() });
