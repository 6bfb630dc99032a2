export {
  countUnread,
  createChannel,
  deleteChannel,
  leaveChannel,
  listChannels,
  showChannel,
  updateChannel,
} from './channels.js';
export { dropFromChannels } from './members.js';
export { listMessages, markRead, MESSAGE, passOnTyping, sendMessage } from './messages.js';
