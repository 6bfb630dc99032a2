import { PALETTES } from '@/config/theme';
import { scaleOf } from '@/components/charts/scale';

const { title: INK, body, line, card, accent } = PALETTES.light;
const BAR_WIDTH = 260;

const STYLE = `
  @page { margin: 16mm; }
  body { margin: 0; color: ${INK}; font: 12px/1.4 -apple-system, Roboto, Helvetica, Arial, sans-serif; }
  header { margin-bottom: 20px; padding-bottom: 12px; border-bottom: 3px solid ${accent}; }
  h1 { margin: 4px 0 2px; font-size: 24px; }
  p { margin: 0; color: ${body}; }
  table { width: 100%; margin-bottom: 12px; border-collapse: collapse; }
  tr { break-inside: avoid; }
  th, td { padding: 6px 8px; border-bottom: 1px solid ${line}; text-align: left; overflow-wrap: anywhere; }
  th { color: ${body}; background: ${card}; overflow-wrap: normal; }
  .right { text-align: right; font-variant-numeric: tabular-nums; }
  td.right { white-space: nowrap; }
  .total td { border-top: 2px solid ${INK}; border-bottom: 0; font-weight: bold; }`;

const escaped = (text) => text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

function barCells(values) {
  const { place } = scaleOf(values, BAR_WIDTH);
  return values
    .map(place)
    .map(
      ({ start, size }) =>
        `<td><svg width="${BAR_WIDTH}" height="10"><rect x="${start}" width="${size}" height="10" rx="2" fill="${accent}"/></svg></td>`,
    );
}

// A printed report as a page for expo-print. `bars` adds a bar of that value to each row.
export function reportHtml({ title, subtitle, columns, rows, cellsOf, footer, note }, { firm, about, language, bars }) {
  const drawn = bars && barCells(bars);
  function row(cells, tag, bar = bars ? `<${tag}></${tag}>` : '') {
    const [first, ...rest] = cells.map((text, at) => `<${tag} class="${columns[at].align}">${escaped(text)}</${tag}>`);
    return first + bar + rest.join('');
  }
  return `<!DOCTYPE html>
<html lang="${escaped(language)}">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>${escaped(title)}</title><style>${STYLE}</style></head>
<body>
<header><p>${escaped(firm)}</p><h1>${escaped(title)}</h1><p>${escaped(subtitle)} · ${escaped(about)}</p></header>
<table>
<thead><tr>${row(
    columns.map(({ label }) => label),
    'th',
  )}</tr></thead>
<tbody>
${rows
  .map(cellsOf)
  .map((cells, index) => `<tr>${row(cells, 'td', drawn?.[index])}</tr>`)
  .join('\n')}
<tr class="total">${row(footer, 'td')}</tr>
</tbody>
</table>
<p>${escaped(note)}</p>
</body>
</html>`;
}
