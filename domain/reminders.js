import { addDays } from './dates.js';

// Days from the due date.
export const DEFAULT_REMINDER_STEPS = [-3, 3, 14, 30];

// The date of an invoice's next reminder: today if one is owed, or null if none is left.
// `lastToldOn` is when the client last heard of it, by the invoice itself or by a reminder.
// Steps that were missed become one reminder, and "due soon" is never said late.
export function nextReminderOn({ dueDate, lastToldOn }, steps, today) {
  const [next] = steps
    .filter((step) => step > 0 || today <= dueDate)
    .map((step) => addDays(dueDate, step))
    .filter((date) => date > lastToldOn)
    .sort();
  return next && next < today ? today : (next ?? null);
}
