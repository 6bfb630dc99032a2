import Ionicons from '@expo/vector-icons/Ionicons';

export const Glyph = ({ name, size, color }) => (
  <Ionicons name={name} size={size} color={color} aria-hidden selectable={false} style={{ lineHeight: size }} />
);
