import { addDays } from './dates.js';

export const isClosed = ({ lockDate }, date) => Boolean(lockDate) && date <= lockDate;

export const firstOpenDay = (workspace, date) => (isClosed(workspace, date) ? addDays(workspace.lockDate, 1) : date);

// Today stays open, so that whatever is refused can be booked today instead.
export const isClosable = (date, today) => date < today;
