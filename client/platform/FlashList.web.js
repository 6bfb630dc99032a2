import { fromRest } from './rest';

// The kit is in the first download, and no screen there has a long list.
export const FlashList = fromRest('FlashList');
