import { LIMITS } from '../limits.js';
import { date, list, object, positiveAmount } from './fields.js';

const instalment = object({ dueDate: date().required(), amount: positiveAmount().required() });

export const instalmentsSchema = object({ instalments: list(instalment, LIMITS.instalments).required() });
