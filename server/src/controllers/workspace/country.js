import { isDeepStrictEqual } from 'node:util';
import { lacksRegion, presetOf } from '#domain/countries/presets.js';
import { invalid } from '#server/errors.js';

const NO_COUNTRY = { country: null, region: null, taxRegistered: true };

// In one language, as a change of language alone fills in nothing.
const presetsOf = (before, after) =>
  [before, after].map((workspace) => presetOf({ ...workspace, defaultLanguage: after.defaultLanguage }));

// The changes, with what a newly chosen country fills in. What the owner gives now, or has changed before, stays.
export function withCountrySettings(changes, before = NO_COUNTRY) {
  const hasMoved = changes.country !== undefined && changes.country !== before.country;
  const given = hasMoved && before.country ? { region: null, ...changes } : changes;
  const after = { ...before, ...given };
  if (after.region && lacksRegion(after)) throw invalid({ region: 'region' });
  if (isDeepStrictEqual(...presetsOf(before, after))) return given;
  const [was, next] = [presetOf(before).settings, presetOf(after).settings];
  const isUntouched = (field) => !(field in was) || !before[field] || before[field] === was[field];
  return { ...Object.fromEntries(Object.entries(next).filter(([field]) => isUntouched(field))), ...given };
}

export async function announceCountry(ctx, workspace, before = NO_COUNTRY) {
  const [was, next] = presetsOf(before, workspace);
  const isSame = isDeepStrictEqual(was.taxes, next.taxes) && before.taxRegistered === workspace.taxRegistered;
  if (!isSame) await ctx.publish('workspace.taxesChosen', workspace, { before });
}
