import { CUSTOM_KEYS } from '#domain/customFields.js';
import { fold, searchTextOf } from '#domain/text.js';

const PHONE_KEY_DIGITS = 8;
const PHONE_NUMBER = /^[+(\s]*(\d[\s()./-]*){7,}$/;

const digitsOf = (phone) => phone?.replace(/\D/g, '');

// The end of a number, so that one written with its country code meets one written without.
export const phoneKeyOf = (phone) =>
  digitsOf(phone).length >= PHONE_KEY_DIGITS ? digitsOf(phone).slice(-PHONE_KEY_DIGITS) : '';

// A number pasted from a call log is seldom written as it was on the client.
export const clientSearchOf = (q) => (q && PHONE_NUMBER.test(q) ? phoneKeyOf(q) || digitsOf(q) : q);

// The digits alone too, so that a number is found however it was spaced.
const reachableBy = ({ name, email, phone }) => [name, email, phone, digitsOf(phone)];

export const tagKeysOf = (tags = []) => (tags.length ? `\n${tags.map(fold).sort().join('\n')}\n` : '');

export const searchColumnsOf = (client) => ({
  sortName: fold(client.name),
  tagKeys: tagKeysOf(client.tags),
  searchText: searchTextOf(
    client.company,
    ...[client, ...(client.contacts ?? [])].flatMap(reachableBy),
    ...CUSTOM_KEYS.map((key) => client[key]),
  ),
});
