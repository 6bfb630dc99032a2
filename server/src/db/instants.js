import { TZDate } from '@date-fns/tz';

// The instant at which a calendar date begins in a time zone, spelled as instants are stored.
export function startOfDay(date, timeZone) {
  const [year, month, day] = date.split('-').map(Number);
  return new Date(new TZDate(year, month - 1, day, timeZone)).toISOString();
}
