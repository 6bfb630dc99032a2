export const SIGN_UPS = { name: 'signUps', points: 30, seconds: 3600, by: ({ ip }) => ip };
export const GUESSES_PER_ADDRESS = { name: 'guesses', points: 200, seconds: 900, by: ({ ip }) => ip };
// Keyed by address too, so that a stranger cannot lock the owner out.
export const GUESSES_PER_ACCOUNT = {
  name: 'accountGuesses',
  points: 20,
  seconds: 900,
  by: ({ ip, input, user }) => `${ip} ${user?.accountId ?? input.email}`,
};
export const RESET_EMAILS = { name: 'resetEmails', points: 5, seconds: 3600, by: ({ input }) => input.email };

export const unscoped = { unscoped: true };
// Hashing is slow, so these open their transaction afterwards. Nothing derived from a password is remembered.
export const withPassword = {
  ...unscoped,
  transaction: false,
  remember: false,
  limits: [GUESSES_PER_ADDRESS, GUESSES_PER_ACCOUNT],
};
