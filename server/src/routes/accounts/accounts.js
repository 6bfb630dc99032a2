import * as schemas from '#domain/schemas/accounts.js';
import { joinSchema, newWorkspaceSchema } from '#domain/schemas/workspace.js';
import * as accounts from '#server/controllers/accounts/index.js';
import * as settings from '#server/controllers/settings/index.js';
import { anyone, signedIn, signedInOrKey } from '#server/pipeline/access.js';
import { create, get, patch, post, remove } from '#server/pipeline/declare.js';
import { NOTHING } from '#server/pipeline/shapes.js';
import { ROLE, USER, WORKSPACE } from '../workspace/shapes.js';

const ME = {
  ...USER,
  workspace: WORKSPACE,
  role: ROLE,
  removedFrom: 'string',
  mailAvailable: 'boolean',
  hasPublicUrl: 'boolean',
};
const SESSION = { accessToken: 'string', refreshToken: 'string', user: ME };

const SIGN_UPS = { name: 'signUps', points: 30, seconds: 3600, by: ({ ip }) => ip };
const GUESSES_PER_ADDRESS = { name: 'guesses', points: 200, seconds: 900, by: ({ ip }) => ip };
// Keyed by address too, so that a stranger cannot lock the owner out.
const GUESSES_PER_ACCOUNT = {
  name: 'accountGuesses',
  points: 20,
  seconds: 900,
  by: ({ ip, input, user }) => `${ip} ${user?.id ?? input.email}`,
};
const RESET_EMAILS = { name: 'resetEmails', points: 5, seconds: 3600, by: ({ input }) => input.email };

const unscoped = { unscoped: true };
// Hashing is slow, so these open their transaction afterwards. Nothing derived from a password is remembered.
const withPassword = {
  ...unscoped,
  transaction: false,
  remember: false,
  limits: [GUESSES_PER_ADDRESS, GUESSES_PER_ACCOUNT],
};

export default [
  create('/auth/signup', anyone, accounts.signUp, {
    ...withPassword,
    limits: [SIGN_UPS],
    input: schemas.signUpSchema,
    output: SESSION,
  }),
  post('/auth/login', anyone, accounts.signIn, { ...withPassword, input: schemas.signInSchema, output: SESSION }),
  post('/auth/refresh', anyone, accounts.refreshSession, {
    ...unscoped,
    transaction: false,
    input: schemas.refreshSchema,
    output: SESSION,
  }),
  post('/auth/logout', anyone, accounts.signOut, { ...unscoped, input: schemas.refreshSchema, output: NOTHING }),
  post('/auth/forgot-password', anyone, accounts.requestPasswordReset, {
    ...unscoped,
    limits: [GUESSES_PER_ADDRESS, RESET_EMAILS],
    input: schemas.forgotPasswordSchema,
    output: { mailAvailable: 'boolean' },
  }),
  post('/auth/reset-password', anyone, accounts.resetPassword, {
    ...withPassword,
    input: schemas.resetPasswordSchema,
    output: NOTHING,
  }),
  post('/auth/delete-account', anyone, settings.deleteDisabledAccount, {
    ...withPassword,
    input: schemas.signInSchema,
    output: NOTHING,
  }),

  get('/me', signedInOrKey, accounts.showMe, { output: ME }),
  patch('/me', signedIn, accounts.updateProfile, { ...unscoped, input: schemas.profileSchema, output: ME }),
  post('/me/password', signedIn, accounts.changePassword, {
    ...withPassword,
    input: schemas.changePasswordSchema,
    output: NOTHING,
  }),
  get('/me/deletion', signedIn, settings.previewDeletion, { output: { outcome: 'string' } }),
  remove('/me', signedIn, settings.deleteAccount, { ...withPassword, input: schemas.deleteAccountSchema }),

  create('/workspaces', signedIn, accounts.createWorkspace, {
    ...unscoped,
    input: newWorkspaceSchema,
    output: WORKSPACE,
  }),
  post('/invites/accept', signedIn, accounts.joinWorkspace, {
    ...unscoped,
    limits: [GUESSES_PER_ACCOUNT],
    input: joinSchema,
    output: ME,
  }),
];
