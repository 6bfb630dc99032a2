import { withInstallation } from '../installation/open.js';
import { randomToken } from '../config/secret.js';
import { accountBy, clearTwoStep, endSessionsOf, hashPassword, storePassword } from '../controllers/accounts/index.js';

// Makes the change, and signs the account out everywhere.
async function changeAccount({ database }, email, change) {
  const account = await accountBy(database.reader, 'email', email.trim().toLowerCase());
  if (!account) throw new Error(`No account has the email ${email}.`);
  await database.transaction('accounts', async (db) => {
    await change(db, account.id);
    await endSessionsOf(db, account.id);
  });
  return account;
}

// The password is made here, so that none is left in the shell's history.
async function resetPassword(installation, email) {
  const password = randomToken(12);
  const passwordHash = await hashPassword(installation, password);
  const account = await changeAccount(installation, email, (db, id) => storePassword(db, id, passwordHash));
  console.log(`New password for ${account.email}: ${password}`);
}

async function resetTwoStep(installation, email) {
  const account = await changeAccount(installation, email, clearTwoStep);
  console.log(`${account.email} now signs in with the password alone, and can set up two-step sign-in again.`);
}

export default function addCommands(program) {
  program
    .command('reset-password <email>')
    .description('give an account a new password, print it, and sign the account out everywhere')
    .action((email) => withInstallation((installation) => resetPassword(installation, email)));
  program
    .command('reset-two-step <email>')
    .description('turn off two-step sign-in after a lost device, and sign the account out everywhere')
    .action((email) => withInstallation((installation) => resetTwoStep(installation, email)));
}
