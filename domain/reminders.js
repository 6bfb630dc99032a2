import Big from 'big.js';
import { addDays } from './dates.js';
import { roundToMinor } from './money.js';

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

// The template of each wording. A step up to the due date is always `upcoming`.
export const TONE_EVENTS = {
  upcoming: 'reminderUpcoming',
  friendly: 'reminderOverdue',
  firm: 'reminderFirm',
  final: 'reminderFinal',
};
export const OVERDUE_TONES = ['friendly', 'firm', 'final'];

// A step with its options. Unless one is chosen, the first overdue step is friendly, and the last of three or more final.
export function stepOf({ steps, stepOptions }, days) {
  if (days <= 0) return { days, tone: 'upcoming' };
  const overdue = steps.filter((step) => step > 0);
  const isFinal = overdue.length > 2 && days === overdue.at(-1);
  const tone = days === overdue[0] ? 'friendly' : isFinal ? 'final' : 'firm';
  return { days, tone, ...stepOptions.find((options) => options.days === days) };
}

// The step of a reminder that goes today. Of several that were missed it is the latest, but a client who has not heard
// that the invoice is late starts with the first.
export function stepReached({ dueDate, remindedOn }, steps, today) {
  const reached = steps.filter((step) => addDays(dueDate, step) <= today);
  return (remindedOn > dueDate ? undefined : reached.find((step) => step > 0)) ?? reached.at(-1);
}

export const interestOn = (amount, yearlyPercent, days) =>
  roundToMinor(Big(amount).times(yearlyPercent).times(days).div(36_500));
