import { translator } from '#server/config/translate.js';
import { layoutOf } from '#server/formats/sheets/table.js';
import { readStatements } from '#server/formats/statements/index.js';
import { FIELDS } from '#server/formats/statements/vocabulary.js';
import { readingFiles } from '#server/workers/files.js';

// All that can be known of a statement without the database.
export async function readStatementFile({ bytes, language, ...options }) {
  const [files, t] = [await readStatements(bytes, options), translator(language)];
  const [{ table, signs, missing = [], questions = [], errors = [] }] = files;
  const label = (field) => t(`statements:field.${field}`);
  const problems = missing.length
    ? [{ row: table.headerRow, key: 'missingColumns', params: { fields: missing.map(label).join(', ') } }]
    : errors;
  return {
    statements: files.flatMap(({ source, statements }, file) => statements.map((it) => ({ ...it, source, file }))),
    problems,
    layout: {
      ...{ sheets: [], columns: [], signs, questions, missing: missing.map(label) },
      ...(table && {
        ...layoutOf(table),
        fields: Object.keys(FIELDS).map((value) => ({ value, label: label(value) })),
      }),
    },
  };
}

export default readingFiles(readStatementFile);
