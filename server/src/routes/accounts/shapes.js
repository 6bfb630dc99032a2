import { fields } from '#server/pipeline/shapes.js';
import { ROLE, USER, WORKSPACE } from '../workspace/shapes.js';

export const MEMBERSHIP = fields('string', 'id name kind roleName');
export const ME = {
  ...USER,
  workspace: WORKSPACE,
  role: ROLE,
  workspaces: [MEMBERSHIP],
  needsTwoStep: 'boolean',
  removedFrom: 'string',
  mailAvailable: 'boolean',
  hasPublicUrl: 'boolean',
};
export const SESSION = { accessToken: 'string', refreshToken: 'string', user: ME };
