// scripts/webFonts.mjs declares them. A letter asks for the Latin alphabet: others come when a text needs them.
export function loadFonts() {
  const families = new Set([...document.fonts].map(({ family }) => family));
  return Promise.all([...families].map((family) => document.fonts.load(`1em ${family}`, 'x')));
}
