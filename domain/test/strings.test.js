import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { LANGUAGES } from '../languages.js';
import { keysUsedIn } from './usedKeys.js';

const ROOT = path.join(fileURLToPath(import.meta.url), '../../..');
const [DOMAIN, SERVER, CLIENT] = ['domain/locales', 'server/src/locales', 'client/locales'];
const APP_CODE = ['api', 'app', 'components', 'config', 'features', 'platform', 'store'].map((it) => `client/${it}`);

const filesIn = (folder, pattern) =>
  readdirSync(path.join(ROOT, folder), { recursive: true }).filter((name) => pattern.test(name));
const read = (...parts) => readFileSync(path.join(ROOT, ...parts), 'utf8');

const flatten = (node, prefix) =>
  Object.entries(node).flatMap(([name, it]) =>
    typeof it === 'string' ? [[prefix + name, it]] : flatten(it, `${prefix}${name}.`),
  );

// "namespace:dotted.key" → its text.
const stringsOf = (folder, language) =>
  new Map(
    filesIn(`${folder}/${language}`, /\.json$/).flatMap((file) =>
      flatten(JSON.parse(read(folder, language, file)), `${path.basename(file, '.json')}:`),
    ),
  );

const placeholdersOf = (text) => [...new Set(text.match(/\{\{.*?\}\}|[{}]/g))].sort().join(' ');
const outlineOf = (strings) =>
  Object.fromEntries([...strings].map(([key, text]) => [key, text.trim() ? placeholdersOf(text) : 'blank']));

for (const folder of [DOMAIN, SERVER, CLIENT]) {
  const english = stringsOf(folder, 'en');
  for (const language of LANGUAGES.filter((it) => it !== 'en')) {
    test(`${folder}/${language} has the keys and placeholders of English`, () => {
      assert.deepEqual(outlineOf(stringsOf(folder, language)), outlineOf(english));
    });
  }

  test(`every plural in ${folder} has both its forms`, () => {
    const twinOf = (key) => key.replace(/_(one|other)$/, (_, form) => (form === 'one' ? '_other' : '_one'));
    assert.deepEqual(
      [...english.keys()].filter((key) => !english.has(twinOf(key))),
      [],
    );
  });
}

function unknownKeys(sources, folders) {
  const keys = folders.flatMap((folder) => [...stringsOf(folder, 'en').keys()]);
  const known = new Set(keys.map((key) => key.replace(/_(one|other)$/, '')));
  const namespaces = [...new Set(keys.map((key) => key.split(':')[0]))];
  function isKnown({ key, namespace, isPrefix }) {
    const homes = namespace ? [namespace, 'common'] : namespaces;
    const names = key.includes(':') ? [key] : homes.map((home) => `${home}:${key}`);
    return names.some((name) => (isPrefix ? keys.some((it) => it.startsWith(name)) : known.has(name)));
  }
  return sources.flatMap(([file, code]) =>
    keysUsedIn(code, namespaces)
      .filter((use) => !isKnown(use))
      .map(({ key }) => `${file}: ${key}`),
  );
}

const sourcesIn = (folders) =>
  folders.flatMap((folder) => filesIn(folder, /\.jsx?$/).map((file) => [`${folder}/${file}`, read(folder, file)]));

test('every key that the code spells out exists', () => {
  const domain = sourcesIn(['domain']).filter(([file]) => !file.startsWith('domain/test'));
  assert.deepEqual(unknownKeys([...domain, ...sourcesIn(['server/src'])], [DOMAIN, SERVER]), []);
  assert.deepEqual(unknownKeys(sourcesIn(APP_CODE), [DOMAIN, CLIENT]), []);
});

test('a misspelt key is found, however it is written', () => {
  const code = `
    const row = { label: 'hr:lost1' };
    function Screen({ on }) {
      const { t } = useTranslation('chat');
      return <A a={t(on ? 'save' : 'lost2')} b={t(\`lost3.\${on}\`)} c={t('lost:4')} d={t('confirmTransfer')} />;
    }
    throw invalid({ name: 'lost5' });`;
  assert.deepEqual(
    unknownKeys([['sample', code]], [DOMAIN, CLIENT]).map((it) => it.replace('sample: ', '')),
    ['hr:lost1', 'lost2', 'lost3.', 'lost:4', 'confirmTransfer', 'lost5'],
  );
});
