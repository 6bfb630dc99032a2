// What the owner's export leaves out. The rules go by a table's columns where they can, so they cover new tables too.
const SECRET_OR_INTERNAL =
  /secret|password|digest|token|sealed|^(requestKey|accountId|workspaceId|searchText|ownWords|sortName|skuKey)$/i;
const TABLES_LEFT_OUT = ['pushTokens'];

// The text of a message can hold an invite code or a link that signs its reader in.
const COLUMNS_LEFT_OUT = { outbox: ['body', 'details'] };

export const isExported = ({ name }) => !TABLES_LEFT_OUT.includes(name);

export const exportedColumns = ({ name, columns }) =>
  columns.map((it) => it.name).filter((it) => !SECRET_OR_INTERNAL.test(it) && !COLUMNS_LEFT_OUT[name]?.includes(it));

export function withoutOthersPrivateRows(query, { name, columns }, userId) {
  const column = (wanted) => columns.find((it) => it.name === wanted);
  const ownChannels = (eb) => eb.selectFrom('channelMembers').select('channelId').where('userId', '=', userId);
  if (name === 'channels') return query.where('id', 'in', ownChannels);
  if (column('channelId')) return query.where('channelId', 'in', ownChannels);
  if (name === 'outbox') return query.where('channel', '<>', 'push');
  // A file that no record has taken is still its uploader's own.
  if (name === 'uploads') return query.where((eb) => eb.or([eb('area', 'is not', null), eb('userId', '=', userId)]));
  // Shared records outlive their user. A row that cannot, such as a question to the assistant, is personal.
  return column('userId')?.isNullable === false ? query.where('userId', '=', userId) : query;
}
