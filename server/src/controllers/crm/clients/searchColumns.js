import { fold, searchTextOf } from '#domain/text.js';

// The digits alone too, so that a number is found however it was spaced.
const reachableBy = ({ name, email, phone }) => [name, email, phone, phone?.replace(/\D/g, '')];

export const searchColumnsOf = (client) => ({
  sortName: fold(client.name),
  searchText: searchTextOf(client.company, ...[client, ...(client.contacts ?? [])].flatMap(reachableBy)),
});
