import { isShownToClient, tellPortalUsers } from '#server/controllers/invoicing/index.js';

export default {
  'document.issued': tellPortalUsers,
  'document.standingChanged': (ctx, document) =>
    isShownToClient(document) && ctx.emit([`client:${document.partyId}`], 'changed'),
};
