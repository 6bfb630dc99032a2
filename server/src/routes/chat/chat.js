import { channelSchema, messageSchema } from '#domain/schemas/chat.js';
import { byId, changesTo, id, integer, listOf, object } from '#domain/schemas/fields.js';
import * as chat from '#server/controllers/chat/index.js';
import { staff } from '#server/pipeline/access.js';
import { create, get, patch, post, remove, socketEvent } from '#server/pipeline/declare.js';
import { fields, NOTHING, pageOf } from '#server/pipeline/shapes.js';

const SUMMARY = {
  ...fields('string', 'id name providerId lastText lastAuthorName'),
  memberIds: ['string'],
  ...fields('integer', 'version unread'),
  activeAt: 'instant',
};
const CHANNEL = { ...SUMMARY, members: [fields('string', 'id name')] };

const may = (action) => staff('chat', action);
const inChannel = object({ channelId: id().required() });
// An entry for each message would show everyone who reads the audit log who talks when.
const message = { output: chat.MESSAGE, audit: false };

export default [
  get('/channels', may('view'), chat.listChannels, { input: listOf(), output: pageOf(SUMMARY) }),
  create('/channels', may('create'), chat.createChannel, { input: channelSchema, output: CHANNEL }),
  get('/channels/:id', may('view'), chat.showChannel, { input: byId, output: CHANNEL }),
  patch('/channels/:id', may('edit'), chat.updateChannel, { input: changesTo(channelSchema), output: CHANNEL }),
  remove('/channels/:id', may('delete'), chat.deleteChannel, { input: byId }),
  post('/channels/:id/leave', may('view'), chat.leaveChannel, { input: byId, output: NOTHING }),

  get('/channels/:id/messages', may('view'), chat.listMessages, {
    input: listOf().concat(byId),
    output: pageOf(chat.MESSAGE),
  }),
  create('/channels/:id/messages', may('create'), chat.sendMessage, { ...message, input: byId.concat(messageSchema) }),
  post('/channels/:id/read', may('view'), chat.markRead, {
    input: byId.shape({ seq: integer(0, 2 ** 31 - 1).required() }),
    output: NOTHING,
    audit: false,
    remember: false,
  }),
  get('/unread-messages', may('view'), chat.countUnread, { output: { count: 'integer' } }),

  socketEvent('message.send', may('create'), chat.sendMessage, { ...message, input: inChannel.concat(messageSchema) }),
  socketEvent('typing', may('create'), chat.passOnTyping, { input: inChannel, output: NOTHING, transaction: false }),
];
