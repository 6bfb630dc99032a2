import { isCalendarDate } from '#domain/dates.js';

// A link to a form for money may bring its `amount`, in minor units, and its `date`.
export const linkedMoney = ({ amount, date }, field) => ({
  ...(/^\d{1,13}$/.test(amount) && { [field]: Number(amount) }),
  ...(isCalendarDate(date) && { date }),
});
