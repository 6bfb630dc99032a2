import { Text } from 'react-native';

// The classes are in the style sheet that scripts/webFonts.mjs writes.
export const Glyph = ({ name, size, color }) => (
  <Text aria-hidden className={`icon icon-${name}`} style={{ color, fontSize: size, lineHeight: size }} />
);
