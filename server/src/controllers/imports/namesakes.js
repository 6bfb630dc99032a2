import { fold } from '#domain/text.js';

const MOST_COMPARED = 20;

const plain = (text = '') => fold(text).replace(/[^\p{L}\p{N}]/gu, '');
// An address that is stored as one text goes on with its town.
const firstLineOf = (address) => address?.split('\n')[0];
const differ = (a, b) => Boolean(a && b) && plain(a) !== plain(b);

const detailsOf = ({ vatId, taxNumber, phone, company, address, postcode, city, contacts }) =>
  [vatId, taxNumber, phone, company, firstLineOf(address), postcode, city, contacts?.[0]?.name].map((it) => it ?? '');

const identityOf = (client) =>
  [client.name, ...(client.email ? [client.email] : detailsOf(client))].map(fold).join('\n');

const isSame = (a, b) =>
  a.email && b.email ? fold(a.email) === fold(b.email) : !detailsOf(a).some((it, at) => differ(it, detailsOf(b)[at]));

// Two clients of one name are the same client, unless their email addresses or other details tell them apart.
export class Namesakes {
  #byName = new Map();
  #byIdentity = new Map();

  add(client) {
    const name = fold(client.name);
    if (!this.#byName.has(name)) this.#byName.set(name, []);
    this.#byName.get(name).push(client);
    this.#byIdentity.set(identityOf(client), client);
  }

  named(name) {
    return this.#byName.get(fold(name)) ?? [];
  }

  find(client) {
    const namesakes = this.named(client.name).slice(0, MOST_COMPARED);
    if (namesakes.length === 0) return undefined;
    return this.#byIdentity.get(identityOf(client)) ?? namesakes.find((other) => isSame(client, other));
  }
}
