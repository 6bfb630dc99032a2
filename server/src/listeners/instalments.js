import { followInstalments } from '../controllers/invoicing/index.js';

export default {
  'document.standingChanged': (ctx, document) => document.hasInstalments && followInstalments(ctx, document),
};
