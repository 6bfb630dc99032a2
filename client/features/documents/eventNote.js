// A moved due date is stored as two ISO dates, so that each reader gets them in their own format.
export const eventNoteOf = (kind, note, date) =>
  kind === 'dueDateChanged' ? note.replace(/\d{4}-\d\d-\d\d/g, (day) => date(day)) : note;
