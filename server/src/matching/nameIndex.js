import { eachInTurns } from '../formats/slices.js';
import { addTo, groupedBy } from './lists.js';
import { nameOf } from './names.js';

// Answers a function from some letters to the names whose key begins with them.
function byStartOf(names, keyOf) {
  const groups = groupedBy(names, keyOf);
  const keys = [...groups.keys()].sort();
  return (start) => {
    let [from, to] = [0, keys.length];
    while (from < to) {
      const middle = Math.floor((from + to) / 2);
      if (keys[middle] < start) from = middle + 1;
      else to = middle;
    }
    while (keys[to]?.startsWith(start)) to += 1;
    return keys.slice(from, to).flatMap((key) => groups.get(key));
  };
}

// `parties` are { id, names }. A name is filed under its rarest word, as thousands may share "Trading" or "Smith".
export async function nameIndex(parties) {
  const [all, ofParty, uses] = [[], new Map(), new Map()];
  await eachInTurns(parties, ({ id, names }) => {
    for (const name of names.filter(Boolean).map(nameOf)) {
      addTo(ofParty, id, Object.assign(name, { id }));
      if (name.words.length) all.push(name);
      for (const word of name.words) uses.set(word, (uses.get(word) ?? 0) + 1);
    }
  });
  const rarer = (a, b) => (uses.get(b) < uses.get(a) ? b : a);
  return {
    ofParty,
    byRarestWord: byStartOf(all, ({ words }) => words.reduce(rarer)),
    byLetters: byStartOf(all, ({ letters }) => letters),
    bySpelling: byStartOf(all, ({ spelled }) => spelled),
  };
}
