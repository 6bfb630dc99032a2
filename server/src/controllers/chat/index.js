export {
  countUnread,
  createChannel,
  deleteChannel,
  leaveChannel,
  listChannels,
  showChannel,
  updateChannel,
} from './channels.js';
export { deleteLoneChannels } from './members.js';
export { listMessages, markRead, MESSAGE, passOnTyping, sendMessage } from './messages.js';
