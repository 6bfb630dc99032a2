import { flag, integer, optionalText, ownedBy, requiredText, text } from '../tables.js';

export async function up({ globalTable, addColumn }) {
  // The secret is stored at set-up, and counts from `twoStepSince`, when its first code was entered.
  await addColumn('accounts', 'sealedCodeSecret', optionalText());
  await addColumn('accounts', 'twoStepSince', optionalText());
  await addColumn('accounts', 'lastCodeStep', integer());
  await globalTable(
    'recoveryCodes',
    { accountId: ownedBy('accounts'), codeDigest: requiredText() },
    { key: ['accountId', 'codeDigest'] },
  );
  await addColumn('workspaces', 'requiresTwoStep', flag());
  await addColumn('sessions', 'device', text());
}
