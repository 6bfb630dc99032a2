import { readdir, readFile } from 'node:fs/promises';
import { memoize } from '#domain/memoize.js';
import { fold } from '#domain/text.js';
import { GUIDE_WORDS, IGNORED } from '../vocabulary/guide.js';

const GUIDE = new URL('../../../../docs/guide/', import.meta.url);
const TASK = /^## (.+)\n<!-- screen: (\S+) -->\n([\s\S]*?)(?=^## |(?![\s\S]))/gm;

// Steps as plain paragraphs, without pictures, tables and marks.
const plain = (markdown) =>
  markdown
    .replace(/^(!\[|\||<!--).*\n?/gm, '')
    .replace(/\[([^\]]+)\]\([^)]*\)/g, '$1')
    .replace(/\*\*|`/g, '')
    .replace(/\n(?!\n|\d+\. |- ) */g, (gap, at, all) => (all[at - 1] === '\n' ? gap : ' '))
    .replace(/\n{2,}/g, '\n')
    .trim();

const stemOf = (word) =>
  word.length > 4 ? word.replace(/(ies|ing|ed|es|e|s|y)$/, '') : word.replace(/(?<=...)s$/, '');

const STANDS_FOR = Object.entries(GUIDE_WORDS).flatMap(([english, others]) =>
  others.split(/,\s*/).map((it) => [it, english.split(' ').map(stemOf)]),
);

// A word, in any of the languages, as the guide's own words. One that ends in "-" stands for all that start so.
function termsOf(typed) {
  const word = fold(typed);
  if (IGNORED.has(word)) return null;
  const isOwn = ([it]) => (it.endsWith('-') ? word.startsWith(it.slice(0, -1)) : stemOf(word) === stemOf(it));
  return STANDS_FOR.find(isOwn)?.[1] ?? stemOf(word);
}

const indexOf = memoize(async () => {
  const { default: MiniSearch } = await import('minisearch');
  const pages = await Promise.all((await readdir(GUIDE)).map((name) => readFile(new URL(name, GUIDE), 'utf8')));
  const tasks = pages.flatMap((page) => [...page.replaceAll('\r', '').matchAll(TASK)]);
  const index = new MiniSearch({
    fields: ['title', 'steps'],
    storeFields: ['title', 'steps', 'screen'],
    processTerm: termsOf,
    searchOptions: { boost: { title: 6 } },
  });
  index.addAll(tasks.map(([, title, screen, steps], id) => ({ id, title, screen, steps: plain(steps) })));
  return index;
});

// The guide's tasks that fit a question, best first. One `isSure` when its title has words of the question, and its
// text most of them.
export async function tasksFor(question) {
  const found = (await indexOf('guide')).search(question);
  const asked = new Set(question.split(/[^\p{L}\d]+/u).flatMap((word) => (word && termsOf(word)) || []));
  const exact = found.find(({ title }) => title === question);
  return [...new Set([exact, ...found].filter(Boolean))].map(({ title, steps, screen, match }) => ({
    ...{ title, steps, screen },
    isSure: Object.values(match).flat().includes('title') && Object.keys(match).length * 2 > asked.size,
  }));
}
