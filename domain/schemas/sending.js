import { SEND_QUESTIONS } from '../sending.js';
import { choice, id, list, object } from './fields.js';

export const sendingSchema = object({
  warehouseId: id(),
  askAbout: list(choice(SEND_QUESTIONS).required(), SEND_QUESTIONS.length),
});
