export { changePassword, showMe, updateProfile } from './me.js';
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
export { refreshSession, signOut } from './sessions.js';
export { signIn, userByCredentials, userByEmail } from './signIn.js';
export { signUp } from './signUp.js';
export { hasColleagues, isLastOwner, listUsers, showUser, updateUser } from './people.js';
