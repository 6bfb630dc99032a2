import { isShownToClient, tellPortalUsers } from '#server/controllers/invoicing/index.js';

const refreshPortal = (ctx, document) =>
  isShownToClient(document) && ctx.emit([`client:${document.partyId}`], 'changed');

export default {
  'document.issued': tellPortalUsers,
  'document.standingChanged': refreshPortal,
  'document.dueDateChanged': refreshPortal,
};
