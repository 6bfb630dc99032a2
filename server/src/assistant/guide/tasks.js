import { readdir, readFile } from 'node:fs/promises';
import { memoize } from '#domain/memoize.js';
import { fold } from '#domain/text.js';
import { GUIDE_WORDS, IGNORED } from '../vocabulary/guide.js';

const TITLES = new URL('titles.tsv', import.meta.url);
const SURE_FIT = 0.66;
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

const OTHER_WORDS = Object.entries(GUIDE_WORDS).flatMap(([english, others]) =>
  others.split(/,\s*/).map((it) => [it, english.split(' ').map(stemOf)]),
);
const BY_STEM = new Map(OTHER_WORDS.filter(([it]) => !it.endsWith('-')).map(([it, own]) => [stemOf(it), own]));
const BY_START = OTHER_WORDS.filter(([it]) => it.endsWith('-')).map(([it, own]) => [it.slice(0, -1), own]);

// A word, in any of the languages, as the guide's own words. One that ends in "-" stands for all that start so.
function termsOf(typed) {
  const word = fold(typed);
  if (IGNORED.has(word)) return null;
  return BY_STEM.get(stemOf(word)) ?? BY_START.find(([start]) => word.startsWith(start))?.[1] ?? stemOf(word);
}

const termsIn = (text) => [...new Set(text.split(/[^\p{L}\d]+/u).flatMap((word) => (word && termsOf(word)) || []))];

const indexOf = memoize(async () => {
  const { default: MiniSearch } = await import('minisearch');
  const pages = await Promise.all((await readdir(GUIDE)).map((name) => readFile(new URL(name, GUIDE), 'utf8')));
  const rows = (await readFile(TITLES, 'utf8')).split(/\r?\n/).map((row) => row.split('\t'));
  const tasks = pages
    .flatMap((page) => [...page.replaceAll('\r', '').matchAll(TASK)])
    .map(([, title, screen, text], id) => {
      const [, de, es, fr, others = ''] = rows.find(([it]) => it === title) ?? [];
      const [titles, steps] = [{ en: title, de, es, fr }, plain(text)];
      const names = [title, de, es, fr, ...others.split(', ')].filter(Boolean);
      return {
        id,
        titles,
        screen,
        steps,
        names: names.join(' '),
        wordings: names.map(termsIn),
        words: new Set(termsIn(`${names} ${steps}`)),
      };
    });
  const index = new MiniSearch({
    fields: ['names', 'steps'],
    processTerm: termsOf,
    searchOptions: { boost: { names: 6 } },
  });
  index.addAll(tasks);
  return { index, tasks };
});

// How well a wording of a task says what was asked. Every word asked counts, and any in its steps for a little.
function fitOf(asked, wording, steps) {
  const shared = wording.filter((term) => asked.includes(term)).length;
  const isCovered = asked.every((term) => wording.includes(term) || steps.has(term));
  const fit = (2 * shared) / (asked.length + wording.length);
  return { fit, isCovered };
}

// The guide's tasks that fit a question, best first, with their titles in `language`. The first `isSure` when one of
// its wordings is most of the question, its text has the rest, and no other task does as well.
export async function tasksFor(question, language) {
  const { index, tasks } = await indexOf('guide');
  const asked = termsIn(question);
  const searched = index.search(question).map(({ id }) => id);
  const ranked = searched
    .map((id) => {
      const { wordings, words, titles } = tasks[id];
      const [best] = wordings.map((it) => fitOf(asked, it, words)).sort((a, b) => b.fit - a.fit);
      return { ...tasks[id], ...best, isNamed: Object.values(titles).includes(question) };
    })
    .sort((a, b) => b.isNamed - a.isNamed || b.fit - a.fit);
  return ranked.map(({ titles, steps, screen, fit, isCovered, isNamed }, at) => ({
    ...{ title: titles[language] ?? titles.en, english: titles.en, steps, screen },
    isSure: isNamed || (at === 0 && isCovered && fit >= SURE_FIT && fit !== ranked[1]?.fit),
  }));
}
