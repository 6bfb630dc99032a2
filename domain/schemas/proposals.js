import { LIMITS } from '../limits.js';
import { id, list, object, percent, positiveAmount, text } from './fields.js';

// `lineIds` are the optional lines that are wanted. Left out, the ticks stay as they were sent.
export const acceptanceSchema = object({ name: text(), lineIds: list(id().required(), LIMITS.documentLines) });

export const declineSchema = object({ name: text(), reason: text(1000) });

// One of the two. An amount includes tax.
export const depositSchema = object({ percent: percent().moreThan(0), amount: positiveAmount() });

export const savedProposalSchema = object({ name: text().required(), documentId: id().required() });
