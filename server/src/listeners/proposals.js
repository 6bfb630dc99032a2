import { supersedeEarlier } from '#server/controllers/proposals/index.js';

export default {
  'document.issued': (ctx, document) => document.revision > 1 && supersedeEarlier(ctx, document),
};
