import { periodOfMonth } from '#domain/periods.js';

export function hrefWith(path, params) {
  const given = Object.entries(params).filter(([, value]) => value !== undefined && value !== null);
  return `${path}?${given.map(([name, value]) => `${name}=${encodeURIComponent(value)}`).join('&')}`;
}

// The documents behind a figure, under its name.
export const documentsHref = (title, filters) => hrefWith('/reports/documents', { title, ...filters });

export const statementHref = (partyId, side, to) => hrefWith('/reports/statement', { partyId, side, to });

// A period may start or end inside the month.
export function partOfMonth(month, period) {
  const { from, to } = periodOfMonth(month);
  return { from: period.from > from ? period.from : from, to: period.to < to ? period.to : to };
}
