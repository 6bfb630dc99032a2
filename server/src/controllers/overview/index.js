export { showClientCard } from './card.js';
export { makeProposalFromInquiry } from './inquiryToProposal.js';
export { search, SEARCH_GROUPS } from './search.js';
export { showTimeline } from './timeline.js';
export { TIMELINE_GROUPS } from './timelineSources.js';
