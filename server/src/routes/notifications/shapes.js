import { fields } from '#server/pipeline/shapes.js';

export const EMAIL = {
  ...fields('string', 'id event subject status problem problemDetail'),
  ...fields('instant', 'createdAt sentAt nextAttemptAt'),
  to: ['string'],
  attempts: 'integer',
  canRetry: 'boolean',
};

export const EMAIL_DRAFT = { ...fields('string', 'subject body language'), to: ['string'] };
