import { fold } from '#domain/text.js';

// A phone's JavaScript engine cannot list the zones itself. There are a few hundred, so they come as one page.
export function listTimeZones(_ctx, { q = '' }) {
  const zones = [...new Set(['UTC', ...Intl.supportedValuesOf('timeZone')])].map((id) => ({
    id,
    name: id.replaceAll('_', ' '),
  }));
  return { items: zones.filter(({ name }) => fold(name).includes(fold(q))), nextCursor: null };
}
