import { fold } from '#domain/text.js';

// Intl lists these zones by a former name. That stays their id, as every phone knows it.
const RENAMED = {
  'Africa/Asmera': 'Africa/Asmara',
  'America/Godthab': 'America/Nuuk',
  'Asia/Calcutta': 'Asia/Kolkata',
  'Asia/Katmandu': 'Asia/Kathmandu',
  'Asia/Rangoon': 'Asia/Yangon',
  'Asia/Saigon': 'Asia/Ho_Chi_Minh',
  'Atlantic/Faeroe': 'Atlantic/Faroe',
  'Europe/Kiev': 'Europe/Kyiv',
};

// A phone's JavaScript engine cannot list the zones itself. There are a few hundred, so they come as one page.
export function listTimeZones(_ctx, { q = '' }) {
  const zones = [...new Set(['UTC', ...Intl.supportedValuesOf('timeZone')])].map((id) => ({
    id,
    name: (RENAMED[id] ?? id).replaceAll('_', ' '),
  }));
  return { items: zones.filter(({ id, name }) => fold(`${name} ${id}`).includes(fold(q))), nextCursor: null };
}
