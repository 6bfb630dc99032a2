export { accountBy, endSessionsOf, usersOf } from './account.js';
export { changePassword, listOwnWorkspaces, showMe, updateProfile } from './me.js';
export {
  createWorkspace,
  joinWorkspace,
  blankUser,
  releaseEveryone,
  releaseUser,
  removeUser,
  settlePortalOf,
} from './membership.js';
export { confirmPassword, hashPassword, storePassword } from './passwords.js';
export { requestPasswordReset, resetPassword } from './resetPassword.js';
export { listDevices, refreshSession, signOut, signOutDevice } from './sessions.js';
export { accountByCredentials, signIn } from './signIn.js';
export { signUp } from './signUp.js';
export { PEOPLE_TABLE, hasColleagues, isLastOwner, listUsers, showUser, updateUser } from './people.js';
export { switchWorkspace } from './switching.js';
export {
  clearTwoStep,
  renewRecoveryCodes,
  requireTwoStep,
  setUpTwoStep,
  showTwoStep,
  turnOffTwoStep,
  turnOnTwoStep,
} from './twoStep.js';
