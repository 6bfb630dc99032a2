import { legalFormOf, nameKeyOf } from '#domain/firmNames.js';
import { fold } from '#domain/text.js';
import { allInPages } from '#server/db/inPages.js';
import { eachInTurns } from '#server/formats/slices.js';

// The other ways in which a file may name a client: by company, by email address, and with or without a legal form.
export class Aliases {
  #byKey = new Map();

  static async ofWorkspace(ctx) {
    const aliases = new Aliases();
    const query = ctx.db.selectFrom('clients').select(['id', 'name', 'company', 'email', 'contacts', 'archived']);
    await eachInTurns(await allInPages(query, ['id']), (client) => aliases.add(client));
    return aliases;
  }

  #file(key, entry) {
    if (!this.#byKey.has(key)) this.#byKey.set(key, []);
    this.#byKey.get(key).push(entry);
  }

  add(client) {
    for (const name of [client.name, client.company].filter((it) => it && nameKeyOf(it))) {
      this.#file(nameKeyOf(name), { client, form: legalFormOf(name) });
    }
    // Within one file, firms that share a bookkeeper's address are still two.
    const people = client.id ? [client, ...client.contacts] : [];
    for (const { email } of people.filter((it) => it.email)) this.#file(fold(email), { client });
  }

  // A Ltd and a GmbH of one name are two firms.
  find({ party: name, email }) {
    const form = legalFormOf(name);
    const keys = [nameKeyOf(name), fold(name), email && fold(email)];
    const fitting = (key) => (this.#byKey.get(key) ?? []).filter((it) => !form || !it.form || it.form === form);
    const entries = keys.map(fitting).find((found) => found.length) ?? [];
    return [...new Set(entries.map(({ client }) => client))];
  }
}
