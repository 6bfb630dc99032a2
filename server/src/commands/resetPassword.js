import { withInstallation } from '../installation/open.js';
import { randomToken } from '../config/secret.js';
import { hashPassword, storePassword, userByEmail } from '../controllers/accounts/index.js';

// The password is made here, so that none is left in the shell's history.
async function resetPassword({ database, providers }, email) {
  const user = await userByEmail(database.reader, email.trim().toLowerCase());
  if (!user) throw new Error(`No account has the email ${email}.`);
  const password = randomToken(12);
  const passwordHash = await hashPassword({ providers }, password);
  await database.transaction('accounts', (db) => storePassword(db, user.id, passwordHash));
  console.log(`New password for ${user.email}: ${password}`);
}

export default (program) =>
  program
    .command('reset-password <email>')
    .description('give an account a new password, print it, and sign the account out everywhere')
    .action((email) => withInstallation((installation) => resetPassword(installation, email)));
