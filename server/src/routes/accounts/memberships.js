import { leaveSchema } from '#domain/schemas/accounts.js';
import { byId } from '#domain/schemas/fields.js';
import { joinSchema, newWorkspaceSchema } from '#domain/schemas/workspace.js';
import * as accounts from '#server/controllers/accounts/index.js';
import * as settings from '#server/controllers/settings/index.js';
import { signedIn } from '#server/pipeline/access.js';
import { create, get, post } from '#server/pipeline/declare.js';
import { NOTHING, pageOf } from '#server/pipeline/shapes.js';
import { WORKSPACE } from '../workspace/shapes.js';
import { GUESSES_PER_ACCOUNT, unscoped, withPassword } from './options.js';
import { ME, MEMBERSHIP } from './shapes.js';

const moves = { ...unscoped, movesSession: true };
// Each new workspace brings storage and a mail allowance, as a sign-up does.
const FOUNDINGS = { name: 'foundings', points: 20, seconds: 86_400, by: ({ user }) => user.accountId };

export default [
  create('/workspaces', signedIn, accounts.createWorkspace, {
    ...moves,
    limits: [FOUNDINGS],
    input: newWorkspaceSchema,
    output: WORKSPACE,
  }),
  post('/invites/accept', signedIn, accounts.joinWorkspace, {
    ...moves,
    limits: [GUESSES_PER_ACCOUNT],
    input: joinSchema,
    output: ME,
  }),
  get('/me/workspaces', signedIn, accounts.listOwnWorkspaces, { ...unscoped, output: pageOf(MEMBERSHIP) }),
  post('/me/workspace', signedIn, accounts.switchWorkspace, {
    ...moves,
    audit: false,
    remember: false,
    input: byId,
    output: ME,
  }),
  post('/me/leave', signedIn, settings.leaveWorkspace, { ...withPassword, input: leaveSchema, output: NOTHING }),
];
