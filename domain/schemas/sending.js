import { SEND_QUESTIONS } from '../sending.js';
import { clientSchema } from './clients.js';
import { documentSchema } from './documents.js';
import { choice, flag, id, list, object } from './fields.js';
import { documentEmailSchema, noteSchema } from './mail.js';
import { workspaceSchema } from './workspace.js';

export const sendingSchema = object({
  warehouseId: id(),
  email: documentEmailSchema.concat(noteSchema).default(undefined),
  applyCredit: flag(),
  askAbout: list(choice(SEND_QUESTIONS).required(), SEND_QUESTIONS.length),
});

const someOf = (schema, names) => schema.pick(names.split(' ')).partial().default(undefined);
const OF_BOTH = 'address postcode city region country vatId taxNumber registerNumber electronicAddress email phone';

// What a need can ask for, to be filled in while sending.
export const missingDetailsSchema = object({
  firm: someOf(workspaceSchema, `${OF_BOTH} iban bic invoiceWording`),
  party: someOf(clientSchema, `${OF_BOTH} buyerReference`),
  document: someOf(documentSchema, 'serviceFrom deliveryAddress orderReference'),
});
