import bcrypt from 'bcryptjs';

// bcrypt at its lowest cost, which needs no thread. Servers that start as an operator starts them use the real one.
export const quickPasswords = {
  bcrypt: ({ text, hash }) => (hash ? bcrypt.compareSync(text, hash) : bcrypt.hashSync(text, 4)),
};
