import { can } from '#domain/permissions.js';

// Who a call acts as. Every actor says three things, and the pipeline asks nothing else about who is calling:
//   may(area, action, workspace)  its permissions
//   auditedAs, userId             its name in the audit log
//   keyOwnerId                    whose idempotency keys it uses, or null where it cannot be told from the next caller
// An API key adds `apiKey`, as { id, name }.

const nothing = () => false;
const outsider = (kind, auditedAs, may = nothing) => ({ kind, auditedAs, userId: null, keyOwnerId: null, may });
const person = (kind, { id }, may = nothing) => ({ kind, auditedAs: 'user', userId: id, keyOwnerId: id, may });

// Not signed in.
export const NOBODY = outsider('nobody', 'system');

// Visitors and portal users hold no area. They reach only the records that their own controllers look up for them.
export const VISITOR = outsider('visitor', 'visitor');

// A job holds the one area that its task names, even while the module is off: money under way must still be booked.
export const jobIn = (ownArea) => outsider('job', 'system', (area) => area === ownArea);

const withRole = (role) => (area, action, workspace) => can({ workspace, role }, area, action);

export const keyActor = ({ apiKey, user, role }) => ({
  ...person('apiKey', user, withRole(role)),
  auditedAs: 'apiKey',
  apiKey,
});

export function actorOf({ user, role }) {
  if (user.kind === 'client') return person('portalUser', user);
  if (!role) return person('account', user);
  return person('member', user, withRole(role));
}
