import { strToU8, zipSync } from 'fflate';
import { fileForm } from './caller.js';

const pathOf = (kind, options) => `/imports/${kind}?${new URLSearchParams(options)}`;
const formOf = (content) => fileForm(Array.isArray(content) ? content.join('\r\n') : content, 'sample.csv');

// `content` is bytes, text or a list of lines.
export const importFile = (caller, kind, content, options) => caller.post(pathOf(kind, options), formOf(content));
export const tryImport = (caller, kind, content, options) =>
  caller.call('POST', pathOf(kind, options), formOf(content));

const SCHEMAS = 'http://schemas.openxmlformats.org';
const RELATIONS = `${SCHEMAS}/officeDocument/2006/relationships`;
const DAY_ZERO = Date.UTC(1899, 11, 30);

function cellOf(value, place) {
  if (value === null) return '';
  if (value instanceof Date) return `<c r="${place}" s="1"><v>${(value - DAY_ZERO) / 86_400_000}</v></c>`;
  if (value === '#DIV/0!') return `<c r="${place}" t="e"><v>${value}</v></c>`;
  if (typeof value === 'number') return `<c r="${place}"><v>${value}</v></c>`;
  return `<c r="${place}" t="inlineStr"><is><t>${value.replaceAll('&', '&amp;')}</t></is></c>`;
}

function sheetOf(rows) {
  const rowOf = (cells, at) =>
    `<row r="${at + 1}">${cells.map((it, column) => cellOf(it, String.fromCharCode(65 + column) + (at + 1))).join('')}</row>`;
  const filled = rows.map((cells, at) => (cells.length ? rowOf(cells, at) : ''));
  return `<worksheet xmlns="${SCHEMAS}/spreadsheetml/2006/main"><sheetData>${filled.join('')}</sheetData></worksheet>`;
}

// The least that makes an XLSX file, from { sheetName: rows }.
export function workbookOf(sheets, moreParts) {
  const each = (write) =>
    Object.keys(sheets)
      .map((name, at) => write(name, at + 1))
      .join('');
  const parts = {
    'xl/workbook.xml': `<workbook xmlns:r="${RELATIONS}"><sheets>
      ${each((name, n) => `<sheet name="${name}" sheetId="${n}" r:id="r${n}"/>`)}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>
      ${each((_, n) => `<Relationship Id="r${n}" Type="${RELATIONS}/worksheet" Target="worksheets/sheet${n}.xml"/>`)}
      <Relationship Id="s" Type="${RELATIONS}/styles" Target="styles.xml"/></Relationships>`,
    'xl/styles.xml': '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>',
    ...Object.fromEntries(Object.values(sheets).map((rows, at) => [`xl/worksheets/sheet${at + 1}.xml`, sheetOf(rows)])),
  };
  const files = Object.fromEntries(Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)]));
  return zipSync({ ...files, ...moreParts }, { level: 1 });
}
