export {
  CATEGORY_TABLE,
  createCategory,
  deleteCategory,
  listCategories,
  showCategory,
  updateCategory,
} from './categories.js';
export { reindexTicketsOf } from './change.js';
export {
  OWN_TICKET_TABLE,
  TICKET_TABLE,
  countOpenTickets,
  listOwnTickets,
  listTickets,
  searchTickets,
  showTicket,
} from './read.js';
export { listReplies, replyToTicket } from './replies.js';
export { createTicket, deleteTicket, openOwnTicket, updateTicket } from './save.js';
export { attachFile } from './tellClient.js';
