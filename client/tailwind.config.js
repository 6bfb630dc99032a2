const { FONTS, PALETTES } = require('./config/theme');

const mapEntries = (object, change) => Object.fromEntries(Object.entries(object).map(change));
const channels = (hex) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16));
const variables = (palette) => mapEntries(palette, ([role, hex]) => [`--${role}`, channels(hex).join(' ')]);
const fallbackFonts = process.env.NATIVEWIND_OS === 'web' ? ['system-ui', 'sans-serif'] : [];

module.exports = {
  content: ['./{app,components,features,platform}/**/*.{js,jsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Each weight is a font file of its own, so font-bold picks a family.
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      transparent: 'transparent',
      ...mapEntries(PALETTES.light, ([role]) => [role, `rgb(var(--${role}) / <alpha-value>)`]),
    },
    fontFamily: mapEntries(FONTS, ([weight, family]) => [weight, [family, ...fallbackFonts]]),
    extend: { maxWidth: { form: '440px' } },
  },
  plugins: [({ addBase }) => addBase({ ':root': variables(PALETTES.light), '.dark:root': variables(PALETTES.dark) })],
};
