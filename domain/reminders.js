import { addDays } from './dates.js';

// Days from the due date.
export const DEFAULT_REMINDER_STEPS = [-3, 3, 14, 30];

// The date of an invoice's next reminder: today if one is owed, or null if none is left.
// Steps that were missed become one reminder, never on the day of issue, and "due soon" is never said late.
export function nextReminderOn({ dueDate, issuedOn, remindedOn }, steps, today) {
  const isAhead = (step) => {
    const date = addDays(dueDate, step);
    return date > (remindedOn ?? '') && (step > 0 || (date > issuedOn && today <= dueDate));
  };
  const step = steps.find(isAhead);
  return step === undefined ? null : [addDays(dueDate, step), addDays(issuedOn, 1), today].sort().at(-1);
}
