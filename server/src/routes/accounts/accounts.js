import * as schemas from '#domain/schemas/accounts.js';
import * as accounts from '#server/controllers/accounts/index.js';
import * as settings from '#server/controllers/settings/index.js';
import { anyone, signedIn, signedInOrKey } from '#server/pipeline/access.js';
import { create, get, patch, post, remove } from '#server/pipeline/declare.js';
import { fields, NOTHING } from '#server/pipeline/shapes.js';
import { GUESSES_PER_ADDRESS, RESET_EMAILS, SIGN_UPS, unscoped, withPassword } from './options.js';
import { ME, SESSION } from './shapes.js';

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

  get('/me', signedInOrKey, accounts.showMe, { ...unscoped, output: ME }),
  patch('/me', signedIn, accounts.updateProfile, { ...unscoped, input: schemas.profileSchema, output: ME }),
  post('/me/password', signedIn, accounts.changePassword, {
    ...withPassword,
    input: schemas.changePasswordSchema,
    output: NOTHING,
  }),
  get('/me/deletion', signedIn, settings.previewDeletion, {
    ...unscoped,
    output: { outcome: 'string', workspaces: [fields('string', 'id name outcome')] },
  }),
  remove('/me', signedIn, settings.deleteAccount, { ...withPassword, input: schemas.passwordSchema }),
];
