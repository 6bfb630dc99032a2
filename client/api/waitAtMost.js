// Answers what `work` does, or undefined when the time is up. The work itself goes on.
export const waitAtMost = (milliseconds, work) =>
  Promise.race([work, new Promise((resolve) => setTimeout(resolve, milliseconds))]);
