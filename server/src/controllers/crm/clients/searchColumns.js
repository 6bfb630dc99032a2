import { fold, searchTextOf } from '#domain/text.js';

export const digitsOf = (phone) => phone?.replace(/\D/g, '');

// The digits alone too, so that a number is found however it was spaced.
const reachableBy = ({ name, email, phone }) => [name, email, phone, digitsOf(phone)];

export const tagKeysOf = (tags = []) => (tags.length ? `\n${tags.map(fold).sort().join('\n')}\n` : '');

export const searchColumnsOf = (client) => ({
  sortName: fold(client.name),
  tagKeys: tagKeysOf(client.tags),
  searchText: searchTextOf(client.company, ...[client, ...(client.contacts ?? [])].flatMap(reachableBy)),
});
