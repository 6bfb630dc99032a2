import assert from 'node:assert/strict';
import { test } from 'node:test';
import iconv from 'iconv-lite';
import { assertReads, read } from './support/reading.js';

const fileOf = (name, encoding, options) => iconv.encode(`Name;Phone\r\n${name};1\r\n`, encoding, options);

test('Unicode needs no question, with any delimiter, and its encoding is named', async () => {
  for (const [encoding, addBOM] of [['UTF-8'], ['UTF-8', true], ['UTF-16LE', true], ['UTF-16BE', true], ['UTF-16LE']]) {
    for (const delimiter of ';,\t') {
      for (const name of ['Größe & Söhne', 'Muñoz', 'Crème brûlée à 5 €', 'Łukasz']) {
        const file = iconv.encode(`Name${delimiter}Phone\r\n${name}${delimiter}1\r\n`, encoding, { addBOM });
        const { values, encoding: named } = await read('clients', file);
        assert.deepEqual([values[0].name, values[0].phone, named], [name, '1', encoding]);
      }
    }
  }
});

test('letters that Windows’ Latin code pages share need no question', async () => {
  for (const name of ['Größe & Söhne', 'José Müller', '£5 or 6 €']) {
    const { values, questions, encoding } = await read('clients', fileOf(name, 'cp1252'));
    assert.deepEqual([values[0].name, questions, encoding], [name, [], 'Windows-1252']);
  }
});

test('Western words that no other code page could spell need no question, and settle the file', async () => {
  const names = [
    'Muñoz',
    'PEÑA',
    'François',
    'García Sánchez',
    'Hélène',
    'Crème brûlée',
    'João Conceição',
    'Søren Muñoz',
  ];
  for (const name of names) await assertReads('clients', fileOf(name, 'cp1252'), [{ name }]);
  const both = iconv.encode('Name,Phone\nChâteau d’Eau,1\nGenève SA,2', 'cp1252');
  await assertReads('clients', both, [{ name: 'Château d’Eau' }, { name: 'Genève SA' }]);
});

test('a word that every code page spells alike settles nothing', async () => {
  const { values, questions } = await read('clients', iconv.encode('Name,Phone\nFrançois,1\nKovač,2', 'cp1250'));
  assert.deepEqual([values.map(({ name }) => name), questions[0].row], [['François'], 3]);
});

test('a terminal’s colour codes are no part of a name', async () => {
  await assertReads('clients', fileOf('\x1b[1;31mAda\x1b[0m Ltd', 'UTF-8'), [{ name: 'Ada Ltd', phone: '1' }]);
});

test('any other letter is asked about, with the right spelling among the choices', async () => {
  for (const [name, encoding] of [
    ['Łukasz', 'Windows-1250'],
    ['Ł. Nowak', 'Windows-1250'],
    ['Dvořák', 'Windows-1250'],
    ['Иван Петров', 'Windows-1251'],
    ['Søren', 'Windows-1252'],
    ...['Gdańsk', 'Kovač', 'Krčma', 'Brčke', 'Električne', 'Bălan', 'Győr', 'Ańia Michał'].map((it) => [
      it,
      'Windows-1250',
    ]),
    ...['Jānis', 'Pēteris', 'Miķelis', 'Eglė'].map((it) => [it, 'Windows-1257']),
    ...['Straße', 'Sánchez'].map((it) => [it, 'CP850']),
    ['Áustria', 'MacRoman'],
    ['Luсa Петров', 'Windows-1251'],
    ['Νίκος', 'Windows-1253'],
    ['Işık Yılmaz', 'Windows-1254'],
    ['Bērziņš', 'Windows-1257'],
    ...['Müller', 'García', 'Straße', 'Ärzte', 'Café'].map((it) => [it, 'MacRoman']),
    ['株式会社やまだ', 'Shift_JIS'],
    ['北京测试有限公司', 'GB18030'],
  ]) {
    const { values, errors, questions, encodings } = await read('clients', fileOf(name, encoding));
    assert.deepEqual(
      [values, errors.length, questions.map((it) => [it.name, it.row])],
      [[], 1, [['encoding', 2]]],
      name,
    );
    assert.equal(encodings.find(({ value }) => value === encoding).example, name);
    await assertReads('clients', fileOf(name, encoding), [{ name }], { encoding });
  }
});

test('a doubtful heading or caption is asked about too', async () => {
  const heading = await read('clients', iconv.encode('Nom;Téléphone\nAda;5550100', 'MacRoman'));
  assert.equal(heading.questions[0].row, 1);
  const caption = await read('invoices', iconv.encode('No,Date,Total\nŁukasz\n1,2027-01-01,5', 'cp1250'));
  assert.deepEqual([caption.values, caption.questions[0].name], [[], 'encoding']);
});

test('a row that the chosen encoding cannot read is not stored', async () => {
  const { values, errors } = await read('clients', fileOf('Łukasz', 'cp1250'), { encoding: 'UTF-8' });
  assert.deepEqual(values, []);
  assert.match(errors[0].message, /cannot be read in this encoding/);
});

test('text that starts like a picture, a program or a song is still text', async () => {
  for (const title of ['BMW dealers', 'MZ parts', 'ID3 owners', 'GIF89a', 'RIFF']) {
    await assertReads('clients', [title, 'Name,Phone', 'Ada,1'], [{ name: 'Ada' }]);
  }
});
