import { memoize } from '#domain/memoize.js';
import { is } from './clues.js';
import { isFiller, lexiconOf } from './lexicon.js';
import { tokensOf } from './tokens.js';

const MOST_GUESSED = 2;
const MOST_MEANINGS = 2;
const LEAST_FIT = 0.5;

// For each word, the phrases with a meaning that hold it.
const phrasesByWord = memoize(async (language) => {
  const index = new Map();
  for (const [phrase, { tags }] of (await lexiconOf(language)).phrases) {
    const entry = { words: phrase.split(' '), meaning: tags.join() };
    if (tags.some((tag) => is({ tag }, 'noun verb is of rank field attention brief')))
      for (const word of entry.words) (index.get(word) ?? index.set(word, []).get(word)).push(entry);
  }
  return index;
});

// Another form of a word, or a compound that has it: "costing" and "cost", "Barzahlungen" and "Zahlungen".
function isAkin(typed, word) {
  const [a, b] = [typed, word].map((it) => it.replace(/^ge(?=.{4})/, ''));
  const stem = Math.max(4, Math.min(a.length, b.length) - 2, Math.max(a.length, b.length) - 5);
  return (
    typed === word ||
    (a.length >= stem && a.slice(0, stem) === b.slice(0, stem)) ||
    (word.length > 4 && typed.endsWith(word))
  );
}

// The phrases that a strange word may be a piece or a form of, those that the question has most of first.
function phrasesLike(typed, said, index, lexicon) {
  const weight = (word) => (isFiller(lexicon, word) ? 0.3 : 1);
  const total = (words) => words.reduce((sum, word) => sum + weight(word), 0);
  return [...index.keys()]
    .filter((word) => isAkin(typed, word))
    .flatMap((akin) =>
      index.get(akin).map((entry) => {
        const held = total(entry.words.filter((word) => word === akin || said.includes(word)));
        return { ...entry, fit: held / total(entry.words), held };
      }),
    )
    .filter(({ fit }) => fit >= LEAST_FIT)
    .sort((a, b) => b.fit * b.held - a.fit * a.held)
    .filter(({ meaning }, at, all) => all.findIndex((it) => it.meaning === meaning) === at)
    .slice(0, MOST_MEANINGS);
}

// The question with a strange word replaced by a phrase that it may stand for. Such readings are only ever offered.
export async function rewordings(question, strange, language) {
  const [tokens, index, lexicon] = [tokensOf(question), await phrasesByWord(language), await lexiconOf(language)];
  const said = tokens.map(({ word }) => word);
  const guessed = tokens.filter((token) => strange.some(({ start }) => start === token.start)).slice(0, MOST_GUESSED);
  return guessed.flatMap((odd) =>
    phrasesLike(odd.word, said, index, lexicon).map(({ words }) =>
      tokens
        .filter((token) => token === odd || !words.includes(token.word))
        .map((token) => (token === odd ? words.join(' ') : token.typed))
        .join(' '),
    ),
  );
}
