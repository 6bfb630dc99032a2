import { LIMITS } from '../limits.js';
import { isSignature, SIGNATURE } from '../signature.js';
import { flag, id, integer, list, object, percent, positiveAmount, rule, text } from './fields.js';

const stroke = list(integer(0, SIGNATURE.width), 2 * SIGNATURE.points);
const signature = rule(list(stroke, SIGNATURE.strokes), 'invalid', isSignature);

// `lineIds` are the optional lines that are wanted, and a line of the package that is. Left out, the ticks stay as they were sent.
export const acceptanceSchema = object({
  name: text(),
  lineIds: list(id().required(), LIMITS.documentLines),
  signature,
});

// Staff may keep the confirmation from going out.
export const recordedAcceptanceSchema = acceptanceSchema.shape({ emailClient: flag() });

export const declineSchema = object({ name: text(), reason: text(1000) });

// One of the two. An amount includes tax.
export const depositSchema = object({ percent: percent().moreThan(0), amount: positiveAmount() });

export const savedProposalSchema = object({ name: text().required(), documentId: id().required() });
