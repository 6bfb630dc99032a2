import { LANGUAGES } from '#domain/languages.js';
import { SUBJECTS } from '../query/subjects/index.js';
import * as de from '../vocabulary/de/index.js';
import * as en from '../vocabulary/en/index.js';
import * as es from '../vocabulary/es/index.js';
import * as fr from '../vocabulary/fr/index.js';
import { TRAITS } from './traits.js';

// Tags that the reading of names, numbers and dates makes, and no phrase has.
const MADE =
  'of.daysOverdue soft.compared group.kind is.everLate name.client name.tax name.item name.wording name.costs name.tag name.warehouse name.account name.employee period days number threshold';
// States and measures that a rule reads for every subject.
const COMMON = 'is.inactive of.gross of.worth of.often';

const tagsIn = (tables) => tables.flatMap(Object.keys).flatMap((meaning) => meaning.split(/[ /]/));
const fits = (tag, kind) => tag === kind || tag.startsWith(`${kind}.`);

// The tags that a subject's cues name and no phrase has, and those that a phrase has and no subject knows.
export function unknownTags(subjects, spoken) {
  const cued = subjects.flatMap(({ words }) =>
    words.cues.flatMap(({ terms }) => terms.flatMap(({ tags }) => tags.split(' '))),
  );
  const said = [...spoken, ...MADE.split(' '), ...Object.keys(TRAITS).map((name) => `asks.${name}`)];
  const named = (kind, ...parts) =>
    subjects.flatMap((it) => parts.flatMap((part) => Object.keys(it[part]).map((name) => `${kind}.${name}`)));
  const known = new Set([...cued, ...named('is', 'states', 'means'), ...named('of', 'measures'), ...COMMON.split(' ')]);
  return [
    ...new Set([
      ...cued.filter((kind) => !said.some((tag) => fits(tag, kind))),
      ...spoken.filter((tag) => /^(noun|is|of)\./.test(tag) && !known.has(tag)),
    ]),
  ];
}

// A misspelt tag would silently never match, so it stops the server.
export function checkWords() {
  const vocabularies = LANGUAGES.map((language) => ({ de, en, es, fr })[language]);
  const spoken = new Set(vocabularies.flatMap(({ tables, openers }) => tagsIn([...tables, openers])));
  const unknown = unknownTags(Object.values(SUBJECTS), [...spoken]);
  if (unknown.length) throw new Error(`The assistant has unknown tags: ${unknown.join(', ')}`);
}
