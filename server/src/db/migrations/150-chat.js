import { integer, ownedBy, parent, requiredText, user } from '../tables.js';

export async function up({ table, index }) {
  await table('channels', { version: integer(1), name: requiredText(), sortName: requiredText(), lastSeq: integer() });

  // `activeAt` is the channel's, repeated here so that one index lists a member's channels in order.
  await table(
    'channelMembers',
    { channelId: parent('channels'), userId: ownedBy('users'), unread: integer(), activeAt: requiredText() },
    { key: ['channelId', 'workspaceId', 'userId'] },
  );
  await index('channelMembers', ['userId', 'workspaceId', 'activeAt', 'channelId']);
  await index('channelMembers', ['userId', 'workspaceId', 'unread'], { where: 'unread > 0' });

  // `seq` numbers a channel's messages from 1. `sendId` comes from the sender, so that a repeat is stored once.
  await table('messages', {
    channelId: parent('channels'),
    seq: integer(),
    authorId: user(),
    sendId: requiredText(),
    text: requiredText(),
  });
  await index('messages', ['channelId', 'workspaceId', 'seq'], { unique: true });
  await index('messages', ['authorId', 'sendId'], { unique: true });
}
