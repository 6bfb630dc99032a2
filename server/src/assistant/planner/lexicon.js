import { setImmediate } from 'node:timers/promises';
import { memoize } from '#domain/memoize.js';
import { fold } from '#domain/text.js';

const CHOICE = /\{([^{}[\]]*)\}|\[([^{}[\]]*)\]/;
const ADVERB = /(ly|mente?)$/;
const ENDING = /\(([^()]*)\)/;

// "[the] {top|best} client(s)" stands for eight phrases. In "inquir(y/ies)" the first ending is the singular,
// and "sale()" has no plural.
function expand(pattern) {
  const choice = CHOICE.exec(pattern);
  if (choice) {
    const options = choice[1]?.split('|') ?? ['', ...choice[2].split('|')];
    return options.flatMap((option) => expand(pattern.replace(CHOICE, () => option)));
  }
  const ending = ENDING.exec(pattern)?.[1];
  if (ending === undefined) return [{ text: pattern }];
  if (ending === '') return [{ text: pattern.replace(ENDING, ''), singular: true }];
  const [one, many] = ending.includes('/') ? ending.split('/') : ['', ending];
  return [{ text: pattern.replace(ENDING, one), singular: true }, { text: pattern.replace(ENDING, many) }];
}

// A phrase that is listed twice has its later meaning.
async function phrasesOf(tables) {
  const phrases = new Map();
  for (const [meaning, patterns] of tables.flatMap(Object.entries)) {
    // Spelling out a whole vocabulary in one go would hold up other calls.
    await setImmediate();
    const tags = meaning === 'filler' ? [] : meaning.split(' ');
    for (const { text, singular } of fold(patterns).split(',').flatMap(expand)) {
      const phrase = text.match(/[^\s'-]+/g)?.join(' ');
      if (phrase) phrases.set(phrase, { tags, singular });
    }
  }
  return phrases;
}

// A language's vocabulary, ready for look-up. It is loaded when first needed.
export const lexiconOf = memoize(async (language) => {
  const { tables, openers, asides, marks } = await import(`../vocabulary/${language}/index.js`);
  const phrases = await phrasesOf([{ filler: marks.pleasantry }, ...tables]);
  const split = [...phrases.keys()].map((phrase) => phrase.split(' '));
  return {
    language,
    phrases,
    openers: await phrasesOf([openers]),
    asides: await phrasesOf([asides]),
    marks: await phrasesOf([marks]),
    words: new Set(split.flat()),
    longest: split.reduce((most, phrase) => Math.max(most, phrase.length), 0),
  };
});

export const isFiller = (lexicon, word) => lexicon.phrases.get(word)?.tags.length === 0;

function longestAt(phrases, tokens, at, most) {
  for (let length = Math.min(most, tokens.length - at); length > 0; length -= 1) {
    const span = tokens.slice(at, at + length);
    const entry = span.every((token) => !token.name) && phrases.get(span.map((token) => token.word).join(' '));
    if (entry) return { ...entry, length };
  }
  return null;
}

// Whether any phrase of the question has this mark. Marks tell what kind of question it is, and make no clue.
export const says = (lexicon, mark, tokens) =>
  tokens.some((_, at) => longestAt(lexicon.marks, tokens, at, lexicon.longest)?.tags[0] === mark);

// Whether a remark starts here. Some of its opening words count only after a pause.
export function opensAside(lexicon, tokens, at) {
  const [place] = longestAt(lexicon.asides, tokens, at, lexicon.longest)?.tags ?? [];
  return place === 'anywhere' || (place === 'afterPause' && tokens[at].opensClause);
}

// A phrase with an adverb in it, or with other filler where a word would else mean nothing: "are we totally out of".
function brokenAt(lexicon, tokens, at, least) {
  for (let gap = at + 1; gap < Math.min(at + 4, tokens.length - 1); gap += 1) {
    const rest = isFiller(lexicon, tokens[gap].word) && !tokens[gap].name && tokens.toSpliced(gap, 1);
    const found = rest && longestAt(lexicon.phrases, rest, at, lexicon.longest);
    const mends = found && found.length >= least && at + found.length > gap;
    const isStranded = ({ word }) => !lexicon.phrases.has(word);
    if (mends && (ADVERB.test(tokens[gap].word) || rest.slice(at + least, at + found.length).some(isStranded)))
      return { ...found, length: found.length + 1 };
  }
  return null;
}

// The longest phrase, unless it starts with filler and would take words that the next needs: "who do I | need to
// call", "the | most popular".
function phraseAt(lexicon, tokens, at) {
  const whole = longestAt(lexicon.phrases, tokens, at, lexicon.longest);
  const longest = brokenAt(lexicon, tokens, at, whole?.length ?? 0) ?? whole;
  if (!longest || (at === 0 && longest.tags.length === 0)) return longest;
  // "Sales tax | liability" would leave a word that means nothing alone.
  const strands =
    tokens[at + longest.length] &&
    !tokens[at + longest.length].name &&
    !longestAt(lexicon.phrases, tokens, at + longest.length, lexicon.longest);
  for (let length = longest.length - 1; strands && length > 0; length -= 1) {
    const [own, next] = [
      longestAt(lexicon.phrases, tokens, at, length),
      longestAt(lexicon.phrases, tokens, at + length, lexicon.longest),
    ];
    if (own?.length === length && length + next?.length > longest.length) return own;
  }
  const spare =
    longest.tags.length === 0 ? longest.length - 1 : Number(longest.length > 1 && isFiller(lexicon, tokens[at].word));
  for (let length = 1; length <= spare; length += 1) {
    const next = longestAt(lexicon.phrases, tokens, at + length, lexicon.longest);
    if (next?.tags.length && length + next.length > longest.length) return { tags: [], length };
  }
  return longest;
}

// "a/b" is a word with two meanings.
const meaningsOf = (tag) => (tag.includes('/') ? { tag: tag.split('/')[0], options: tag.split('/') } : { tag });

// Turns tokens into clues, each { tag, first, last }, taking the longest phrase each time. Filler leaves no clue.
export function cluesOf(lexicon, tokens) {
  const clues = [];
  for (let at = 0; at < tokens.length;) {
    const { name, type } = tokens[at];
    const phrase = phraseAt(lexicon, tokens, at);
    // "Send" asks for a change at the start of a sentence, but not in "how many did we send".
    const followsPause = tokens.slice((clues.at(-1)?.last ?? 0) + 1, at + 1).some((it) => it.opensClause);
    const mayOpen = clues.every(({ tag }) => tag === 'follow' || tag === 'and') || (followsPause && !phrase);
    const opener = mayOpen && longestAt(lexicon.openers, tokens, at, lexicon.longest);
    // "Email" with nothing after it orders nothing.
    const isIdle = opener?.tags?.[0] === 'do.change' && opener.length === 1 && phrase && !tokens[at + 1];
    const found = opener && !isIdle && opener.length >= (phrase?.length ?? 0) ? opener : phrase;
    const span = { first: at, last: name?.last ?? at + (found?.length ?? 1) - 1 };
    if (name) clues.push({ tag: 'name', matches: name.matches, ...span });
    else if (found) clues.push(...found.tags.map((tag) => ({ ...meaningsOf(tag), singular: found.singular, ...span })));
    else clues.push({ tag: type === 'word' ? 'unknown' : `typed.${type}`, ...span });
    at = span.last + 1;
  }
  return clues;
}
