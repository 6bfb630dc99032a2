import { LIMITS } from '../limits.js';
import { id, list, object, text } from './fields.js';

export const channelSchema = object({
  name: text(80).required(),
  memberIds: list(id().required(), LIMITS.channelMembers),
});

export const messageSchema = object({ text: text(LIMITS.chatMessage).required(), sendId: id() });
