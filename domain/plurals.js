function addManyForms(strings) {
  if (typeof strings === 'string' || Array.isArray(strings)) return strings;
  const forms = ([key, value]) =>
    (key.endsWith('_other') ? [key, key.replace(/other$/, 'many')] : [key]).map((name) => [name, addManyForms(value)]);
  return Object.fromEntries(Object.entries(strings).flatMap(forms));
}

// Spanish and French count whole millions with a plural of their own, which our files leave out.
export const withEveryPlural = (language, strings) =>
  ['es', 'fr'].includes(language) ? addManyForms(strings) : strings;
