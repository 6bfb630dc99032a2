import { fold } from '#domain/text.js';
import { Aliases } from './aliases.js';
import { knownClients } from './clients.js';

const MOST_WORDS_IN_A_NAME = 12;

// Where a name runs into its address, it may end after any word. The longest comes first.
function namesIn({ party, runsIntoAddress }) {
  if (!runsIntoAddress) return [party];
  const words = party.split(/\s+/, MOST_WORDS_IN_A_NAME);
  return words.map((_, dropped) =>
    words
      .slice(0, words.length - dropped)
      .join(' ')
      .replace(/,$/, ''),
  );
}

function pickFrom(clients, email) {
  const active = clients.filter(({ archived }) => !archived);
  const candidates = active.length ? active : clients;
  if (candidates.length < 2) return { party: candidates[0] };
  const party = email && candidates.find((it) => fold(it.email ?? '') === fold(email));
  return { party, isUnclear: !party };
}

// Finds the client that each invoice names, among the workspace's and those that the file has added.
export function partyFinder(ctx) {
  const known = knownClients(ctx);
  let aliases;
  const isNamed = ({ party }) => known.named(party).length > 0;
  const inFull = (alias) => (alias.id ? known.named(alias.name).find(({ id }) => id === alias.id) : alias);
  return {
    async load(invoices) {
      await known.load(invoices.flatMap(namesIn));
      const strangers = invoices.filter((it) => !isNamed(it));
      if (strangers.length) aliases ??= await Aliases.ofWorkspace(ctx);
      await known.load(strangers.flatMap((it) => aliases.find(it)).map(({ name }) => name));
    },
    nameStarting: (invoice) => namesIn(invoice).find((it) => known.named(it).length),
    find: (invoice) =>
      pickFrom(isNamed(invoice) ? known.named(invoice.party) : aliases.find(invoice).map(inFull), invoice.email),
    add(party) {
      known.add(party);
      aliases.add(party);
    },
  };
}
