import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

const ROOT = path.resolve(import.meta.dirname, '../..');

const filesIn = (folder, ending) =>
  readdirSync(path.join(ROOT, folder), { recursive: true })
    .filter((name) => name.endsWith(ending))
    .map((name) => path.posix.join(folder, ...name.split(path.sep)));
const proseOf = (page) => readFileSync(path.join(ROOT, page), 'utf8').replace(/```[^]*?```/g, '');
const found = (page, pattern) => [...proseOf(page).matchAll(pattern)];

const anchorsOf = (page) =>
  found(page, /^#+ (.*)/gm).map(([, heading]) =>
    heading
      .toLowerCase()
      .replace(/[^\p{L}\d _-]/gu, '')
      .replaceAll(' ', '-'),
  );

const links = ['README.md', 'LOOK.md', 'CHANGELOG.md', ...filesIn('docs', '.md')].flatMap((page) =>
  found(page, /\]\((?!https?:)([^)#]*)#?([^)]*)\)/g).map(([, file, anchor]) => ({
    page,
    target: file ? path.posix.join(path.posix.dirname(page), file) : page,
    anchor,
  })),
);

test('every link and picture leads somewhere', () => {
  const leads = ({ target, anchor }) =>
    existsSync(path.join(ROOT, target)) && (!anchor || anchorsOf(target).includes(anchor));
  const broken = links.filter((link) => !leads(link));
  assert.deepEqual(broken, []);
});

test('every page and picture is linked from another page', () => {
  const isLinked = (file) => links.some(({ page, target }) => target === file && page !== file);
  const orphans = [...filesIn('docs', '.md'), ...filesIn('docs', '.png')].filter((file) => !isLinked(file));
  assert.deepEqual(orphans, []);
});

test('every task in the guide names a screen of the app', () => {
  const routes = filesIn('client/app', '.jsx')
    .map((file) => file.replace(/^client\/app|\/\(\w+\)|(\/index)?\.jsx$/g, '') || '/')
    .filter((route) => !/\[id\]|\/[_+]/.test(route))
    .map((route) => new RegExp(`^${route.replace(/\[\w+\]/g, '[\\w-]+')}(\\?|$)`));
  const tasks = filesIn('docs/guide', '.md').flatMap((page) => found(page, /^## (.*)\s+(?:<!-- screen: (\S+) -->)?/gm));
  const lost = tasks.filter(([, , screen = '']) => !routes.some((route) => route.test(screen))).map(([, task]) => task);
  assert.ok(tasks.length > 0);
  assert.deepEqual(lost, []);
});
