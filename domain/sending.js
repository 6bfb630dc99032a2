import { startOfMonth } from './dates.js';

// What sending can stop to ask, in the order of asking.
export const SEND_QUESTIONS = ['warehouse', 'details', 'earlierMonth', 'warnings'];

// Whether issuing or voiding this document changes the figures of a month that is over.
export const changesEarlierMonth = ({ type, issueDate, imported }, today) =>
  type !== 'proposal' && !imported && issueDate < startOfMonth(today);
