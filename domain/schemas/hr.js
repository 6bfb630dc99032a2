import { LIMITS } from '../limits.js';
import { date, id, instant, object, text } from './fields.js';

export const employeeSchema = object({
  name: text().required(),
  jobTitle: text(),
  managerId: id(),
  userId: id(),
  // Gives the linked account this role, in the same save.
  newRoleId: id(),
  hireDate: date(),
  phone: text(50),
});

export const shiftSchema = object({
  employeeId: id().required(),
  start: instant().required(),
  end: instant().required(),
  note: text(LIMITS.description),
});

export const minutesOf = ({ start, end }) => (Date.parse(end) - Date.parse(start)) / 60_000;

// What is wrong with a shift's end, if anything. Apart from the schema, because a PATCH may bring only one of the two.
export function problemWithEnd(shift) {
  if (minutesOf(shift) <= 0) return { key: 'endBeforeStart' };
  if (minutesOf(shift) > LIMITS.shiftDays * 24 * 60) return { key: 'shiftTooLong', params: { max: LIMITS.shiftDays } };
  return null;
}
